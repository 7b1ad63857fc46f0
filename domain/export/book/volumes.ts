import type {Page} from './planBook';
import {lastDayAmong} from '../../entry';
import {sumBy} from '../../lists';
import {TRANSFER_LIMITS} from '../../transfer/limits';

/** Some pages, printed as a PDF of their own. */
export type Part = {pages: Page[]; bytes: number; file: string};

export type Volume = ReturnType<typeof divideIntoVolumes>[number];

function fill(parts: readonly Part[], maxBytes: number) {
  const volumes: Part[][] = [];
  let room = -1;
  for (const part of parts) {
    if (part.bytes > room) {
      volumes.push([]);
      room = maxBytes;
    }
    volumes[volumes.length - 1].push(part);
    room -= part.bytes;
  }
  return volumes;
}

/** As few volumes as a phone can join, and of about one size. */
export function divideIntoVolumes(parts: readonly Part[]) {
  let maxBytes: number = TRANSFER_LIMITS.volumeBytes;
  const {length} = fill(parts, maxBytes);
  const average = sumBy(parts, part => part.bytes) / length;
  while (maxBytes > average && fill(parts, maxBytes * 0.98).length === length)
    maxBytes *= 0.98;

  return fill(parts, maxBytes).map((own, at) => {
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
