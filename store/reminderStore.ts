import {initialReminderState} from '@/services/reminder/openReminder';

import {createAccountStore, currentAccount} from './accountStore';

export const useReminderStore = createAccountStore(
  initialReminderState,
  ({reminder}) => reminder.state,
);

export const switchReminder = (enabled: boolean) =>
  currentAccount().reminder.setEnabled(enabled);
