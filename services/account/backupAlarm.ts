import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import {DAY_MS} from '@/domain/dates';
import type {Media} from '@/services/media/openMedia';
import type {Sync} from '@/services/sync/openSync';

import type {AccountContext} from './context';

export const initialAlarmState = () => ({overdue: false});

/** Notices when something has been failing to go up for a day, across launches. */
export function openBackupAlarm(
  {services, lifetime, storedValue}: AccountContext,
  sync: Sync,
  media: Media,
) {
  const state = createStore(initialAlarmState);
  const failingSince = storedValue('backupFailingSince', v.number());

  async function review() {
    const files = await media.countUnsent();
    const since = await failingSince.read();
    if (!lifetime.isAlive()) return;
    const {unsynced, failure, stuck} = sync.state.getState();
    const {failed, backoffCause} = media.state.getState();
    const rows = Object.values(unsynced).some(Boolean);
    const isFailing = Boolean(
      (rows && (failure || stuck)) ||
      (files && (failure || failed || backoffCause)),
    );

    const now = services.now();
    state.setState({overdue: isFailing && now - (since ?? now) >= DAY_MS});
    // A start that lies ahead was noted by a clock that has since been corrected.
    if (isFailing && now < (since ?? Infinity)) await failingSince.write(now);
    if (!rows && !files && since) await failingSince.remove();
  }

  sync.state.subscribe((now, before) => {
    // A disk that fails here fails the sync too, which says so.
    if (before.running && !now.running) review().catch(() => {});
  });
  return {state};
}
