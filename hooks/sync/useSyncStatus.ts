import {useIsFocused} from 'expo-router';

import {useToday} from '@/hooks/common/useToday';
import {usePresenceStore} from '@/store/presenceStore';
import {selectPendingCount, useSyncStore} from '@/store/syncStore';
import {useUploadStore} from '@/store/uploadStore';

import {useBackedUp} from './useBackedUp';

/** The state of the backup as a whole: words and media. */
export function useSyncStatus() {
  const online = usePresenceStore(state => state.online);
  const mediaWaiting = useUploadStore(state => state.waiting > 0);
  const mediaFailed = useUploadStore(state => state.failed > 0);
  const pending = useSyncStore(selectPendingCount);
  const lastSyncedAt = useSyncStore(state => state.lastSyncedAt);
  const own = useSyncStore(({halt, failure, firstPull, stuck}) => {
    if (halt) return 'halted';
    if (failure) return online ? 'failing' : 'offline';
    if (firstPull !== 'done') return 'fetching';
    if (stuck || mediaFailed) return 'stuck';
    return pending || mediaWaiting ? 'sending' : 'synced';
  });
  const counts = useBackedUp(useIsFocused() && own === 'synced');
  const status = counts?.filesElsewhere ? 'partial' : own;
  return {status, pending, lastSyncedAt, today: useToday()} as const;
}
