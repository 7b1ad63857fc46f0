import {router} from 'expo-router';
import {Text, View} from 'react-native';

import BottomBar from '@/components/common/BottomBar';
import Icon from '@/components/common/Icon';
import SafeArea from '@/components/common/SafeArea';
import Tap from '@/components/common/Tap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {Entry} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import {positionOf} from '@/domain/timeline';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';

const WAYS = {
  Previous: {
    icon: 'chevron-left',
    row: 'flex-row',
    align: 'items-start',
  },
  Next: {
    icon: 'chevron-right',
    row: 'flex-row-reverse',
    align: 'items-end',
  },
} as const;

type StepProps = {to?: Entry; way: keyof typeof WAYS};

function Step({to, way}: StepProps) {
  const {icon, row, align} = WAYS[way];
  const date = to && formats.shortDate(to.localDate);
  return (
    <Tap
      aria-label={joinWithDots(way, date)}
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

/** The bar under an entry, for reading on in the list that it was opened from. */
export default function EntrySteps({entry}: {entry: Entry}) {
  const {entries} = useEntrySet(useLinkedSet() ?? 'diary');
  // Newest first. An edit may have taken the entry itself out of the list.
  const at = positionOf(entries, entry);
  const previous = entries[entries[at]?.id === entry.id ? at + 1 : at];
  const next = entries[at - 1];
  if (!previous && !next) return <SafeArea bottom />;
  return (
    <BottomBar ruled className="flex-row">
      <Step to={previous} way="Previous" />
      <Step to={next} way="Next" />
    </BottomBar>
  );
}
