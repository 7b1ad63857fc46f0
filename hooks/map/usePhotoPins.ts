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
    const timer = setTimeout(async () => {
      const found = await findPins(entries, attachments, window, () => wanted);
      if (wanted) setPins(shown => (dequal(shown, found) ? shown : found));
    }, WAIT_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [findPins, entries, attachments, window]);

  return pins;
}
