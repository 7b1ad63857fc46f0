import {useEncryptionStatus} from '@/store/encryptionStore';
import {usePresenceStore} from '@/store/presenceStore';
import {useSyncStore} from '@/store/syncStore';

/** Why this device does not hold the whole diary yet. Null once it does. */
export function useDiaryArrival() {
  const online = usePresenceStore(state => state.online);
  const firstPull = useSyncStore(state => state.firstPull);
  const arrived = firstPull === 'done';
  // That failure outlasts the typing of the words, until the server has answered.
  const failure = useSyncStore(({halt, failure}) =>
    arrived || halt === 'needs-words' ? null : failure,
  );
  const isLocked = useEncryptionStatus() === 'locked';
  if (arrived) return null;
  if (isLocked)
    return {
      icon: 'key-outline',
      title: 'Your diary is encrypted',
      hint: 'It arrives once you have typed your twelve words.',
      cause: 'locked',
    } as const;
  // A new diarist sees this too, and has no diary to wait for.
  if (!failure && firstPull === 'waiting')
    return {
      icon: 'cloud-download-outline',
      title: 'Checking for a backup',
      hint: 'If you have written before, your entries come next.',
      cause: 'fetching',
    } as const;
  if (!failure)
    return {
      icon: 'cloud-download-outline',
      title: 'Your diary is on its way',
      hint: 'Entries show as they arrive from your backup.',
      cause: 'fetching',
    } as const;
  return {
    icon: online ? 'cloud-alert-outline' : 'cloud-off-outline',
    title: 'Your diary has not arrived yet',
    hint: online ? failure : 'It is fetched as soon as you are connected.',
    cause: 'failed',
  } as const;
}
