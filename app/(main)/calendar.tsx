import {View} from 'react-native';

import MonthView from '@/components/calendar/MonthView';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import StackScreen from '@/components/common/StackScreen';
import ReadLink from '@/components/story/ReadLink';
import NothingInDiary from '@/components/sync/NothingInDiary';
import EntryList from '@/components/timeline/EntryList';
import {useDiaryMonth} from '@/hooks/calendar/useDiaryMonth';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {formats} from '@/services/formats';
import {showEntry} from '@/services/navigation';
import {startEntry} from '@/store/writingStore';

export default function CalendarRoute() {
  const calendar = useDiaryMonth();
  const loading = useDiaryIsLoading();
  const {today, month, day, days, entries, showMonth} = calendar;
  const when = day
    ? `on ${formats.longDate(day)}`
    : `in ${formats.monthAndYear(month)}`;

  return (
    <StackScreen
      paper
      title="Calendar"
      actions={
        !(today in days) && (
          <Button
            look="link"
            label="This month"
            className="px-2"
            onPress={() => showMonth(today)}
          />
        )
      }
    >
      <View className="flex-1 bg-wash">
        <EntryList
          period="day"
          entries={entries}
          // A day is a way into the whole diary, and no list to keep to.
          onPress={showEntry}
          actions={
            !day && (
              <ReadLink
                label="Read the month"
                title={formats.monthAndYear(month)}
                entries={entries}
              />
            )
          }
          header={<MonthView calendar={calendar} />}
          empty={
            loading ? (
              <Loading />
            ) : (
              <NothingInDiary>
                <EmptyState
                  icon="calendar-blank-outline"
                  title={`Nothing written ${when}`}
                  hint="Days with entries have a dot."
                  action={
                    day && day <= today
                      ? {
                          label: 'Write about this day',
                          onPress: () => startEntry(day),
                        }
                      : undefined
                  }
                />
              </NothingInDiary>
            )
          }
        />
      </View>
    </StackScreen>
  );
}
