import {formatPoint} from '@/domain/geo';
import {foundPoint, parseCoordinates} from '@/domain/places/coordinates';
import type {FoundPlace} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';

import {readSites} from './indexFiles';
import {openLookup} from './lookup';
import {openSearch} from './search';

/** Opens the index that the build left in `folder`. */
export function openGazetteer(folder: string) {
  const siteOf = readSites(folder);
  const lookUp = openLookup(folder, siteOf);
  // The names are the largest files, and a lookup needs none of them.
  let searchNames: ReturnType<typeof openSearch> | undefined;

  function search(query: string, near?: Point | null): FoundPlace[] {
    const point = parseCoordinates(query);
    if (!point)
      return (searchNames ??= openSearch(folder, siteOf))(query, near);
    if (point === 'out-of-range') return [];
    const place = lookUp(point);
    return place
      ? [{...foundPoint(point), ...place, detail: formatPoint(point)}]
      : [];
  }

  return {lookUp, search};
}

export type Gazetteer = ReturnType<typeof openGazetteer>;
