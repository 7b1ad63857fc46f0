import {useShallow} from 'zustand/react/shallow';

import {useAccount} from '@/hooks/account/useAccount';
import {countBackedUp} from '@/services/account/countBackedUp';
import {useSyncStore} from '@/store/syncStore';
import {useUploadStore} from '@/store/uploadStore';

/** It goes over every photo. Null while this device cannot tell what the backup holds. */
export function useBackedUp(wanted = true) {
  const account = useAccount();
  // The counts can change only when one of these does.
  const [isKnown] = useSyncStore(
    useShallow(({firstPull, halt, running, unsynced}) => [
      firstPull === 'done' && !halt,
      running,
      unsynced,
    ]),
  );
  useUploadStore(({waiting, failed}) => waiting + failed);
  return wanted && isKnown ? countBackedUp(account) : null;
}
