import {useState} from 'react';

import {uploadAllMediaAgain} from '@/store/media/mediaSession';
import {reportFailure} from '@/store/noticeStore';
import {backUpAgain} from '@/store/sync';

/** For a diary that the server has removed and this device still holds. */
export function useBackUpAgain() {
  const [busy, setBusy] = useState(false);

  async function start() {
    if (busy) return;
    setBusy(true);
    // Media first: the offer stands until the rows are queued, so a kill in
    // between leaves no file out.
    await uploadAllMediaAgain().catch(
      reportFailure('Some photos or videos were not backed up.'),
    );
    await backUpAgain();
    setBusy(false);
  }

  return {busy, start};
}
