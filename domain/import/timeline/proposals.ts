import {findFirstVisits, type FirstVisit} from './cities';
import type {History} from './segments';
import {findStays, type Stay} from './stays';
import {findWalks, type Walk} from './walks';
import {shiftDate} from '../../dates';
import {chunk} from '../../lists';
import type {Place} from '../../places/place';
import type {Point} from '../../records/schemas';
import {encodeRoute} from '../../walks/route';
import {whenOf} from '../../zones';
import {idFrom, type FoundEntry} from '../found';
import type {Intake} from '../reader';

const BODY = 'From Google Timeline.';

/** Few enough that their cells arrive within one lookup's patience. */
const POINTS_AT_ONCE = 100;

/** To about 100 m, within which most visits repeat. */
const spotOf = ({lat, lng}: Point) =>
  Math.round(lat * 1000) * 360_001 + Math.round(lng * 1000);

/** Looks each spot up once. Those that cannot be named are told of. */
async function lookUpAll(points: Point[], {lookUp, job, omit}: Intake) {
  const spots = [
    ...new Map(points.map(point => [spotOf(point), point])).values(),
  ];
  const places = new Map<number, Place | null | undefined>();
  job.begin(spots.length);
  for (const some of chunk(spots, POINTS_AT_ONCE)) {
    const answers = await job.wait(lookUp(some));
    some.forEach((spot, at) => places.set(spotOf(spot), answers[at]));
    // On a link that hangs, each further try would take as long to fail.
    if (answers.every(place => place === undefined)) break;
    await job.advance(some.length);
  }
  if ([...places.values()].includes(undefined))
    omit({
      kind: 'note',
      name: 'First visits to some cities',
      cause:
        'Their names could not be fetched. Choose the file again when you are online.',
    });
  return (point: Point) => places.get(spotOf(point));
}

const inCity = (place?: Place | null) =>
  place?.city ? ` in ${place.city}` : '';

const proposeStay = (
  {visit, when, nights}: Stay,
  place?: Place | null,
): FoundEntry => ({
  id: idFrom('timeline', 'stay', when.localDate),
  when,
  optional: 'stays',
  fields: {
    kind: 'stay',
    title: `${nights > 1 ? `${nights} nights` : 'A night'}${inCity(place) || ' away'}`,
    body: BODY,
    lat: visit.lat,
    lng: visit.lng,
    placeName: visit.name || null,
    lastDate: shiftDate(when.localDate, nights),
  },
});

const proposeCity = ({key, visit, place, when}: FirstVisit): FoundEntry => ({
  id: idFrom('timeline', 'city', key),
  when,
  optional: 'cities',
  fields: {
    kind: 'city',
    title: place.city,
    body: 'The first day here in Google Timeline.',
    lat: visit.lat,
    lng: visit.lng,
    placeName: place.city,
    city: place.city,
    countryCode: place.countryCode,
    lookedUp: true,
    autoNamed: true,
  },
});

const proposeWalk = (
  {start, line, metres}: Walk,
  place: Place | null | undefined,
  deviceZone: string,
): FoundEntry => ({
  id: idFrom('timeline', 'walk', Math.floor(start / 1000)),
  when: whenOf(start, undefined, line[0], deviceZone),
  optional: 'walks',
  fields: {
    kind: 'walk',
    title: `A walk${inCity(place)}`,
    body: BODY,
    ...line[0],
    route: encodeRoute([line]).route,
    distanceM: metres,
  },
});

/** The few entries that a history is worth. Its visits must be in order of time. */
export async function proposeEntries(history: History, intake: Intake) {
  const {visits} = history;
  const stays = await findStays(visits, intake);
  const walks = await findWalks(history, intake.job);
  const placeAt = await lookUpAll(
    [...visits, ...walks.map(({line}) => line[0])],
    intake,
  );
  return [
    ...stays.map(stay => proposeStay(stay, placeAt(stay.visit))),
    ...(await findFirstVisits(visits, placeAt, intake)).map(proposeCity),
    ...walks.map(walk =>
      proposeWalk(walk, placeAt(walk.line[0]), intake.deviceZone),
    ),
  ];
}
