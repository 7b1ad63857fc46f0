import * as v from 'valibot';

import {createDetailNamer} from './details';
import {
  parseOrRefuse,
  maybe,
  maybeNumber,
  maybeText,
  numeric,
  placeNameOf,
} from './fields';
import {tidy} from './plainText';
import {weatherOf} from './weather';
import {pointOf} from '../../geo';
import {LIMITS} from '../../limits';
import {type Member} from '../../transfer/member';
import {folderOf} from '../../transfer/paths';
import {checkLimit, Unreadable} from '../../transfer/unreadable';
import {encodeRoute} from '../../walks/route';
import {whenOf} from '../../zones';
import {idFrom, mediaNamed, type FoundEntry, type FoundGroup} from '../found';
import {hasKey, readJson} from '../json';
import type {Intake, Reader} from '../reader';

const TripSchema = v.object({
  id: maybeNumber,
  name: maybeText,
  summary: maybeText,
});

const StepSchema = v.object({
  id: maybeNumber,
  uuid: maybeText,
  name: maybeText,
  display_name: maybeText,
  description: v.nullish(v.string(), ''),
  start_time: numeric,
  timezone_id: maybeText,
  location: maybe(
    v.object({
      lat: maybeNumber,
      lon: maybeNumber,
      name: maybeText,
      detail: maybeText,
      country_code: maybe(
        v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{2}$/)),
      ),
    }),
  ),
  weather_condition: maybeText,
});

const FixSchema = v.object({lat: numeric, lon: numeric, time: numeric});

type Fix = v.InferOutput<typeof FixSchema>;

const OWN_KEYS = [
  'slug',
  'display_slug',
  'trip_id',
  'location_id',
  'type',
  'supertype',
];

const detailsOf = createDetailNamer(
  [...Object.keys(StepSchema.entries), ...OWN_KEYS],
  {
    temperature: /^weather_temperature$/,
    'views and comments': /view|comment|like/,
    'editing times': /^creation_time$/,
  },
);

const tripDetailsOf = createDetailNamer(
  [...Object.keys(TripSchema.entries), ...OWN_KEYS, 'all_steps', 'step_count'],
  {
    'planned steps': /^planned_steps$/,
    'cover photo': /^cover_photo/,
    'settings and totals': /./,
  },
);

type Trip = {id: string; filesByStep: Map<string, Member[]>};

function stepOf(
  item: unknown,
  trip: Trip,
  about: string,
  zone: string,
): FoundEntry {
  const {location: place = {}, ...step} = parseOrRefuse(StepSchema, item);
  const point = pointOf(place.lat, place.lon);
  const title = step.name || step.display_name || null;
  return {
    id: idFrom(
      'polarsteps',
      step.uuid || step.id || `${step.start_time}/${title}`,
    ),
    when: whenOf(step.start_time * 1000, step.timezone_id, point, zone),
    fields: {
      title,
      body: tidy(`${step.description}\n\n${about}`),
      ...point,
      placeName: placeNameOf(place.name, place.detail),
      countryCode: place.country_code ?? null,
      weather: weatherOf(step.weather_condition),
      groupId: trip.id,
    },
    media: trip.filesByStep
      .get(String(step.id))
      ?.map(file => mediaNamed(file.path, file)),
    details: detailsOf(item),
  };
}

const secondsOf = (step: unknown) =>
  Number(Object(step).start_time) || Infinity;

function readTrip(
  path: string,
  {root, steps}: {root: object; steps: unknown[]},
  filesByStep: Trip['filesByStep'],
  intake: Intake,
): FoundGroup {
  const {id: key, name, summary} = parseOrRefuse(TripSchema, root);
  const id = idFrom('polarsteps', 'trip', key ?? name);
  const first = steps.reduce(
    (early, step) => (secondsOf(step) < secondsOf(early) ? step : early),
    steps[0],
  );
  // A group has only a short name, so the rest ends the trip's first entry.
  const about =
    summary || (name ?? '').length > LIMITS.groupName
      ? [name, summary].filter(Boolean).join(': ')
      : '';

  for (const step of steps)
    intake.entry(path, () =>
      stepOf(
        step,
        {id, filesByStep},
        step === first ? about : '',
        intake.deviceZone,
      ),
    );
  const details = tripDetailsOf(root);
  if (details.length)
    intake.omit({
      kind: 'note',
      name: `${name || 'The trip'}: its ${details.join(', ')}`,
      cause: 'A group has only a name and a colour.',
    });
  const year = new Date(secondsOf(first) * 1000).getUTCFullYear();
  return {id, name: name || 'Polarsteps', year: year ? `${year}` : undefined};
}

/** The line that the app recorded over a whole trip, in no order. */
function trackOf(fixes: Fix[]) {
  const points = fixes
    .sort((a, b) => a.time - b.time)
    .map(({lat, lon}) => ({lat, lng: lon}));
  return {time: fixes[0].time, start: points[0], line: encodeRoute([points])};
}

function routeOf(
  {time, start, line}: ReturnType<typeof trackOf>,
  trip: FoundGroup | undefined,
  deviceZone: string,
): FoundEntry {
  if (!line.route) throw new Unreadable('The route has only one point.');
  return {
    id: idFrom('polarsteps', 'track', time, start.lat),
    when: whenOf(time * 1000, undefined, start, deviceZone),
    fields: {
      kind: 'walk',
      title: `${trip?.name ?? 'Polarsteps'}: the route`,
      ...start,
      ...line,
      // Its fixes are too far apart to tell a stroll from a taxi and a wait.
      riddenM: line.distanceM ?? 0,
      groupId: trip?.id ?? null,
    },
  };
}

/** A trip has a folder, with its steps in one document and its track in another. */
export const polarsteps: Reader = {
  source: 'Polarsteps',
  extensions: ['json'],
  recognises: document =>
    hasKey(document, 'all_steps') ||
    (hasKey(document, 'locations') &&
      /"locations"\s*:\s*\[\s*(\]|\{[^{}]*"lon")/.test(document.head)),

  open(intake) {
    // A step's media lie in `<slug>_<id>/photos` and `/videos`.
    const filesByStep = intake.bundle.indexBy(
      path => /_(\d+)\/(photos|videos)\/[^/]+$/.exec(path)?.[1],
    );
    const trips = new Map<string, FoundGroup>();
    const tracks = new Map<string, ReturnType<typeof trackOf>>();

    return {
      async read({path, texts}) {
        const steps: unknown[] = [];
        const fixes: Fix[] = [];
        const root = await readJson(texts, (item, key) => {
          if (key === 'all_steps') checkLimit('entries', steps.push(item));
          const fix = key === 'locations' && v.parse(maybe(FixSchema), item);
          if (fix && pointOf(fix.lat, fix.lon))
            checkLimit('trackPoints', fixes.push(fix));
        });
        if (fixes.length) tracks.set(path, trackOf(fixes));
        if (!('all_steps' in root)) return;
        const trip = readTrip(path, {root, steps}, filesByStep, intake);
        trips.set(folderOf(path), trip);
        intake.group(trip);
      },

      finish() {
        for (const [path, track] of tracks)
          intake.entry(path, () =>
            routeOf(track, trips.get(folderOf(path)), intake.deviceZone),
          );
      },
    };
  },
};
