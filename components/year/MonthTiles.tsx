import {Text, View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';
import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import Photo from '@/components/media/Photo';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {YearReview} from '@/domain/atlas/year';
import {yearTextOf} from '@/domain/calendar';
import {formats} from '@/services/formats';
import {showStory} from '@/services/navigation';

const MAX_MOODS = 3;

function MonthTile({month, entries, photo}: YearReview['months'][number]) {
  const date = `${month}-01`;
  const name = (
    <View
      className={`absolute bottom-1.5 left-1.5 rounded-full px-2 ${photo ? 'bg-raised' : ''}`}
    >
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className={`text-xs font-bold leading-[18px] ${entries.length ? 'text-ink' : 'text-soft'}`}
      >
        {formats.month(date)}
      </Text>
    </View>
  );
  if (!entries.length)
    return <View className="flex-1 rounded-xl border border-rail">{name}</View>;

  const moods = new Set(
    entries.flatMap(({mood, resurface}) => (resurface && mood) || []),
  );
  return (
    <Tap
      aria-label={`Read ${formats.month(date)} ${yearTextOf(month)}, ${formats.entries(entries.length)}`}
      className="flex-1 overflow-hidden rounded-xl bg-raised"
      onPress={() => showStory(`month:${month}`)}
    >
      {photo ? (
        <Photo attachment={photo} />
      ) : !moods.size ? (
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="px-3.5 pt-2.5 text-xs text-soft"
        >
          {formats.entries(entries.length)}
        </Text>
      ) : (
        <View className="flex-1 flex-row items-center justify-center pb-4 pr-2">
          {[...moods].slice(0, MAX_MOODS).map(mood => (
            <View key={mood} className="-mr-2 rounded-full bg-raised p-0.5">
              <MoodBadge mood={mood} />
            </View>
          ))}
        </View>
      )}
      {name}
    </Tap>
  );
}

/** A photo for each month, or its moods where it has none. */
export default function MonthTiles({months}: Pick<YearReview, 'months'>) {
  return (
    <View className="gap-1.5">
      <SectionLabel>Month by month</SectionLabel>
      <View className="-mx-0.5 flex-row flex-wrap">
        {months.map(month => (
          <View
            key={month.month}
            className="w-1/4 p-0.5"
            style={{aspectRatio: 1.1}}
          >
            <MonthTile {...month} />
          </View>
        ))}
      </View>
    </View>
  );
}
