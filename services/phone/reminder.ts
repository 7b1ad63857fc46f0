import * as Notifications from 'expo-notifications';

import {askIfOpen} from '@/services/permission';
import {
  REMINDER_WORDS,
  type ReminderService,
} from '@/services/reminder/reminder';

/** Names both the notification and its Android channel. */
const ID = 'on-this-day';

// Android shows no permission question until the app has a channel.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(ID, {
    name: REMINDER_WORDS.title,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

// Without a handler, one that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const reminder: ReminderService = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async askPermission() {
    await createChannel();
    const {granted} = await askIfOpen(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    );
    return granted;
  },

  async schedule(time) {
    const [hour, minute] = time.split(':').map(Number);
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: REMINDER_WORDS,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: ID,
        hour,
        minute,
      },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(ID);
    await Notifications.dismissNotificationAsync(ID);
  },

  onTap(listener) {
    function hear(response: Notifications.NotificationResponse | null) {
      if (response?.notification.request.identifier !== ID) return;
      Notifications.clearLastNotificationResponse();
      listener();
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
