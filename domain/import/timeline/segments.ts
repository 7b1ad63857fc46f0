import * as v from 'valibot';

import {createFixes} from './fixes';
import {MINUTE_MS} from '../../dates';
import {pointOf} from '../../geo';
import type {Point} from '../../records/schemas';
import {checkLimit} from '../../transfer/unreadable';
import {parseTime} from '../../zones';
import {maybe, maybeList, maybeNumber, maybeText} from '../readers/fields';

type Span = {start: number; end: number};

export type Visit = Span & Point & {name?: string};

/** A journey on foot. Only Takeout has its line with it. */
export type Leg = Span & {
  from?: Point;
  to?: Point;
  line: Point[];
  metres?: number;
};

export const createHistory = () => ({
  visits: [] as Visit[],
  legs: [] as Leg[],
  fixes: createFixes(),
  innerVisits: 0,
  journeys: 0,
  unreadable: 0,
});

export type History = ReturnType<typeof createHistory>;

export const SHORTEST_WALK_M = 3000;

const ON_FOOT = /^(walking|running|hiking|on[_ ]foot)/i;
const DEGREES = /(-?[\d.]+)°?, ?(-?[\d.]+)/;
const YEARS = {from: Date.UTC(1990, 0), to: Date.UTC(2068, 0)};

/** Some Takeouts wrote negative numbers without their sign, as 32 bits. */
const fromE7 = (value: unknown) => (Number(value) | 0) / 1e7;

/** "1.5°, 2.5°" on Android, "geo:1.5,2.5" on iOS, and whole numbers in Takeout. */
function readPoint(value: unknown) {
  const place = Object(value);
  const text =
    typeof value === 'string' ? value : (place.latLng ?? place.point);
  if (typeof text === 'string') {
    const [, lat, lng] = DEGREES.exec(text) ?? [];
    return pointOf(Number(lat), Number(lng));
  }
  return pointOf(
    fromE7(place.latitudeE7 ?? place.latE7),
    fromE7(place.longitudeE7 ?? place.lngE7),
  );
}

/** NaN unless it is a time at which a phone could have been somewhere. */
function readInstant(value: unknown) {
  const ms = Number(value) || parseTime(String(value)).ms;
  return ms >= YEARS.from && ms < YEARS.to ? ms : NaN;
}

const point = v.optional(v.pipe(v.unknown(), v.transform(readPoint)));
const instant = v.optional(v.pipe(v.unknown(), v.transform(readInstant)));
const line = v.pipe(
  maybeList(v.unknown()),
  v.transform(items => items.flatMap(item => readPoint(item) ?? [])),
);

const duration = v.pipe(
  v.object({
    startTimestamp: instant,
    endTimestamp: instant,
    startTimestampMs: instant,
    endTimestampMs: instant,
  }),
  v.transform(times => ({
    start: times.startTimestamp ?? times.startTimestampMs ?? NaN,
    end: times.endTimestamp ?? times.endTimestampMs ?? NaN,
  })),
);

const SegmentSchema = v.object({
  startTime: instant,
  endTime: instant,
  visit: maybe(
    v.object({
      hierarchyLevel: maybeNumber,
      topCandidate: maybe(v.object({placeLocation: point})),
    }),
  ),
  activity: maybe(
    v.object({
      start: point,
      end: point,
      distanceMeters: maybeNumber,
      topCandidate: maybe(v.object({type: maybeText})),
    }),
  ),
  timelinePath: maybe(v.array(v.unknown())),
  placeVisit: v.optional(
    v.object({
      duration,
      location: v.optional(v.looseObject({name: maybeText})),
    }),
  ),
  activitySegment: v.optional(
    v.object({
      duration,
      startLocation: point,
      endLocation: point,
      distance: maybeNumber,
      activityType: maybeText,
      waypointPath: maybe(v.object({waypoints: line})),
      simplifiedRawPath: maybe(v.object({points: line})),
    }),
  ),
});

function addVisit(
  history: History,
  {start, end}: Span,
  at?: Point,
  name?: string,
) {
  if (!at || !(start <= end)) return void history.unreadable++;
  checkLimit(
    'visits',
    history.visits.push({start, end, lat: at.lat, lng: at.lng, name}),
  );
}

function addJourney(history: History, way = '', leg: Leg) {
  if (!(leg.start <= leg.end)) return void history.unreadable++;
  history.journeys++;
  if (ON_FOOT.test(way) && (leg.metres ?? Infinity) >= SHORTEST_WALK_M)
    checkLimit('entries', history.legs.push(leg));
}

function addPath(history: History, start: number, path: unknown[]) {
  for (const item of path) {
    const {time, durationMinutesOffsetFromStartTime: minutes} = Object(item);
    const at = readInstant(time ?? start + minutes * MINUTE_MS);
    const fix = readPoint(item);
    if (fix && at) history.fixes.add({at, lat: fix.lat, lng: fix.lng});
  }
}

/** Keeps what the proposals need of a segment, in any of the three forms. */
export function addSegment(history: History, item: unknown) {
  const {success, output: segment} = v.safeParse(SegmentSchema, item);
  if (!success) return void history.unreadable++;
  const {visit, activity, timelinePath, placeVisit, activitySegment} = segment;
  const span = {start: segment.startTime ?? NaN, end: segment.endTime ?? NaN};

  // A visit at a deeper level lies within another, as a shop does in its mall.
  if (visit?.hierarchyLevel) history.innerVisits++;
  else if (visit) addVisit(history, span, visit.topCandidate?.placeLocation);
  if (placeVisit) {
    const {duration, location} = placeVisit;
    addVisit(history, duration, readPoint(location), location?.name);
  }
  if (timelinePath) addPath(history, span.start, timelinePath);
  if (activity)
    addJourney(history, activity.topCandidate?.type, {
      ...span,
      from: activity.start,
      to: activity.end,
      line: [],
      metres: activity.distanceMeters,
    });
  if (activitySegment) {
    const turns = activitySegment.waypointPath?.waypoints ?? [];
    const raw = activitySegment.simplifiedRawPath?.points ?? [];
    addJourney(history, activitySegment.activityType, {
      ...activitySegment.duration,
      from: activitySegment.startLocation,
      to: activitySegment.endLocation,
      line: turns.length > raw.length ? turns : raw,
      metres: activitySegment.distance,
    });
  }
}
