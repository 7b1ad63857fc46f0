import {View} from 'react-native';

import FloatingBar from '@/components/common/FloatingBar';
import EntriesMap from '@/components/map/EntriesMap';
import LocateButton from '@/components/map/LocateButton';
import MapChips from '@/components/map/MapChips';
import MapControls from '@/components/map/MapControls';
import MapNotices from '@/components/map/MapNotices';
import {ALL_TIME} from '@/domain/atlas/period';
import {useDraftPin} from '@/hooks/map/useDraftPin';
import {useMapCamera} from '@/hooks/map/useMapCamera';
import {useMapPeriod} from '@/hooks/map/useMapPeriod';
import {useLiveRoute} from '@/hooks/walks/useLiveRoute';
import {rememberRegion} from '@/store/mapStore';
import {usePhotosStore} from '@/store/photosStore';
import {writeAt} from '@/store/writingStore';

export default function MapRoute() {
  const {target, showsPosition} = useMapCamera();
  const pin = useDraftPin();
  const addsPhotos = usePhotosStore(({stage}) => stage.step === 'adding');
  const {period, setPeriod, entries} = useMapPeriod(pin?.id || addsPhotos);
  const track = useLiveRoute();

  return (
    <View className="flex-1 bg-field">
      {target && (
        <EntriesMap
          entries={entries}
          framing={target}
          remembersPins={period === ALL_TIME}
          raised={pin}
          track={track}
          showsPosition={showsPosition}
          controls={<MapControls />}
          previewControls={
            <FloatingBar>
              <LocateButton />
            </FloatingBar>
          }
          onLongPress={writeAt}
          onRegionChange={rememberRegion}
        />
      )}
      <MapNotices chips={<MapChips period={period} onChange={setPeriod} />} />
    </View>
  );
}
