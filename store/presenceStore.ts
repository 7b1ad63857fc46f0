import {create} from 'zustand';

import {watchPresence, type Presence} from '@/services/presence';

export const usePresenceStore = create<Presence>(() => ({
  online: true,
  cellular: false,
  foreground: true,
}));

export const followPresence = () =>
  watchPresence(change => usePresenceStore.setState(change));

/** Hears of each good moment to try the network again. Returns its own end. */
export const onWake = (listener: () => void) =>
  usePresenceStore.subscribe((now, before) => {
    const newLink = !before.online || now.cellular !== before.cellular;
    if ((now.online && newLink) || (now.foreground && !before.foreground))
      listener();
  });
