import {useEffect, useState} from 'react';

import {useAccount} from '@/hooks/account/useAccount';
import {reportFailure} from '@/store/noticeStore';
import {usePresenceStore} from '@/store/presenceStore';

/** The words that this device holds: shown to its owner, until the app is left. */
export function useOwnWords() {
  const {lock, keyring} = useAccount();
  const foreground = usePresenceStore(state => state.foreground);
  const [words, setWords] = useState<string>();
  const hide = () => setWords(undefined);

  useEffect(() => {
    if (!foreground) setWords(undefined);
  }, [foreground]);

  async function showToOwner() {
    if (await lock.confirmOwner('Show your twelve words'))
      setWords((await keyring.readKeys())?.words);
  }
  const show = () =>
    showToOwner().catch(reportFailure('Your words cannot be shown.'));

  return {words, show, hide};
}
