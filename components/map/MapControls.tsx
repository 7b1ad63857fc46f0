import Button from '@/components/common/Button';
import FloatingBar from '@/components/common/FloatingBar';
import IconButton from '@/components/common/IconButton';
import RecordButton from '@/components/walks/RecordButton';
import {useBusy} from '@/hooks/common/useBusy';
import {startFromPhotos} from '@/store/photosStore';
import {startEntry} from '@/store/writingStore';

import LocateButton from './LocateButton';

export default function MapControls() {
  const [, write] = useBusy(() => startEntry());
  return (
    <>
      <FloatingBar>
        <IconButton
          icon="image-multiple-outline"
          label="From photos"
          onPress={startFromPhotos}
        />
        <RecordButton />
        <LocateButton />
      </FloatingBar>
      <FloatingBar>
        <Button
          label="Write here"
          icon="pencil-outline"
          onPress={write}
          className="min-h-12"
        />
      </FloatingBar>
    </>
  );
}
