import * as v from 'valibot';

import {formatPoint} from '../geo';
import {SPOT_RADIUS_M, type FoundPlace} from './place';
import {PointSchema, type Point} from '../records/schemas';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const SIZE = String.raw`([+-]?${NUMBER})(?: ?°(?: ?(${NUMBER})')?(?: ?(${NUMBER})")?)?`;
const AND = '(?: ?[,;/] ?| )';
const PAIR = new RegExp(`^${SIZE}(?: ?([NS]))?${AND}${SIZE}(?: ?([EW]))?$`);
const LETTERS_FIRST = new RegExp(`^([NS]) ?(.+?)${AND}([EW]) ?(.+)$`);
const DECIMAL_COMMAS = /^([^,]+\d),(\d[^,]*[,;]? [^,]*\d),(\d[^,]*)$/;
/** A geo: address, or a link from Google's or Apple's maps. */
const LINK = new RegExp(
  `(?:^GEO:|/@|[?&](?:Q|LL|COORDINATE)=)(-?${NUMBER},-?${NUMBER})`,
);

const tidy = (text: string) =>
  text
    .toUpperCase()
    .replace(/[\s()[\]]+/g, ' ')
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/%2C/g, ',')
    .replace(DECIMAL_COMMAS, '$1.$2.$3')
    .replace(LETTERS_FIRST, '$2$1 $4$3');

function angle([degrees, minutes = '0', seconds = '0', side]: string[]) {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return Infinity;
  const size =
    Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || side === 'S' || side === 'W' ? -size : size;
}

/** Reads pasted coordinates, latitude first. Null if the text is something else. */
export function parseCoordinates(text: string): Point | 'out-of-range' | null {
  const tidied = tidy(text);
  const parts = PAIR.exec(LINK.exec(tidied)?.[1] ?? tidied);
  if (!parts) return null;
  const point = {lat: angle(parts.slice(1, 5)), lng: angle(parts.slice(5))};
  return v.is(PointSchema, point) ? point : 'out-of-range';
}

export const OUT_OF_RANGE_MESSAGE =
  'Latitude runs from −90 to 90, and longitude from −180 to 180.';

export const foundPoint = (point: Point): FoundPlace => ({
  ...point,
  kind: 'point',
  name: formatPoint(point),
  detail: 'Coordinates',
  city: null,
  countryCode: null,
  radiusM: SPOT_RADIUS_M,
  exact: true,
});
