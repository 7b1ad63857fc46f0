import type {Page} from './planBook';
import {lastDayAmong} from '../../entry';
import {sumBy} from '../../lists';
import {TRANSFER_LIMITS} from '../../transfer/limits';

/** Some pages, printed as a PDF of their own. */
export type Part = {pages: Page[]; bytes: number; file: string};

export type Volume = ReturnType<typeof divideIntoVolumes>[number];

function fill(parts: readonly Part[], mostBytes: number) {
  const volumes: Part[][] = [];
  let room = -1;
  for (const part of parts) {
    if (part.bytes > room) {
      volumes.push([]);
      room = mostBytes;
    }
    volumes[volumes.length - 1].push(part);
    room -= part.bytes;
  }
  return volumes;
}

/** As few volumes as a phone can join, and of about one size. */
export function divideIntoVolumes(parts: readonly Part[]) {
  let mostBytes: number = TRANSFER_LIMITS.volumeBytes;
  const {length} = fill(parts, mostBytes);
  const average = sumBy(parts, part => part.bytes) / length;
  while (mostBytes > average && fill(parts, mostBytes * 0.98).length === length)
    mostBytes *= 0.98;

  return fill(parts, mostBytes).map((own, at) => {
    const pages = own.flatMap(part => part.pages);
    const entries = pages.flatMap(({pieces}) => pieces.map(one => one.entry));
    return {
      name: length > 1 ? `Volume ${at + 1} of ${length}` : undefined,
      files: own.map(part => part.file),
      pages,
      first: entries[0].localDate,
      last: lastDayAmong(entries),
    };
  });
}
