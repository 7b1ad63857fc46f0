import {useMemo} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import StackScreen from '@/components/common/StackScreen';
import {hasPlace} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import {useCrosshair} from '@/hooks/walks/useCrosshair';
import {useDrawing} from '@/hooks/walks/useDrawing';
import {formats} from '@/services/formats';
import {goBack} from '@/services/navigation';

import CrosshairMap from './CrosshairMap';
import Readout from './Readout';

/** A recorded walk has thousands of points, which as dots would hide its line. */
const MAX_DOTS = 60;

export default function WalkDrawing({entry}: {entry: Entry}) {
  const {segments, points, add, undo} = useDrawing(entry);
  const crosshair = useCrosshair(points.at(-1) ?? [entry].find(hasPlace));
  const {mood, distanceM} = entry;
  const lines = useMemo(
    () => (segments.length ? [{segments, mood}] : []),
    [segments, mood],
  );

  return (
    <StackScreen
      paper
      title="Draw your walk"
      actions={<Button label="Done" className="mr-2" onPress={goBack} />}
    >
      <CrosshairMap
        label="Map for drawing the walk"
        crosshair={crosshair}
        lines={lines}
        dots={points.slice(-MAX_DOTS)}
        onPress={add}
      >
        <Readout
          value={formats.distance(distanceM ?? 0)}
          hint={`Tap ${points.length ? 'the next corner' : 'where you set out'}, or add the point under the crosshair.`}
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            look="plain"
            icon="undo"
            label="Undo"
            className="grow"
            disabled={!points.length}
            onPress={undo}
          />
          <Button
            look="plain"
            icon="crosshairs"
            label="Add point"
            className="grow"
            onPress={() => add(crosshair.centre)}
          />
        </View>
      </CrosshairMap>
    </StackScreen>
  );
}
