import IconButton from '@/components/common/IconButton';
import type {Point} from '@/domain/records/schemas';
import {useBusy} from '@/hooks/common/useBusy';
import {showMyLocation} from '@/store/mapStore';

/** Moves the Map tab, unless `onFound` is to move another map. */
export default function LocateButton({onFound}: {onFound?(here: Point): void}) {
  const [busy, locate] = useBusy(() => showMyLocation(onFound));
  return (
    <IconButton
      icon={busy ? 'crosshairs' : 'crosshairs-gps'}
      tone={busy ? 'accent' : 'ink'}
      label="My location"
      onPress={locate}
    />
  );
}
