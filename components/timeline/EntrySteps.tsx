import {router} from 'expo-router';
import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import SafeArea from '@/components/common/SafeArea';
import Tap from '@/components/common/Tap';
import {dotted} from '@/components/entry/describeEntry';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {Entry} from '@/domain/records/schemas';
import {positionOf} from '@/domain/timeline';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {useDiaryStore} from '@/store/diaryStore';

// A timeline runs newest first, so the previous entry stands after this one.
const WAYS = {
  Previous: {
    by: 1,
    icon: 'chevron-left',
    row: 'flex-row',
    align: 'items-start',
  },
  Next: {
    by: -1,
    icon: 'chevron-right',
    row: 'flex-row-reverse',
    align: 'items-end',
  },
} as const;

function Step({from, way}: {from: Entry; way: keyof typeof WAYS}) {
  const {by, icon, row, align} = WAYS[way];
  const to = useDiaryStore(
    ({entries}): Entry | undefined => entries[positionOf(entries, from) + by],
  );
  const date = to && formats.shortDate(to.localDate);
  return (
    <Tap
      aria-label={dotted(`${way} entry`, date)}
      disabled={!to}
      className={`flex-1 items-center gap-1 px-2 py-2 ${row}`}
      onPress={() => {
        haptics.select();
        // In place, so that Back leaves the reading and does not retrace it.
        router.setParams({id: to?.id});
      }}
    >
      <Icon name={icon} size={24} />
      <View className={`shrink ${align}`}>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-label font-semibold text-ink"
        >
          {way}
        </Text>
        {date && (
          <Text
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-caption text-soft"
          >
            {date}
          </Text>
        )}
      </View>
    </Tap>
  );
}

/** The bar under an entry, for reading the diary through. */
export default function EntrySteps({entry}: {entry: Entry}) {
  return (
    <SafeArea bottom className="flex-row border-t border-divider bg-paper">
      <Step from={entry} way="Previous" />
      <Step from={entry} way="Next" />
    </SafeArea>
  );
}
