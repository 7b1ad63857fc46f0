import zoneAt from '@photostructure/tz-lookup';
import {parseISO} from 'date-fns/parseISO';

import {atOffset, inZone} from './dates';
import {LIMITS} from './limits';
import type {Point} from './records/schemas';
import {Unreadable} from './transfer/unreadable';

// Date.parse is far quicker than parseISO, but lets 30 February through.
const SURELY_VALID =
  /^\d{4}-\d\d-([01]\d|2[0-8])T\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;

/** ISO 8601 as milliseconds, or NaN. Without a zone it is a wall time. */
export function parseTime(text: string) {
  if (SURELY_VALID.test(text)) return {ms: Date.parse(text), zoned: true};
  const iso = text.trim().toUpperCase();
  const zoned = /[T ].*(Z|[+-]\d\d(:?\d\d)?)$/.test(iso.slice(0, 64));
  const ms = /^\d{4}-\d\d-\d\d/.test(iso)
    ? parseISO(zoned ? iso : `${iso}Z`).getTime()
    : NaN;
  return {ms, zoned};
}

const FIXED_OFFSET = /^(?:GMT|UTC)([+-])(\d\d?):?(\d\d)?$/;

function inStatedZone(instant: number, zone: string) {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(zone) ?? [];
  if (sign) return atOffset(instant, Number(sign + (+hours * 60 + +minutes)));
  try {
    return inZone(instant, zone);
  } catch {
    return undefined;
  }
}

/** The device's zone stands in without a point, or if an older phone lacks the place's. */
export function zoneOf(point: Point | undefined, deviceZone: string) {
  if (!point) return deviceZone;
  const zone = zoneAt(point.lat, point.lng);
  return inStatedZone(0, zone) ? zone : deviceZone;
}

/** By the zone that the entry states, or else its place's, or else the device's. */
export function whenOf(
  ms: number,
  stated: string | undefined,
  point: Point | undefined,
  deviceZone: string,
) {
  const instant = Math.round(ms);
  if (!(instant >= LIMITS.earliest && instant <= LIMITS.latest))
    throw new Unreadable('Its date cannot be read.');
  return (
    (stated && inStatedZone(instant, stated)) ||
    inZone(instant, zoneOf(point, deviceZone))
  );
}
