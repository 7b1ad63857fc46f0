import {createStore} from 'zustand/vanilla';

import {AbsenceSchema, type Absence} from '@/domain/account/dormancy';
import {backoffMs} from '@/domain/backoff';
import {HOUR_MS, MINUTE_MS} from '@/domain/dates';

import type {AccountContext} from './context';

const EVERY_MS = HOUR_MS;
const RETRY = {firstMs: MINUTE_MS, maxMs: EVERY_MS};

/** `absence` is set until the diarist has read that the account was dormant. */
export const initialCheckInState = () => ({absence: null as Absence | null});

/** Tells the server that the account is in use, which keeps it from going dormant. */
export function openCheckIn({
  services,
  lifetime,
  storedValue,
  report,
}: AccountContext) {
  const state = createStore(initialCheckInState);
  // The server tells of an absence once, and the app may close before it is unlocked.
  const unread = storedValue('absence', AbsenceSchema);
  let underWay: Promise<void> | undefined;
  let askedAt = -Infinity;
  let failures = 0;

  unread
    .read()
    .then(
      absence => absence && state.setState({absence}),
      report('A notice could not be read.'),
    );

  async function askServer() {
    askedAt = services.now();
    failures++;
    const {absence} = await services.api.openAccount();
    failures = 0;
    if (!absence || !lifetime.isAlive()) return;
    state.setState({absence});
    await unread.write(absence);
  }

  /** Has the server create the user record, or stamp its lastActiveAt. */
  const send = () =>
    (underWay ??= askServer().finally(() => (underWay = undefined)));

  return {
    state,
    send,

    /** Nothing waits for this, so a failure only delays the next try. */
    sendIfDue() {
      const waitMs = failures ? backoffMs(failures, RETRY) : EVERY_MS;
      if (Math.abs(services.now() - askedAt) > waitMs) send().catch(() => {});
    },

    dismissAbsence() {
      state.setState({absence: null});
      return unread.remove();
    },
  };
}

export type CheckIn = ReturnType<typeof openCheckIn>;
