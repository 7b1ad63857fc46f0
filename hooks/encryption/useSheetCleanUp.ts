import {useEffect} from 'react';

import {useAccount} from '@/hooks/account/useAccount';
import {removeWordsSheet} from '@/services/encryption/shareWordsSheet';

/** A sheet of the words leaves the disk with its screen, or else at the next launch. */
export function useSheetCleanUp() {
  const account = useAccount();
  useEffect(
    () => () => void removeWordsSheet(account).catch(() => {}),
    [account],
  );
}
