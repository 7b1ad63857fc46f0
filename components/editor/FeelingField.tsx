import {memo} from 'react';
import {View} from 'react-native';

import ChipSet from '@/components/common/ChipSet';
import SectionLabel from '@/components/common/SectionLabel';
import {MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {changeEntry} from '@/store/draftStore';

const FIELDS = {
  mood: {label: 'Mood', looks: MOOD_LOOKS},
  weather: {label: 'Weather', looks: WEATHER_LOOKS},
};

type Props = {id: string; field: keyof typeof FIELDS; value: string | null};

/** One chip or none: a second tap clears the choice. */
export default memo(function FeelingField({id, field, value}: Props) {
  const {label, looks} = FIELDS[field];
  return (
    <View className="gap-1">
      <SectionLabel>{label}</SectionLabel>
      <ChipSet<string>
        label={label}
        looks={looks}
        selected={[value]}
        onToggle={chosen =>
          changeEntry(id, {[field]: chosen === value ? null : chosen})
        }
      />
    </View>
  );
});
