import Button from '@/components/common/Button';
import FloatingBar from '@/components/common/FloatingBar';
import RecordButton from '@/components/walks/RecordButton';
import type {Point} from '@/domain/records/schemas';
import {useBusy} from '@/hooks/common/useBusy';
import {hereOrMapCentre} from '@/store/mapStore';

import LocateButton from './LocateButton';

export default function MapControls({onWrite}: {onWrite(at: Point): void}) {
  const [locating, write] = useBusy(async () =>
    onWrite(await hereOrMapCentre()),
  );
  return (
    <>
      <FloatingBar>
        <RecordButton />
        <LocateButton />
      </FloatingBar>
      <FloatingBar>
        <Button
          label="Write here"
          icon="pencil-outline"
          busy={locating}
          onPress={write}
          className="min-h-12"
        />
      </FloatingBar>
    </>
  );
}
