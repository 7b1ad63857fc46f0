import {create} from 'zustand';

import type {Account} from '@/services/auth/auth';

export const useSessionStore = create<{account: Account | null}>(() => ({
  account: null,
}));

export function currentUid() {
  const {account} = useSessionStore.getState();
  if (!account) throw new Error('Nobody is signed in.');
  return account.uid;
}
