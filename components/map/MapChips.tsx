import {router} from 'expo-router';
import {useState} from 'react';
import {Text, View} from 'react-native';

import Chip from '@/components/common/Chip';
import FloatingBar from '@/components/common/FloatingBar';
import Icon, {type IconName} from '@/components/common/Icon';
import Sheet from '@/components/common/Sheet';
import Tap from '@/components/common/Tap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {ALL_TIME, namePeriod, type Period} from '@/domain/atlas/period';
import {yearsOf} from '@/domain/entrySet';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {useDiaryIsEmpty, useTimeline} from '@/hooks/timeline/useTimeline';
import {useDiaryStore} from '@/store/diaryStore';

type ChipProps = {label: string; icon?: IconName; onPress(): void};

function MapChip({label, icon, onPress}: ChipProps) {
  const isCramped = useIsCramped();
  return (
    <Tap
      aria-label={icon ? label : `Year: ${label}`}
      className="justify-center"
      onPress={onPress}
    >
      <FloatingBar className="min-h-10 flex-row items-center gap-1 px-3">
        {icon && !isCramped && <Icon name={icon} size={18} />}
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-sm font-semibold text-ink"
        >
          {label}
        </Text>
        {!icon && <Icon name="chevron-down" size={18} />}
      </FloatingBar>
    </Tap>
  );
}

type Props = {period: Period; onChange(period: Period): void};

function YearSheet({period, onChange, onClose}: Props & {onClose(): void}) {
  return (
    <Sheet title="Show on the map" onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-1.5">
        {[ALL_TIME, ...yearsOf(useTimeline())].map(choice => (
          <Chip
            key={choice}
            label={namePeriod(choice)}
            selected={choice === period}
            onPress={() => {
              onChange(choice);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** The ways from the Map into the past, each once there is a past to go to. */
export default function MapChips(props: Props) {
  const {period} = props;
  const [choosing, setChoosing] = useState(false);
  const spansYears = useDiaryStore(({entries}) => yearsOf(entries).length > 1);
  if (useDiaryIsEmpty()) return null;
  return (
    <View
      pointerEvents="box-none"
      className="-my-0.5 flex-row flex-wrap gap-x-2"
    >
      <MapChip
        icon="bag-suitcase-outline"
        label="Trips"
        onPress={() => router.push('/trips')}
      />
      <MapChip
        icon="earth"
        label="Atlas"
        onPress={() =>
          router.push({
            pathname: '/atlas',
            params: period === ALL_TIME ? {} : {period},
          })
        }
      />
      {(spansYears || period !== ALL_TIME) && (
        <MapChip label={namePeriod(period)} onPress={() => setChoosing(true)} />
      )}
      {choosing && <YearSheet {...props} onClose={() => setChoosing(false)} />}
    </View>
  );
}
