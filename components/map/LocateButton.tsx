import IconButton from '@/components/common/IconButton';
import {useBusy} from '@/hooks/common/useBusy';
import {showMyLocation} from '@/store/mapStore';

export default function LocateButton() {
  const [busy, locate] = useBusy(showMyLocation);
  return (
    <IconButton
      icon={busy ? 'crosshairs' : 'crosshairs-gps'}
      tone={busy ? 'accent' : 'ink'}
      label="My location"
      onPress={locate}
    />
  );
}
