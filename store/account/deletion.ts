import * as v from 'valibot';

import type {DeletionStatus} from '@/domain/account/deletion';
import {services} from '@/services/services';
import {readValue, writeValue} from '@/services/storage/storedValue';
import {haltOf} from '@/services/sync/failure';

import {hiddenAccounts, reportLeftovers, wipeHiddenAccount} from './wipe';
import {notify, useNoticeStore} from '../noticeStore';
import {signOut} from '../session';

/** The uid of an account that the server has only partly removed. */
const KEY = 'unfinishedDeletion';

const STATUS_TIMEOUT_MS = 15_000;

/** Null if the server cannot be reached. */
const askStatus = (uid: string) =>
  services()
    .call<DeletionStatus>('deletionStatus', {uid}, STATUS_TIMEOUT_MS)
    .catch(() => null);

async function clearDevice(uid: string, status: 'pending' | 'finished') {
  if (status === 'pending') await writeValue(KEY, uid);
  await signOut(uid);
  // A failure to wipe is the more important news.
  if (useNoticeStore.getState().notice?.alert) return;
  notify({
    message:
      status === 'finished'
        ? 'Your account has been deleted.'
        : 'Your account is closed. The server will finish deleting it.',
  });
}

export type DeletionRefusal = 'offline' | 'signedOut' | 'unconfirmed';

/** Resolves with the reason if the account could not be deleted. */
export async function deleteAccount(
  uid: string,
): Promise<DeletionRefusal | undefined> {
  // A request sent on a dead link may still land, so a harmless one goes first.
  if (!(await askStatus(uid))) return 'offline';

  let refusal: DeletionRefusal = 'unconfirmed';
  const status = await services()
    .call<DeletionStatus>('deleteAccount', {uid})
    .catch(error => {
      if (haltOf(error) === 'session-invalid') refusal = 'signedOut';
      // Perhaps only the reply was lost, or the diary is a long one.
      return askStatus(uid);
    });
  if (!status || status === 'none') return refusal;
  await clearDevice(uid, status);
}

/** A session that has ended proves nothing: only the server's marker wipes. */
export async function clearIfDeleted(uid: string) {
  const status = await askStatus(uid);
  if (!status || status === 'none') return;
  await clearDevice(uid, status);
  resumeDeletion();
}

async function wipeHiddenIfDeleted() {
  for (const uid of await hiddenAccounts()) {
    const status = await askStatus(uid);
    if (status && status !== 'none') await wipeHiddenAccount(uid);
  }
}

/** A diary that another account took over from has no sync to be turned away. */
export const clearHiddenIfDeleted = () =>
  void wipeHiddenIfDeleted().catch(reportLeftovers);

async function finishDeletion() {
  const uid = await readValue(KEY, v.string());
  if (!uid) return;
  const {call, storage} = services();
  if ((await call<DeletionStatus>('resumeDeletion', {uid})) !== 'pending')
    await storage.multiRemove([KEY]);
}

/** What fails here is left to the next launch, and to the server's own retry. */
export const resumeDeletion = () => void finishDeletion().catch(() => {});
