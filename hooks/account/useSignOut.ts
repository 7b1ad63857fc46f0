import {dequal} from 'dequal';
import {useCallback, useEffect, useState} from 'react';

import {useBusy} from '@/hooks/common/useBusy';
import {backUpEverything} from '@/services/account/backup';
import {listOnlyHere, type OnlyHere} from '@/services/account/onlyHere';
import {withTimeout} from '@/services/backend/timeout';
import {confirmLoss} from '@/store/dialogStore';
import {reportFailure} from '@/store/noticeStore';
import {currentSession} from '@/store/sessionStore';
import {useSyncStore} from '@/store/syncStore';
import {useUploadStore} from '@/store/uploadStore';

import {useAccount} from './useAccount';

/** After this the diarist may choose, while the backup carries on. */
const TIMEOUT_MS = 10_000;

function describeCost({unsent, unconfirmed}: OnlyHere) {
  if (unsent.length) return `Lost for good: ${unsent.join(', ')}.`;
  return unconfirmed
    ? 'Anything that your backup no longer holds is lost for good.'
    : 'What you deleted comes back when you sign in.';
}

const confirmSignOut = (onlyHere: OnlyHere) =>
  confirmLoss({
    title: 'Sign out without a full backup?',
    message: describeCost(onlyHere),
    proceed: onlyHere.unsent.length ? 'Sign out and lose them' : 'Sign out now',
    stay: 'Not now',
  });

export function useSignOut() {
  const account = useAccount();
  const [tried, setTried] = useState(false);
  const [onlyHere, setOnlyHere] = useState<OnlyHere | null>();
  const sync = useSyncStore(state => state);
  const uploads = useUploadStore(state => state.waiting + state.failed);

  const backUp = useCallback(() => {
    const done = () => setTried(true);
    setTried(false);
    setOnlyHere(undefined);
    withTimeout(backUpEverything(account), TIMEOUT_MS).then(done, done);
  }, [account]);
  useEffect(backUp, [backUp]);

  // The list shortens as the backup carries on.
  useEffect(() => {
    if (!tried) return;
    listOnlyHere(account).then(
      setOnlyHere,
      reportFailure('Your backup could not be checked.'),
    );
  }, [account, tried, sync, uploads]);

  async function signOutIfAgreed() {
    if (onlyHere && !(await confirmSignOut(onlyHere))) return;
    // The diarist agreed to lose what was shown, and nothing besides.
    const latest = await listOnlyHere(account);
    if (latest && !dequal(latest, onlyHere)) setOnlyHere(latest);
    else await currentSession().signOut(account.uid);
  }
  const [leaving, leave] = useBusy(() =>
    signOutIfAgreed().catch(reportFailure('You are still signed in.')),
  );

  return {
    /** Undefined until a backup has been tried, and null if all is backed up. */
    onlyHere,
    backUp,
    leaving,
    leave,
  };
}
