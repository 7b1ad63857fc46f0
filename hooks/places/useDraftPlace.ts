import {useEffect, useState} from 'react';

import type {Entry} from '@/domain/records/schemas';
import {useAccount} from '@/hooks/account/useAccount';

type Spot = Pick<Entry, 'id' | 'lat' | 'lng' | 'lookedUp'>;

/** Looks up a draft's point, and each that it moves to. True while it waits. */
export function useDraftPlace({id, lat, lng, lookedUp}: Spot) {
  const {naming, presence} = useAccount();
  const [gaveUp, setGaveUp] = useState(false);

  useEffect(() => {
    if (lookedUp || lat === null || lng === null) return;
    const point = {lat, lng};
    let current = true;
    const ask = () =>
      naming.nameDraft(id, point).catch(() => current && setGaveUp(true));
    void ask();
    const stopListening = presence.onWake(ask);
    return () => {
      current = false;
      stopListening();
      setGaveUp(false);
    };
  }, [naming, presence, id, lat, lng, lookedUp]);

  return !lookedUp && lat !== null && !gaveUp;
}
