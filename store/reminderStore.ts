import {AppState} from 'react-native';

import {services} from '@/services/services';

import {createAccountStore} from './createAccountStore';
import {reportFailure} from './noticeStore';
import {setPreferences, usePreferencesStore} from './preferencesStore';

/**
 * The wish for a reminder is a preference, shared by the account's phones.
 * Permission is kept apart, so that one phone's refusal silences no other.
 */
export const useReminderStore = createAccountStore(() => ({
  refused: false,
  taps: 0,
}));

let queue: Promise<unknown> = Promise.resolve();
let unfollow: (() => void) | undefined;

async function reconcile() {
  const {reminder} = services();
  const allowed = await reminder.isAllowed();
  const {reminderEnabled, reminderTime} = usePreferencesStore.getState();
  // Lacking a permission that nobody has wanted is no refusal.
  if (allowed || reminderEnabled)
    useReminderStore.setState({refused: !allowed});
  await (allowed && reminderEnabled
    ? reminder.schedule(reminderTime)
    : reminder.cancel());
}

function reconcileInTurn() {
  queue = queue
    .then(reconcile)
    .catch(reportFailure('The reminder could not be set.'));
}

/** Keeps the phone's schedule in step with the preferences, until undone. */
export function followReminder() {
  const unsubscribe = usePreferencesStore.subscribe(reconcileInTurn);
  // While the app is away, the permission and the time zone may change.
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') reconcileInTurn();
  });
  reconcileInTurn();
  unfollow = () => {
    unsubscribe();
    foreground.remove();
  };
  return unfollow;
}

/** For sign-out. It changes no preference, so other phones go on reminding. */
export async function stopReminder() {
  unfollow?.();
  await queue;
  await services().reminder.cancel();
}

export async function switchReminder(reminderEnabled: boolean) {
  const refused =
    reminderEnabled && !(await services().reminder.askPermission());
  useReminderStore.setState({refused});
  if (!refused) await setPreferences({reminderEnabled});
}
