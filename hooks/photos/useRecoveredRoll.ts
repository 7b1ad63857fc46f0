import {router} from 'expo-router';
import {useEffect} from 'react';

import {useAccount} from '@/hooks/account/useAccount';
import {resumeRoll} from '@/services/photos/resumeRoll';

/** Reopens From photos if it was open when the app was killed, or its screens were rebuilt. */
export function useRecoveredRoll() {
  const account = useAccount();
  useEffect(() => {
    const {photos} = account.transfers;
    async function recover() {
      const stored = await photos.readStored();
      if (stored) await resumeRoll(account, stored);
      const isOpen = photos.state.getState().stage.step !== 'start';
      if (isOpen && account.lifetime.isAlive()) router.navigate('/photos');
    }
    recover().catch(account.report('Your choice of photos could not be read.'));
  }, [account]);
}
