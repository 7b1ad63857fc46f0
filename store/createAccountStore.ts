import {create} from 'zustand';

const resets = new Set<() => void>();

/** A store whose state belongs to the signed-in account, and leaves with it. */
export function createAccountStore<State>(initial: () => State) {
  const store = create<State>(initial);
  resets.add(() => store.setState(initial(), true));
  return store;
}

export const resetAccountStores = () => resets.forEach(reset => reset());
