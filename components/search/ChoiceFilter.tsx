import {Text} from 'react-native';

import ChipSet from '@/components/common/ChipSet';
import {groupLook} from '@/components/groups/groupLook';
import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {useDiaryStore} from '@/store/diaryStore';
import {changeFilter} from '@/store/searchStore';

export const CHOICE_LABELS = {
  moods: 'Mood',
  weathers: 'Weather',
  groupIds: 'Group',
  kinds: 'Kind',
};

type Props = {facet: keyof typeof CHOICE_LABELS; chosen: readonly string[]};

export default function ChoiceFilter({facet, chosen}: Props) {
  const groups = useDiaryStore(state => state.groups);
  if (facet === 'groupIds' && !groups.length)
    return (
      <Text className="text-label text-soft">
        You have no groups yet. Make one while writing an entry, or in Settings.
      </Text>
    );

  const looks = {
    moods: MOOD_LOOKS,
    weathers: WEATHER_LOOKS,
    groupIds: Object.fromEntries(
      groups.map(group => [group.id, groupLook(group)]),
    ),
    kinds: KIND_LOOKS,
  };
  return (
    <ChipSet<string>
      label={CHOICE_LABELS[facet]}
      looks={looks[facet]}
      selected={chosen}
      onToggle={value =>
        changeFilter({
          [facet]: chosen.includes(value)
            ? chosen.filter(other => other !== value)
            : [...chosen, value],
        })
      }
    />
  );
}
