import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import DateTimeField from '@/components/common/DateTimeField';
import Row from '@/components/common/Row';
import ToggleRow from '@/components/common/ToggleRow';
import {timeOf, wallOfTime} from '@/domain/timeOfDay';
import {useAnnouncement} from '@/hooks/common/useAnnouncement';
import {services} from '@/services/services';
import {reportFailure} from '@/store/noticeStore';
import {setPreferences, usePreferencesStore} from '@/store/preferencesStore';
import {switchReminder, useReminderStore} from '@/store/reminderStore';

const REFUSAL =
  'Notifications are not allowed for Inkmile on this device. Allow them, then switch the reminder on.';

const report = reportFailure('The reminder was not changed.');

export default function ReminderRow() {
  const {reminderEnabled, reminderTime} = usePreferencesStore();
  const refused = useReminderStore(state => state.refused);
  const isOn = reminderEnabled && !refused;
  useAnnouncement(refused ? REFUSAL : null);
  return (
    <View>
      <ToggleRow
        icon="bell-outline"
        label="On This Day reminder"
        value={isOn}
        onChange={on => switchReminder(on).catch(report)}
      />
      <View className="pl-[34px]">
        {isOn && (
          <Row label="Every day at">
            <DateTimeField
              mode="time"
              label="Reminder time"
              value={wallOfTime(reminderTime)}
              onChange={wall =>
                setPreferences({reminderTime: timeOf(wall)}).catch(report)
              }
            />
          </Row>
        )}
        {refused && (
          <View className="items-start">
            <Text role="alert" className="text-caption text-soft">
              {REFUSAL}
            </Text>
            <Button
              look="link"
              label="Open settings"
              onPress={services().openSystemSettings}
            />
          </View>
        )}
      </View>
    </View>
  );
}
