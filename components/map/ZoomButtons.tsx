import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import {SHADOWS} from '@/constants/theme';

const STEP = 2;

/** The tap for a pinch. It stands clear of the map's credits. */
export default function ZoomButtons({onZoom}: {onZoom(steps: number): void}) {
  return (
    <View
      className="absolute bottom-11 left-4 rounded-full bg-raised"
      style={SHADOWS.floating}
    >
      <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(STEP)} />
      <View className="mx-2.5 h-px bg-hairline" />
      <IconButton icon="minus" label="Zoom out" onPress={() => onZoom(-STEP)} />
    </View>
  );
}
