import type {Corner} from '@/domain/places/cell';
import type {NameIndex} from '@/domain/places/nameIndex';
import {searchNames} from '@/domain/places/search';
import {decodeSite} from '@/domain/places/site';
import type {Point} from '@/domain/records/schemas';

import {cutCell} from './cutCell';
import {readIndex} from './indexFiles';

/** Opens the index that the build left in `folder`. */
export function openGazetteer(folder: string) {
  const index = readIndex(folder);
  const world: NameIndex = {
    length: index.keys.length,
    spellingAt: index.keys.at,
    weightAt: position => index.keyWeights[position],
    siteAt: position => decodeSite(index.sites.at(index.keySites[position])),
  };

  return {
    cutCell: (corner: Corner) => cutCell(index, corner),
    search: (query: string, near?: Point | null) =>
      searchNames([world], query, near),
  };
}

export type Gazetteer = ReturnType<typeof openGazetteer>;
