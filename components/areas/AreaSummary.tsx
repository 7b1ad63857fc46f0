import {View} from 'react-native';

import BottomBar from '@/components/common/BottomBar';
import Button from '@/components/common/Button';
import StatusText from '@/components/common/StatusText';
import {WIDEST_AREA_KM} from '@/domain/areas/area';
import type {AreaChoice} from '@/hooks/areas/useAreaChoice';

import AreasWifiRow from './AreasWifiRow';
import {describeWidth} from './describeArea';

function describeChoice({obstacle, name, sideKm}: AreaChoice) {
  if (obstacle === 'tooWide')
    return [
      'Too large to save',
      `An area can be ${describeWidth(WIDEST_AREA_KM)}. Zoom in, or search for a place.`,
    ];
  if (obstacle === 'noRoom')
    return ['No room for this area', 'Zoom in, or remove an area in Settings.'];
  return [
    name,
    `${describeWidth(sideKm)}. Its map and place names will work with no signal.`,
  ];
}

/** What is in the frame, and the way to save it. */
export default function AreaSummary({choice}: {choice: AreaChoice}) {
  const [title, detail] = describeChoice(choice);
  return (
    <BottomBar className="gap-1 p-4">
      <View>
        <StatusText numberOfLines={1} className="text-body font-bold text-ink">
          {title}
        </StatusText>
        <StatusText className="min-h-10 text-label text-soft">
          {detail}
        </StatusText>
      </View>
      <AreasWifiRow />
      {choice.obstacle === 'tooWide' ? (
        <Button
          look="plain"
          icon="magnify-plus-outline"
          label="Zoom in to fit"
          onPress={choice.zoomToFit}
        />
      ) : (
        <Button
          icon="tray-arrow-down"
          label="Save area"
          busy={choice.isBusy}
          disabled={choice.obstacle !== null}
          onPress={choice.save}
        />
      )}
    </BottomBar>
  );
}
