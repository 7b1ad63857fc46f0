import * as v from 'valibot';

import type {DeletionStatus} from '@/domain/account/deletion';
import type {Services} from '@/services/services';
import {createStoredValue} from '@/services/storage/storedValue';
import {haltOf} from '@/services/sync/failure';

export type Deleted = Exclude<DeletionStatus, 'none'>;
export type DeletionRefusal = 'offline' | 'signedOut' | 'unconfirmed';

/** The server's side of deleting an account. */
export function createDeletion({api, storage}: Services) {
  /** The uid of an account that the server has only partly removed. */
  const unfinished = createStoredValue(
    storage,
    'unfinishedDeletion',
    v.string(),
  );

  /** Null if the server cannot be reached. */
  const askStatus = (uid: string) => api.deletionStatus(uid).catch(() => null);

  async function noteStatus(uid: string, status: DeletionStatus | null) {
    if (status === 'pending') await unfinished.write(uid);
    return status === 'none' ? null : status;
  }

  async function finish() {
    const uid = await unfinished.read();
    if (uid && (await api.resumeDeletion(uid)) !== 'pending')
      await unfinished.remove();
  }

  return {
    /** Null unless the server says that the account's owner has deleted it. */
    check: async (uid: string) => noteStatus(uid, await askStatus(uid)),

    async request(
      uid: string,
    ): Promise<{deleted: Deleted} | {refusal: DeletionRefusal}> {
      // A request sent on a dead link may still land, so a harmless one goes first.
      if (!(await askStatus(uid))) return {refusal: 'offline'};

      let refusal: DeletionRefusal = 'unconfirmed';
      const status = await api.deleteAccount(uid).catch(error => {
        if (haltOf(error) === 'session-invalid') refusal = 'signedOut';
        // Perhaps only the reply was lost, or the diary is a long one.
        return askStatus(uid);
      });
      const deleted = await noteStatus(uid, status);
      return deleted ? {deleted} : {refusal};
    },

    /** What fails here is left to the next launch, and to the server's own retry. */
    resume: () => void finish().catch(() => {}),
  };
}
