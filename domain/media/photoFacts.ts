import {createReader} from 'exifreader/core';
import {heic, jpeg, png, webp} from 'exifreader/formats';
import {gps} from 'exifreader/groups';
import {DateTimeOriginal, OffsetTimeOriginal} from 'exifreader/tags/exif';
import * as v from 'valibot';

import {LIMITS} from '../limits';
import {PointSchema, type Point} from '../records/schemas';

/** When and where a photo says that it was taken. */
export type PhotoFacts = {wall?: number; offsetMin?: number; point?: Point};

/** A JPEG's notes lead the file, but a HEIF's may end it. */
export const FACTS_WITHIN_BYTES = LIMITS.photoBytes;

function parseWall(text = '') {
  const iso = text.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const wall = Date.parse(`${iso}Z`);
  // An unset clock writes zeros, and Date would roll 30 February over.
  return wall >= LIMITS.earliest &&
    new Date(wall).toISOString().slice(0, 19) === iso
    ? wall
    : undefined;
}

function parseOffset(text = '') {
  const [, sign, hours, minutes] = /^([+-])(\d\d):(\d\d)$/.exec(text) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  return size <= LIMITS.tzOffsetMin ? (sign === '-' ? -size : size) : undefined;
}

/** A photo with no notes, or damaged ones, has no facts. */
export async function readPhotoFacts(head: Uint8Array): Promise<PhotoFacts> {
  const tags = await createReader({
    formats: [jpeg, heic, png, webp],
    groups: [gps],
    tags: [DateTimeOriginal, OffsetTimeOriginal],
  })
    .load(head)
    .catch(() => undefined);
  const point = {lat: tags?.gps?.Latitude, lng: tags?.gps?.Longitude};
  return {
    wall: parseWall(tags?.exif?.DateTimeOriginal?.description),
    offsetMin: parseOffset(tags?.exif?.OffsetTimeOriginal?.description),
    // A camera without a fix writes 0, 0.
    point:
      v.is(PointSchema, point) && (point.lat || point.lng) ? point : undefined,
  };
}
