import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';

import type {AccountContext} from '@/services/account/context';

/**
 * The wish for a reminder is a preference, shared by the account's phones.
 * Permission is kept apart, so that one phone's refusal silences no other.
 */
export const initialReminderState = () => ({refused: false, taps: 0});

/** Keeps the phone's schedule in step with the preferences. */
export function openReminder({
  services: {reminder},
  preferences,
  presence,
  lifetime,
  report,
}: AccountContext) {
  const state = createStore(initialReminderState);
  const queue = pLimit(1);
  let tapsAnswered = 0;

  async function updateSchedule() {
    const allowed = await reminder.isAllowed();
    const {reminderEnabled, reminderTime} = preferences.state.getState();
    // Lacking a permission that nobody has wanted is no refusal.
    if (allowed || reminderEnabled) state.setState({refused: !allowed});
    await (allowed && reminderEnabled
      ? reminder.schedule(reminderTime)
      : reminder.cancel());
  }
  const enqueueUpdate = () =>
    void queue(updateSchedule).catch(report('The reminder could not be set.'));

  lifetime.onEnd(() => queue(() => {}));
  lifetime.onEnd(preferences.state.subscribe(enqueueUpdate));
  lifetime.onEnd(
    reminder.onTap(() => state.setState(({taps}) => ({taps: taps + 1}))),
  );
  // While the app is away, the permission and the time zone may change.
  presence.state.subscribe((now, before) => {
    if (now.active && !before.active && lifetime.isAlive()) enqueueUpdate();
  });
  enqueueUpdate();

  return {
    state,

    /** True once for the taps on the notification since it was last asked. */
    takeTap() {
      const before = tapsAnswered;
      tapsAnswered = state.getState().taps;
      return tapsAnswered > before;
    },

    async setEnabled(reminderEnabled: boolean) {
      const refused = reminderEnabled && !(await reminder.askPermission());
      state.setState({refused});
      if (!refused) await preferences.change({reminderEnabled});
    },
  };
}
