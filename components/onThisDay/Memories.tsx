import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import EntryCard from '@/components/entry/EntryCard';
import FirstSteps from '@/components/photos/FirstSteps';
import NothingInDiary from '@/components/sync/NothingInDiary';
import TimelineList from '@/components/timeline/TimelineList';
import {yearOf} from '@/domain/calendar';
import {newestFirst} from '@/domain/timeline';
import type {OnThisDay} from '@/hooks/onThisDay/useOnThisDay';
import {useWriteAboutToday} from '@/hooks/onThisDay/useWriteAboutToday';
import {useShowEntryIn} from '@/hooks/timeline/useShowEntryIn';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {formats} from '@/services/formats';

import LeadPhoto from './LeadPhoto';
import NearestMemories from './NearestMemories';

function YearHeading({then, now}: {then: string; now: string}) {
  return (
    <View accessible role="heading" className="justify-center pb-2 pt-2">
      <View className="absolute -left-[22px] h-[10px] w-[10px] rounded-full bg-accent" />
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text className="text-label font-bold text-ink">
          {`${formats.count(yearOf(now) - yearOf(then), 'year')} ago`}
        </Text>
        <Text className="text-caption text-soft">{formats.longDate(then)}</Text>
      </View>
    </View>
  );
}

/** A date's memories along a rail, under how long ago they were. */
export default function Memories({
  today,
  date,
  week,
  show,
  aboveBar,
}: OnThisDay & {aboveBar?: boolean}) {
  const write = useWriteAboutToday();
  const memories = week[date];
  const open = useShowEntryIn([...memories].sort(newestFirst));
  if (useDiaryIsLoading()) return <Loading />;

  const otherDay = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
      <Text className="text-label text-soft">{formats.longDate(date)}</Text>
      <Button look="link" label="Back to today" onPress={() => show(today)} />
    </View>
  );
  return (
    <TimelineList
      entries={memories}
      period="day"
      subject={date}
      aboveBar={aboveBar}
      header={
        <View className="pt-2.5">
          {date !== today && otherDay}
          <LeadPhoto memories={memories} onPress={open} />
        </View>
      }
      empty={
        <NothingInDiary>
          <EmptyState
            icon="history"
            title="No memories from this date yet."
            hint="What you write today comes back here every year."
            action={write}
          >
            <FirstSteps />
          </EmptyState>
          <NearestMemories date={date} />
        </NothingInDiary>
      }
      renderEntry={(entry, opensDay) => (
        <View className="pb-2 pl-[38px] pr-4">
          <View
            className={`absolute bottom-0 left-[20px] w-[2px] bg-rail ${entry === memories[0] ? 'top-5' : 'top-0'}`}
          />
          {opensDay && <YearHeading then={entry.localDate} now={date} />}
          <EntryCard entry={entry} when="time" onPress={open} />
        </View>
      )}
    />
  );
}
