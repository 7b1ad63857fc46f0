import {TRANSFER_LIMITS} from './limits';
import {sumBy} from '../lists';
import type {Entry} from '../records/schemas';

/** Room for an archive's texts, of which each year has one. */
const TEXT_FILES = 1000;

export const charactersOf = ({body, route}: Entry) =>
  body.length + (route?.length ?? 0);

/** An archive that could not be imported again would be no backup. */
export function checkImportable(entries: readonly Entry[], mediaFiles: number) {
  const characters = sumBy(entries, charactersOf);
  if (
    entries.length > TRANSFER_LIMITS.entries ||
    characters > TRANSFER_LIMITS.characters ||
    mediaFiles + TEXT_FILES > TRANSFER_LIMITS.zipMembers
  )
    throw new Error(
      'This is more than one archive can hold and bring back. Export a year at a time.',
    );
}
