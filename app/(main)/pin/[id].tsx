import {Redirect} from 'expo-router';

import PinPlacer from '@/components/editor/PinPlacer';
import {hasPlace} from '@/domain/entry';
import {formatPoint} from '@/domain/geo';
import {useDraftEntry} from '@/hooks/editor/useDraftEntry';
import {haptics} from '@/services/haptics';
import {goBack} from '@/services/navigation';
import {moveDraftPin} from '@/store/writingStore';

export default function PinRoute() {
  const entry = useDraftEntry();
  if (!entry) return <Redirect href="/" />;
  return (
    <PinPlacer
      entry={entry}
      title={hasPlace(entry) ? 'Move the pin' : 'Add a pin'}
      onPlace={at => {
        if (!hasPlace(entry) || formatPoint(entry) !== formatPoint(at))
          moveDraftPin(entry.id, at);
        haptics.drop();
        goBack();
      }}
    />
  );
}
