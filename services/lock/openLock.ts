import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import type {AccountContext} from '@/services/account/context';
import type {Presence} from '@/services/presence/presence';

export const initialLockState = () => ({
  enabled: false,
  locked: false,
  /** Hidden but not locked, as while iOS shows the app switcher. */
  covered: false,
  /** The device's prompt is open. */
  verifying: false,
  /** Whether to open the prompt, unasked, once the app is in front. */
  promptDue: false,
  refused: false,
});

/** Hides the diary whenever the app is left, until the device's owner is back. */
export async function openLock({
  services: {deviceLock},
  presence,
  lifetime,
  storedValue,
  report,
}: AccountContext) {
  const state = createStore(initialLockState);
  const {getState, setState} = state;
  const setting = storedValue('lock', v.boolean());

  async function verifyOwner(reason: string) {
    setState({verifying: true});
    const verdict = await deviceLock
      .verifyOwner(reason)
      .catch(() => 'refused' as const);
    setState({verifying: false});
    return verdict;
  }

  async function unlock() {
    if (getState().verifying) return;
    setState({promptDue: false, refused: false});
    const verdict = await verifyOwner('Unlock your diary');
    const refused = verdict === 'refused';
    setState({locked: refused, refused});
    // Only someone who knew the passcode could remove it, and a diary that
    // stayed locked could never be opened again.
    if (verdict === 'unprotected')
      report('Your diary cannot be locked.')(
        'Give this device a passcode first',
      );
  }

  function follow({foreground, active}: Presence) {
    const {enabled, verifying, promptDue} = getState();
    if (!enabled) return;
    if (active) {
      setState({covered: false});
      if (promptDue) void unlock();
    } else if (foreground) setState({covered: !verifying});
    // Android's pickers count as leaving, since from behind one the app cannot see
    // who comes back. So does its passcode screen, where asking on return would loop.
    else setState({locked: true, promptDue: !verifying});
  }

  const hideWindow = () =>
    deviceLock
      .hideInAppSwitcher()
      .catch(report('Your diary may show in the app switcher.'));
  // This rejects once Android has closed the window, with nothing to undo.
  const showWindow = () => deviceLock.showInAppSwitcher().catch(() => {});

  function apply(enabled: boolean) {
    if (enabled === getState().enabled) return;
    setState({enabled});
    void (enabled ? hideWindow() : showWindow());
  }

  if (await setting.read()) {
    setState({locked: true, promptDue: true});
    apply(true);
    follow(presence.state.getState());
  }
  presence.state.subscribe((now, before) => {
    if (now.active !== before.active || now.foreground !== before.foreground)
      follow(now);
  });
  lifetime.onEnd(() => apply(false));

  return {
    state,
    unlock,

    /** For one secret, whether or not the lock is on. A device with no passcode passes. */
    async confirmOwner(reason: string) {
      const isOwner = (await verifyOwner(reason)) !== 'refused';
      // Android's passcode screen locked the diary by covering it.
      if (isOwner) setState({locked: false});
      return isOwner;
    },

    /** Android's new window is not hidden, though the library believes that it is. */
    async coverNewWindow() {
      if (getState().enabled) await showWindow().then(hideWindow);
    },

    /** False if it cannot be switched on, because the device has no passcode. */
    async setEnabled(enabled: boolean) {
      const verdict = await verifyOwner(
        enabled ? 'Turn on the app lock' : 'Turn off the app lock',
      );
      if (verdict === 'unprotected' && enabled) return false;
      if (verdict !== 'refused' && lifetime.isAlive()) {
        // Android's passcode screen locked the diary by covering it.
        setState({locked: false});
        await setting.write(enabled);
        apply(enabled);
      }
      return true;
    },
  };
}
