import {DAY_MS, wallTime} from '@/domain/dates';
import {wallOfTime} from '@/domain/timeOfDay';
import {hereAndNow} from '@/services/device';
import {
  REMINDER_WORDS,
  type ReminderService,
} from '@/services/reminder/reminder';
import {notify} from '@/store/noticeStore';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Asks for the browser's permission, and rings as a notice while the page is open. */
export const reminder: ReminderService = {
  isAllowed: async () =>
    (await navigator.permissions.query({name: 'notifications'})).state ===
    'granted',

  askPermission: async () =>
    (await Notification.requestPermission()) === 'granted',

  async schedule(time) {
    const sinceLast = (wallTime(hereAndNow()) - wallOfTime(time)) % DAY_MS;
    clearTimeout(timer);
    timer = setTimeout(() => {
      notify({
        message: REMINDER_WORDS.body,
        action: {
          label: 'Open',
          onPress: () => listeners.forEach(hear => hear()),
        },
      });
      void reminder.schedule(time);
    }, DAY_MS - sinceLast);
  },

  cancel: async () => clearTimeout(timer),

  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
