import * as v from 'valibot';
import {create} from 'zustand';

import type {Account} from '@/services/auth/auth';
import {services} from '@/services/services';
import {readValue, writeValue} from '@/services/storage/storedValue';

import {resetAccountStores} from './createAccountStore';
import {closeDiary, openDiary} from './diaryStore';

const KEY = 'session';
const AccountSchema = v.object({uid: v.string(), email: v.string()});

/**
 * Launch goes by this stored account and not by Firebase Auth, whose first
 * answer takes a minute on a link that hangs.
 */
export const useSessionStore = create<{account: Account | null}>(() => ({
  account: null,
}));

export function currentUid() {
  const {account} = useSessionStore.getState();
  if (!account) throw new Error('Nobody is signed in.');
  return account.uid;
}

function enter(account: Account) {
  useSessionStore.setState({account});
  void openDiary(account.uid);
}

export async function restoreSession() {
  const account = await readValue(KEY, AccountSchema);
  if (account) enter(account);
}

export async function signIn() {
  const account = await services().auth.signIn();
  await writeValue(KEY, account);
  enter(account);
}

export async function signOut() {
  await services().storage.multiRemove([KEY]);
  await closeDiary();
  useSessionStore.setState({account: null});
  resetAccountStores();
  await services().auth.signOut();
}
