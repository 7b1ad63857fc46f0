import {dequal} from 'dequal';
import {useCallback, useEffect, useState} from 'react';

import {withTimeout} from '@/services/backend/timeout';
import {listOnlyHere} from '@/store/account/onlyHere';
import {currentDiary} from '@/store/diaryStore';
import {flushMedia} from '@/store/media/mediaSession';
import {useUploadStore} from '@/store/media/uploadStore';
import {reportFailure} from '@/store/noticeStore';
import {signOut} from '@/store/session';
import {currentUid} from '@/store/sessionStore';
import {retrySync, syncNow} from '@/store/sync';
import {useSyncStore} from '@/store/syncStore';

/** After this the diarist may choose, while the backup carries on. */
const PATIENCE_MS = 10_000;

async function backUpEverything() {
  await currentDiary();
  await retrySync();
  await flushMedia();
  // Each finished upload has changed its record.
  await syncNow();
}

export function useSignOut() {
  const [tried, setTried] = useState(false);
  const [onlyHere, setOnlyHere] = useState<string[]>();
  const [leaving, setLeaving] = useState(false);
  const sync = useSyncStore();
  const uploads = useUploadStore(state => state.waiting + state.failed);

  const backUp = useCallback(() => {
    const done = () => setTried(true);
    setTried(false);
    setOnlyHere(undefined);
    withTimeout(backUpEverything(), PATIENCE_MS).then(done, done);
  }, []);
  useEffect(backUp, [backUp]);

  // The list shortens as the backup carries on.
  useEffect(() => {
    if (!tried) return;
    listOnlyHere().then(
      setOnlyHere,
      reportFailure('Your backup could not be checked.'),
    );
  }, [tried, sync, uploads]);

  async function leave() {
    const uid = currentUid();
    setLeaving(true);
    // The diarist agreed to lose what was shown, and nothing besides.
    const latest = await listOnlyHere();
    if (latest.length && !dequal(latest, onlyHere)) setOnlyHere(latest);
    else await signOut(uid);
  }

  return {
    /** Undefined until a backup has been tried. */
    onlyHere,
    backUp,
    leaving,
    leave: () =>
      leave()
        .catch(reportFailure('You are still signed in.'))
        .finally(() => setLeaving(false)),
  };
}
