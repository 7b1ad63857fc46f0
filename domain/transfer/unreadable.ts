import {TRANSFER_LIMITS} from './limits';
import {MB} from '../limits';

/** A fault of the file, and not of the device. Its message is for the diarist. */
export class Unreadable extends Error {}

/** Refuses the whole file, where another fault may cost only a part of it. */
export class OverLimit extends Unreadable {}

const size = (bytes: number) =>
  bytes < 1024 * MB ? `${bytes / MB} MB` : `${bytes / 1024 / MB} GB`;
const number = (count: number) => count.toLocaleString('en');

const EXCESSES = {
  fileBytes: limit => `is larger than ${size(limit)}`,
  zipMembers: limit => `holds more than ${number(limit)} files`,
  expansion: limit => `unpacks to more than ${limit} times its size`,
  textBytes: limit => `holds more than ${size(limit)} of text`,
  pieceBytes: limit => `holds more than ${size(limit)} in one piece`,
  nesting: limit => `is nested more than ${limit} levels deep`,
  entries: limit => `holds more than ${number(limit)} entries`,
  characters: limit => `holds more than ${number(limit)} characters of writing`,
  visits: limit => `holds more than ${number(limit)} visits`,
  trackPoints: limit => `holds a track of more than ${number(limit)} points`,
} satisfies {
  [Name in keyof typeof TRANSFER_LIMITS]?: (limit: number) => string;
};

export function checkLimit(name: keyof typeof EXCESSES, amount: number) {
  const limit = TRANSFER_LIMITS[name];
  if (amount > limit)
    throw new OverLimit(
      `The file ${EXCESSES[name](limit)}, which is the limit for an import.`,
    );
}
