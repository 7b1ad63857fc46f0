import {useDeferredValue, useMemo} from 'react';

import {foundPoint, parseCoordinates} from '@/domain/places/coordinates';
import {mergeResults} from '@/domain/places/found';
import {findOwnPlaces, type OwnPlace} from '@/domain/places/ownPlaces';
import {SPOT_RADIUS_M, type FoundPlace} from '@/domain/places/place';
import {isSameName} from '@/domain/places/words';
import {formats} from '@/services/formats';

import {useOwnPlaces} from './useOwnPlaces';
import {useWorldSearch} from './useWorldSearch';

const OWN_BESIDE_WORLD = 3;
const OWN_ALONE = 8;

function foundInDiary(
  {name, count, entry}: OwnPlace,
  query: string,
): FoundPlace {
  const {lat, lng, city, countryCode} = entry;
  const where = city && !name.includes(city) ? ` in ${city}` : '';
  const detail = `${formats.entries(count)}${where}`;
  const radiusM = SPOT_RADIUS_M;
  const exact = isSameName(name, query);
  return {
    kind: 'diary',
    name,
    detail,
    lat,
    lng,
    city,
    countryCode,
    radiusM,
    exact,
  };
}

/** Coordinates, the diary's own places and the world's, best first. */
export function usePlaceSearch(text: string, open: boolean) {
  const query = open ? text.trim() : '';
  const point = parseCoordinates(query);
  const outOfRange = point === 'out-of-range';
  const world = useWorldSearch(point ? '' : query);

  const ownPlaces = useOwnPlaces(open);
  const settledQuery = useDeferredValue(query);
  const own = useMemo(
    () => findOwnPlaces(ownPlaces, settledQuery),
    [ownPlaces, settledQuery],
  );
  const alone = !world.places.length && world.status !== 'searching';

  return {
    ...world,
    query,
    outOfRange,
    /** A slow server is not waited for when the device has the very name. */
    knowsBest:
      world.status !== 'searching' ||
      (!world.isStale && Boolean(world.places.at(0)?.exact)),
    places: [
      ...(point && !outOfRange ? [foundPoint(point)] : []),
      ...mergeResults(
        own
          .slice(0, alone ? OWN_ALONE : OWN_BESIDE_WORLD)
          .map(place => foundInDiary(place, query)),
        world.places,
      ),
    ],
  };
}

export type PlaceSearchState = ReturnType<typeof usePlaceSearch>;
