import * as v from 'valibot';

import type {Account} from '@/services/auth/auth';
import {services} from '@/services/services';
import {readValue, writeValue} from '@/services/storage/storedValue';

import {resetAccountStores} from './createAccountStore';
import {closeDiary, openDiary} from './diaryStore';
import {closeDrafts, openDrafts} from './draftStore';
import {useSessionStore} from './sessionStore';

const KEY = 'session';
const AccountSchema = v.object({uid: v.string(), email: v.string()});

async function enter(account: Account) {
  await openDrafts(account.uid);
  // Not awaited: one can start writing while decades of entries load.
  void openDiary(account.uid);
  useSessionStore.setState({account});
}

/**
 * Launch goes by the stored account and not by Firebase Auth, whose first
 * answer takes a minute on a link that hangs.
 */
export async function restoreSession() {
  const account = await readValue(KEY, AccountSchema);
  if (account) await enter(account);
}

export async function signIn() {
  const account = await services().auth.signIn();
  await writeValue(KEY, account);
  await enter(account);
}

export async function signOut() {
  await services().storage.multiRemove([KEY]);
  await Promise.all([closeDiary(), closeDrafts()]);
  useSessionStore.setState({account: null});
  resetAccountStores();
  await services().auth.signOut();
}
