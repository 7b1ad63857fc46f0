import type * as v from 'valibot';

import {inZone} from '@/domain/dates';
import type {Version} from '@/domain/records/schemas';
import {createDiary} from '@/services/diary/diary';
import {createDiaryView} from '@/services/diary/diaryView';
import {createKeyring} from '@/services/encryption/keyring';
import {sealMedia} from '@/services/encryption/sealedMedia';
import {createLifetime} from '@/services/lifetime';
import {openPresence} from '@/services/presence/presence';
import type {Services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';
import {createStoredValue} from '@/services/storage/storedValue';

import type {DevicePreferences} from './preferences';

/** News from work that no screen is waiting for. */
export type AccountListener = {
  /** `what` is a sentence for the diarist, such as "The draft was not kept." */
  onFailure(what: string, error: unknown): void;
  onConflict(version: Version): void;
};

export type AccountOptions = AccountListener & {
  services: Services;
  preferences: DevicePreferences;
  /** A sync was refused in a way that the account's deletion would explain. */
  onAccessDenied(): void;
};

/** What every engine of one open account is handed. */
export function createAccountContext(
  uid: string,
  {onFailure, ...options}: AccountOptions,
) {
  const {services} = options;
  const {storage, now, newId, deviceZone, watchPresence} = services;
  const lifetime = createLifetime();

  /** For `.catch(report('…'))`. Work that closing cut short is no failure. */
  const report = (what: string) => (error: unknown) => {
    if (lifetime.isAlive()) onFailure(what, error);
  };

  const diary = createDiary(uid, {
    storage,
    now,
    newId,
    onListenerError: report(
      'Your change is saved, but may not show everywhere yet.',
    ),
  });
  lifetime.onEnd(() => diary.store.close());
  const view = createDiaryView(diary.store);
  const keyring = createKeyring(diary.store, services);

  return {
    ...options,
    uid,
    lifetime,
    report,
    diary,
    view,
    keyring,
    remoteMedia: sealMedia(services, keyring),
    presence: openPresence(watchPresence, lifetime),
    hereAndNow: () => inZone(now(), deviceZone()),
    /** A small value of this account's, which sign-out wipes. */
    storedValue: <T>(name: string, schema: v.GenericSchema<unknown, T>) =>
      createStoredValue(storage, accountKey(uid, name), schema),
    /** Starts work that needs the whole diary, unless that fails to load or is closed first. */
    afterLoad: (start: () => unknown) =>
      void view.ready
        .then(
          () => lifetime.isAlive() && start(),
          () => {},
        )
        .catch(report('Part of Inkmile could not start.')),
  };
}

export type AccountContext = ReturnType<typeof createAccountContext>;
