import {useWindowDimensions, View} from 'react-native';

import Bar from '@/components/common/Bar';
import MapCanvas from '@/components/map/MapCanvas';
import PlaceSearch from '@/components/places/PlaceSearch';
import {useAreaChoice} from '@/hooks/areas/useAreaChoice';

import AreaFrame from './AreaFrame';
import AreaSummary from './AreaSummary';

/** The most of the screen that the frame takes, clear of the search field and the panel. */
const FRAME_SHARE = {width: 0.76, height: 0.33};

/** A map that moves under a frame. */
export default function AreaChooser() {
  const {width, height, fontScale} = useWindowDimensions();
  const side = Math.round(
    Math.min(
      width * FRAME_SHARE.width,
      (height * FRAME_SHARE.height) / Math.max(1, fontScale),
    ),
  );
  const choice = useAreaChoice(side);

  return (
    <>
      <View className="flex-1">
        <MapCanvas
          label="Map for choosing an area"
          framing={choice.framing}
          onRegionChange={choice.follow}
        />
        <AreaFrame side={side} />
        <Bar className="absolute inset-x-4 top-3">
          <PlaceSearch onChoose={choice.showPlace} />
        </Bar>
      </View>
      <AreaSummary choice={choice} />
    </>
  );
}
