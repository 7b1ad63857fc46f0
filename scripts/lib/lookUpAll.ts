import {cellKey, cornerOf} from '@/domain/places/cell';
import {openLookup, type Lookup} from '@/domain/places/lookup';
import type {Point} from '@/domain/records/schemas';
import {ensurePlaceIndex} from '@/functions/placeIndex/ensure';
import {openGazetteer} from '@/functions/src/places/gazetteer';

const opening = ensurePlaceIndex().then(openGazetteer);
const cells = new Map<string, Lookup>();

/** As a phone names many points: each cell is cut once. */
export async function lookUpAll(points: readonly Point[]) {
  const gazetteer = await opening;
  return points.map(point => {
    const corner = cornerOf(point);
    const key = cellKey(corner);
    if (!cells.has(key)) cells.set(key, openLookup(gazetteer.cutCell(corner)));
    return cells.get(key)!.lookUp(point);
  });
}
