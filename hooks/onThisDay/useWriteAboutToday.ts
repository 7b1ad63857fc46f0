import {useBusy} from '@/hooks/common/useBusy';
import {startEntry} from '@/store/writingStore';

/** A button that starts an entry where the phone is, or else where the map is. */
export function useWriteAboutToday() {
  const [busy, onPress] = useBusy(() => startEntry());
  return {label: 'Write about today', busy, onPress};
}
