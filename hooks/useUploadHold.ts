import {useUploadStore} from '@/store/media/uploadStore';
import {usePresenceStore} from '@/store/presenceStore';

/** What holds up every upload, if anything does. */
export function useUploadHold() {
  const {online, cellular} = usePresenceStore();
  const wifiOnly = useUploadStore(state => state.wifiOnly);
  const restCause = useUploadStore(state => state.restCause);
  if (!online) return 'Waiting for a connection.';
  return wifiOnly && cellular ? 'Waiting for Wi-Fi.' : restCause;
}
