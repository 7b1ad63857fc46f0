import {useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import FloatingBar from '@/components/common/FloatingBar';
import IconButton from '@/components/common/IconButton';
import RecordButton from '@/components/walks/RecordButton';
import {useBusy} from '@/hooks/common/useBusy';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {startFromPhotos} from '@/store/photosStore';
import {startEntry} from '@/store/writingStore';

import LocateButton from './LocateButton';

/** Both pills, the zoom buttons and the margins. */
const ROOM_FOR_TWO_PILLS = 390;

export default function MapControls() {
  const [, write] = useBusy(() => startEntry());
  const {width, fontScale} = useWindowDimensions();
  const isWide = width >= ROOM_FOR_TWO_PILLS * fontScale;
  const isCramped = useIsCramped();
  const fromPhotos = {
    icon: 'image-multiple-outline',
    label: 'From photos',
    onPress: startFromPhotos,
  } as const;
  return (
    <>
      {/* Large banners need the height. */}
      <FloatingBar className={isCramped ? 'flex-row' : ''}>
        {!isWide && <IconButton {...fromPhotos} />}
        <RecordButton />
        <LocateButton />
      </FloatingBar>
      <View pointerEvents="box-none" className="flex-row gap-2">
        {isWide && (
          <FloatingBar>
            <Button {...fromPhotos} look="bare" className="min-h-12 px-3" />
          </FloatingBar>
        )}
        <FloatingBar>
          <Button
            label="Write here"
            icon="pencil-outline"
            onPress={write}
            className="min-h-12"
          />
        </FloatingBar>
      </View>
    </>
  );
}
