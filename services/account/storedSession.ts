import * as v from 'valibot';

import type {Identity} from '@/services/auth/auth';
import type {KeyValueStore} from '@/services/storage/keys';
import {createStoredValue} from '@/services/storage/storedValue';

/** Both are one value, so that no kill falls between leaving and owing a wipe. */
type StoredSession = {
  identity: Identity | null;
  /** The uids of accounts that have left and are not yet wholly wiped. */
  wiping: string[];
};

const SessionSchema = v.partial(
  v.object({
    uid: v.string(),
    email: v.string(),
    // An earlier app stored one uid, and not a list.
    wiping: v.union([v.string(), v.array(v.string())]),
  }),
);

export function createStoredSession(storage: KeyValueStore) {
  const stored = createStoredValue(storage, 'session', SessionSchema);

  async function read(): Promise<StoredSession> {
    const {uid, email = '', wiping = []} = (await stored.read()) ?? {};
    return {identity: uid ? {uid, email} : null, wiping: [wiping].flat()};
  }

  async function revise(change: (session: StoredSession) => StoredSession) {
    const {identity, wiping} = change(await read());
    if (wiping.length) await stored.write({...identity, wiping});
    else await (identity ? stored.write(identity) : stored.remove());
  }

  const without = (uids: string[], uid?: string) =>
    uids.filter(other => other !== uid);

  return {
    read,
    /** What is left of an account that signs in again is its own once more. */
    setIdentity: (identity: Identity | null) =>
      revise(({wiping}) => ({
        identity,
        wiping: without(wiping, identity?.uid),
      })),
    beginWipe: (uid: string) =>
      revise(({identity, wiping}) => ({
        identity: identity?.uid === uid ? null : identity,
        wiping: [...without(wiping, uid), uid],
      })),
    endWipe: (uid: string) =>
      revise(({identity, wiping}) => ({
        identity,
        wiping: without(wiping, uid),
      })),
  };
}
