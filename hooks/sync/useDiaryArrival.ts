import {usePresenceStore} from '@/store/presenceStore';
import {useSyncStore} from '@/store/syncStore';

/** Why this device does not hold the whole diary yet. Null once it does. */
export function useDiaryArrival() {
  const online = usePresenceStore(state => state.online);
  const arrived = useSyncStore(state => state.firstPull === 'done');
  const failure = useSyncStore(state => (arrived ? null : state.failure));
  if (arrived) return null;
  if (!failure)
    return {
      icon: 'cloud-download-outline',
      title: 'Your diary is on its way',
      hint: 'Entries show as they arrive from your backup.',
      failed: false,
    } as const;
  return {
    icon: online ? 'cloud-alert-outline' : 'cloud-off-outline',
    title: 'Your diary has not arrived yet',
    hint: online ? failure : 'It is fetched as soon as you are connected.',
    failed: true,
  } as const;
}
