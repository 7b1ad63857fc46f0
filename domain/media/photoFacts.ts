import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import {createReader} from 'exifreader/core';
import {avif, heic, jpeg, png, webp} from 'exifreader/formats';
import {gps, xmp} from 'exifreader/groups';
import {
  DateTimeDigitized,
  DateTimeOriginal,
  OffsetTimeDigitized,
  OffsetTimeOriginal,
} from 'exifreader/tags/exif';

import {pointOf} from '../geo';
import {LIMITS} from '../limits';
import {type Point} from '../records/schemas';

/** When and where a photo says that it was taken. */
export type PhotoFacts = {wall?: number; offsetMin?: number; point?: Point};

/** A JPEG's notes lead the file, but a HEIF's may end it. */
export const FACTS_WITHIN_BYTES = LIMITS.photoBytes;

const FORMATS = [jpeg, heic, avif, png, webp];

/** As EXIF or XMP writes it. Some apps put the offset in, and XMP may leave the time out. */
const DATE =
  /^(\d{4})[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?(?:\.\d+)? ?(.*))?$/;

function parseOffset(text = '') {
  const [, sign, hours, minutes] =
    /^([+-])(\d\d):?(\d\d)$/.exec(text.replace('Z', '+0000')) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  return size <= LIMITS.tzOffsetMin ? (sign === '-' ? -size : size) : undefined;
}

type Tag = {description: string} | undefined;

function parseDate(date: Tag, offset?: Tag) {
  const [, year, month, day, time = '12:00', seconds = ':00', ownOffset] =
    DATE.exec(String(date?.description).trim()) ?? [];
  const iso = `${year}-${month}-${day}T${time}${seconds}`;
  const wall = Date.parse(`${iso}Z`);
  // An unset clock writes zeros, and Date would roll 30 February over.
  if (!(
    wall >= LIMITS.earliest && new Date(wall).toISOString().startsWith(iso)
  ))
    return undefined;
  return {wall, offsetMin: parseOffset(ownOffset || offset?.description)};
}

async function readXmpDate(head: Uint8Array) {
  const tags = await createReader({
    formats: FORMATS,
    groups: [xmp],
    domParser: new DOMParser({onError: onErrorStopParsing}),
  })
    .load(head)
    .catch(() => undefined);
  return (
    parseDate(tags?.xmp?.DateTimeOriginal) ??
    parseDate(tags?.xmp?.DateCreated) ??
    parseDate(tags?.xmp?.CreateDate)
  );
}

/** A photo with no notes, or damaged ones, has no facts. */
export async function readPhotoFacts(head: Uint8Array): Promise<PhotoFacts> {
  const tags = await createReader({
    formats: FORMATS,
    groups: [gps],
    tags: [
      DateTimeOriginal,
      OffsetTimeOriginal,
      DateTimeDigitized,
      OffsetTimeDigitized,
    ],
  })
    .load(head)
    .catch(() => undefined);
  const exif = tags?.exif;
  return {
    ...(parseDate(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) ??
      // ExifTool calls it CreateDate.
      parseDate(exif?.DateTimeDigitized, exif?.OffsetTimeDigitized) ??
      (await readXmpDate(head))),
    point: pointOf(tags?.gps?.Latitude, tags?.gps?.Longitude),
  };
}
