import {useEffect, useState} from 'react';

import type {Square} from '@/domain/areas/area';
import {formatPoint} from '@/domain/geo';
import type {Region} from '@/domain/map/camera';
import {kmBetween} from '@/domain/places/ranking';
import {useAccount} from '@/hooks/account/useAccount';
import {usePlaceSearchStore} from '@/store/placeSearchStore';

/** The place just found if it is in the middle, or else the city or the wilds there. */
export function useAreaName(square: Square & Region, isWanted: boolean) {
  const {naming} = useAccount();
  const chosen = usePlaceSearchStore(state => state.chosen);
  const [lookedUp, setLookedUp] = useState<{at: string; name: string}>();
  const {lat, lng, zoom, sideKm} = square;
  const at = formatPoint(square);

  useEffect(() => {
    if (!isWanted) return;
    let current = true;
    void naming
      .findCities({lat, lng}, zoom)
      .then(async ({meant}) => meant ?? (await naming.lookUp([{lat, lng}]))[0])
      .catch(() => null)
      .then(place => current && setLookedUp({at, name: place?.name ?? at}));
    return () => void (current = false);
  }, [naming, isWanted, lat, lng, zoom, at]);

  const isChosen =
    chosen &&
    !['point', 'diary'].includes(chosen.kind) &&
    kmBetween(chosen, square) <= sideKm / 4;
  return isChosen
    ? {name: chosen.city ?? chosen.name, isSettled: true}
    : {name: lookedUp?.name ?? at, isSettled: lookedUp?.at === at};
}
