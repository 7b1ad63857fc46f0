import {dequal} from 'dequal';
import {useEffect, useState} from 'react';

import type {PlacedEntry} from '@/domain/entry';
import type {MapWindow} from '@/domain/map/camera';
import {useAccount} from '@/hooks/account/useAccount';
import {useAttachments} from '@/hooks/media/useAttachments';
import {createPhotoPins, type PhotoPin} from '@/services/map/photoPins';
import {makePhotoSquare} from '@/services/map/photoSquare';

/** Pins and routes are drawn first, and a run of changes ends. */
const WAIT_MS = 400;

export function usePhotoPins(
  entries?: readonly PlacedEntry[],
  window?: MapWindow,
) {
  const account = useAccount();
  const attachments = useAttachments();
  const [pins, setPins] = useState<PhotoPin[]>([]);
  const [findPins] = useState(() =>
    createPhotoPins(photo => makePhotoSquare(account, photo)),
  );

  useEffect(() => {
    if (!entries || !window) return;
    let wanted = true;
    const find = async () => {
      const found = await findPins(entries, attachments, window, () => wanted);
      if (wanted) setPins(shown => (dequal(shown, found) ? shown : found));
    };
    const timer = setTimeout(find, WAIT_MS);
    // A picture that could not be fetched may come now.
    const stopWaiting = account.presence.onWake(find);
    return () => {
      wanted = false;
      clearTimeout(timer);
      stopWaiting();
    };
  }, [account, findPins, entries, attachments, window]);

  return pins;
}
