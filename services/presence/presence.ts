import {createStore} from 'zustand/vanilla';

import type {Lifetime} from '@/services/lifetime';

export type Presence = {
  /** A hint, never a gate: a phone can be connected and reach nothing. */
  online: boolean;
  /** On a mobile network. */
  cellular: boolean;
  /** In view, if only behind Face ID or the notification shade. */
  foreground: boolean;
  /** In view and taking touches. */
  active: boolean;
};

/** Reports the present state and every change, until the result is called. */
export type WatchPresence = (
  report: (change: Partial<Presence>) => void,
) => () => void;

export const initialPresence = (): Presence => ({
  online: true,
  cellular: false,
  foreground: true,
  active: true,
});

export function openPresence(watch: WatchPresence, lifetime: Lifetime) {
  const state = createStore(initialPresence);
  lifetime.onEnd(watch(change => state.setState(change)));

  return {
    state,
    /** Hears of each good moment to try the network again. Returns its own end. */
    onWake: (listener: () => void) =>
      state.subscribe((now, before) => {
        const newLink = !before.online || now.cellular !== before.cellular;
        if ((now.online && newLink) || (now.foreground && !before.foreground))
          listener();
      }),
  };
}
