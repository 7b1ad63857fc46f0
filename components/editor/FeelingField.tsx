import {memo} from 'react';

import ChipSet from '@/components/common/ChipSet';
import {MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {changeEntry} from '@/store/draftStore';

const FIELDS = {
  mood: {label: 'Mood', looks: MOOD_LOOKS},
  weather: {label: 'Weather', looks: WEATHER_LOOKS},
};

type Props = {field: keyof typeof FIELDS};

/** One chip or none: a second tap clears the choice. */
export default memo(function FeelingField({field}: Props) {
  const {id, [field]: value} = useEntryFields(field);
  const {label, looks} = FIELDS[field];
  return (
    <ChipSet<string>
      headed
      label={label}
      looks={looks}
      selected={[value]}
      onToggle={chosen =>
        changeEntry(id, {[field]: chosen === value ? null : chosen})
      }
    />
  );
});
