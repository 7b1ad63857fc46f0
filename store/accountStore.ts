import {create, createStore, useStore, type StoreApi} from 'zustand';

import type {Account} from '@/services/account/openAccount';

/** The account that the screens show. */
export const useAccountStore = create<{account: Account | null}>(() => ({
  account: null,
}));

export const showAccount = (account: Account | null) =>
  useAccountStore.setState({account});

export function currentAccount() {
  const {account} = useAccountStore.getState();
  if (!account) throw new Error('Nobody is signed in.');
  return account;
}

/**
 * A store whose state belongs to the open account and leaves with it, so there
 * is nothing to reset. `stateOf` names the engine that keeps it; without one,
 * the screens do. With nobody signed in, it reads as `initial`.
 */
export function createAccountStore<State>(
  initial: () => State,
  stateOf: (account: Account) => StoreApi<State> = () => createStore(initial),
) {
  const signedOut = createStore(initial);
  const states = new WeakMap<Account, StoreApi<State>>();

  function find({account} = useAccountStore.getState()) {
    if (!account) return signedOut;
    if (!states.has(account)) states.set(account, stateOf(account));
    return states.get(account)!;
  }

  function useSlice<Slice>(select: (state: State) => Slice) {
    return useStore(useAccountStore(find), select);
  }

  return Object.assign(useSlice, {
    getState: () => find().getState(),
    /** Work that ends after a sign-out leaves no trace. */
    setState(change: Partial<State>) {
      if (find() !== signedOut) find().setState(change);
    },
  });
}
