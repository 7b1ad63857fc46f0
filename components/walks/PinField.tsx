import {router} from 'expo-router';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import MiniMap from '@/components/map/MiniMap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {hasPlace} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';

/** The editor's mini map, which leads to moving the pin. */
export default function PinField({entry}: {entry: Entry}) {
  const open = () =>
    router.navigate({pathname: '/pin/[id]', params: {id: entry.id}});
  if (!hasPlace(entry))
    return (
      <Button
        look="plain"
        icon="map-marker-plus-outline"
        label="Add a pin"
        onPress={open}
      />
    );

  return (
    <View>
      <MiniMap entry={entry} label="Move the pin" onPress={open} />
      <View
        aria-hidden
        className="pointer-events-none absolute right-2 top-2 rounded-full bg-raised px-2.5 py-1"
      >
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-caption font-semibold text-ink"
        >
          Move
        </Text>
      </View>
    </View>
  );
}
