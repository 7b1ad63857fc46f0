import {useState} from 'react';
import {Keyboard, Text} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {useDraft} from '@/hooks/editor/useDraft';

import CitySheet from './CitySheet';

/** The city that the Atlas counts. After a name that says it, only the way to change it. */
export default function CityField() {
  const [open, setOpen] = useState(false);
  const {city, isNamed, hasPin, isCity} = useDraft(({entry}) => ({
    city: entry.city,
    isNamed: Boolean(entry.city && entry.placeName?.includes(entry.city)),
    hasPin: entry.lat !== null,
    isCity: entry.kind === 'city',
  }));
  if (!hasPin || !(city || isCity)) return null;

  return (
    <>
      <Tap
        aria-label={`City: ${city ?? 'none'}`}
        className="max-w-full flex-row items-center"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        {!isNamed && (
          <Text className="shrink pl-1 text-label text-soft">
            · {city ?? 'Choose the city'}
          </Text>
        )}
        <Icon name="chevron-down" size={18} tone="soft" />
      </Tap>
      {open && <CitySheet onClose={() => setOpen(false)} />}
    </>
  );
}
