import type {Plan} from './plan';
import {liveRecord, type Row} from '../records/rows';
import type {Entry} from '../records/schemas';
import {isSourceId} from '../sourceId';
import {readEditTimes} from '../sync/times';

/** What a file adds to an entry that is already here: a star, more route or a pin. */
export type Amendment = {
  id: string;
  part: 'starred' | 'kind' | 'place';
  fields: Partial<Entry>;
};

function amendmentsTo(row: Row<'entries'>, here: Entry, inFile: Entry) {
  const {id, starred, route, distanceM, riddenM, rides} = inFile;
  const editedAt = readEditTimes(row);
  const amendments: Amendment[] = [];
  // An entry that was edited before there were stars has one time for all its parts.
  if (starred && !here.starred && editedAt('starred') <= editedAt('createdAt'))
    amendments.push({id, part: 'starred', fields: {starred}});
  if (
    here.route &&
    !editedAt('kind') &&
    (distanceM ?? 0) > (here.distanceM ?? 0)
  )
    amendments.push({
      id,
      part: 'kind',
      fields: {route, distanceM, riddenM, rides},
    });
  return amendments;
}

/** Whether the diarist has left the part alone since the import began. */
export const isUntouched = (
  row: Row<'entries'> | undefined,
  part: string,
  importedAt: number,
) => row !== undefined && readEditTimes(row)(part) <= importedAt;

/** Whatever the diarist has changed by hand is left alone. */
export function findAmendments(
  plan: Plan,
  rowOf: (id: string) => Row<'entries'> | undefined,
) {
  const fromEntries = plan.entries.flatMap(({parts}) =>
    parts.flatMap(({entry}) => {
      const row = rowOf(entry.id);
      const here = liveRecord(row);
      return row && here && isSourceId(here.id)
        ? amendmentsTo(row, here, entry)
        : [];
    }),
  );
  const pins = plan.pins
    .filter(({id}) => liveRecord(rowOf(id))?.lat === null)
    .map(({id, lat, lng}): Amendment => ({
      id,
      part: 'place',
      fields: {lat, lng, lookedUp: false},
    }));
  return [...fromEntries, ...pins];
}
