import {useEffect, useState} from 'react';

import {answeredDraft} from '@/domain/places/naming';
import type {Entry} from '@/domain/records';
import {lookUpPlaces} from '@/services/places/places';
import {reviseDraft} from '@/store/draftStore';
import {onWake} from '@/store/presenceStore';

const PATIENCE_MS = 4000;

type Spot = Pick<Entry, 'id' | 'lat' | 'lng' | 'lookedUp'>;

/** Looks up a draft's point, and each that it moves to. True while it waits. */
export function useDraftPlace({id, lat, lng, lookedUp}: Spot) {
  const [gaveUp, setGaveUp] = useState(false);

  useEffect(() => {
    if (lookedUp || lat === null || lng === null) return;
    const point = {lat, lng};
    let current = true;
    const ask = () =>
      lookUpPlaces([point], PATIENCE_MS).then(
        ([place]) =>
          reviseDraft(id, draft => answeredDraft(draft, point, place)),
        // The entry saves without a name, and usePlaceNaming gives it one later.
        () => current && setGaveUp(true),
      );
    void ask();
    const stopListening = onWake(ask);
    return () => {
      current = false;
      stopListening();
      setGaveUp(false);
    };
  }, [id, lat, lng, lookedUp]);

  return !lookedUp && lat !== null && !gaveUp;
}
