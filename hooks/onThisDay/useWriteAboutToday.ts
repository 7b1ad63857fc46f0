import {useBusy} from '@/hooks/common/useBusy';
import {showEditor} from '@/services/navigation';
import {draftNewEntry} from '@/store/draftStore';
import {hereOrMapCentre} from '@/store/mapStore';

/** A button that starts an entry where the phone is, or else where the map is. */
export function useWriteAboutToday() {
  const [busy, onPress] = useBusy(async () =>
    showEditor(draftNewEntry(await hereOrMapCentre())),
  );
  return {label: 'Write about today', busy, onPress};
}
