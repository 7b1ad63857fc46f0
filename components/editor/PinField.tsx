import {router} from 'expo-router';
import {Keyboard, Text} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import MiniMap from '@/components/map/MiniMap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {useEntryFields} from '@/hooks/editor/useDraft';

// Just wide enough for Mapbox's logo, which every map must show.
const SIZE = 'h-[88px] w-24';

/** The editor's mini map, which leads to moving the pin. */
export default function PinField() {
  const entry = useEntryFields('lat', 'lng', 'mood', 'kind', 'route');

  function open() {
    Keyboard.dismiss();
    router.navigate({pathname: '/pin/[id]', params: {id: entry.id}});
  }

  return entry.lat === null ? (
    <Tap
      onPress={open}
      className={`items-center justify-center gap-1 rounded-card bg-field ${SIZE}`}
    >
      <Icon name="map-marker-plus-outline" tone="accent" />
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-center text-caption font-semibold text-accent"
      >
        Add a pin
      </Text>
    </Tap>
  ) : (
    <MiniMap
      entry={entry}
      label="Move the pin"
      className={SIZE}
      onPress={open}
    />
  );
}
