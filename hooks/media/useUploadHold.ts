import {usePresenceStore} from '@/store/presenceStore';
import {useUploadStore} from '@/store/uploadStore';

/** What holds up every upload, if anything does. */
export function useUploadHold() {
  const {online, cellular} = usePresenceStore(state => state);
  const wifiOnly = useUploadStore(state => state.wifiOnly);
  const backoffCause = useUploadStore(state => state.backoffCause);
  if (!online) return 'Waiting for a connection.';
  return wifiOnly && cellular ? 'Waiting for Wi-Fi.' : backoffCause;
}
