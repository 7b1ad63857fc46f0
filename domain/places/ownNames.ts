import {applyAutomatic, type Draft} from '../draft';
import {hasPlace} from '../entry';
import {entriesNear} from '../nearby';
import {hasOwnName, setOwnName} from './naming';
import type {Entry} from '../records/schemas';
import type {Timeline} from '../timeline';

/** Nearer than the next house but one. */
const SAME_ADDRESS_M = 50;

type Named = Pick<Entry, 'id' | 'placeName' | 'autoNamed'>;

/** What the diarist last called this spot. `near` holds its entries, newest first. */
export function nameToOffer(entry: Named, near: Timeline) {
  if (hasOwnName(entry)) return null;
  const last = near.find(other => other.id !== entry.id && hasOwnName(other));
  return last && last.placeName !== entry.placeName ? last.placeName : null;
}

/** The name that the diarist has most lately given this very address twice. */
export function findUsualName(
  spot: Pick<Entry, 'lat' | 'lng' | 'kind'>,
  near: Timeline,
) {
  if (!hasPlace(spot) || spot.kind === 'city') return null;
  const given = new Set<Entry['placeName']>();
  for (const entry of entriesNear(near, spot, SAME_ADDRESS_M)) {
    if (!hasOwnName(entry)) continue;
    if (given.has(entry.placeName)) return entry.placeName;
    given.add(entry.placeName);
  }
  return null;
}

/** The usual name comes and goes with the pin, unless the diarist has typed another. */
export function applyUsualName(
  draft: Draft,
  usualName: string | null,
): Partial<Draft> {
  const {entry} = draft;
  const isApplied = hasOwnName(entry) && entry.placeName === draft.usualName;
  if (!isApplied && (hasOwnName(entry) || !usualName)) return {usualName};
  const fields = usualName
    ? setOwnName(usualName)
    : {placeName: null, lookedUp: false};
  return {...applyAutomatic(draft, fields), usualName};
}
