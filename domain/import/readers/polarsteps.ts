import * as v from 'valibot';

import {
  parseOrRefuse,
  maybe,
  maybeList,
  maybeNumber,
  maybeText,
  numeric,
  placeNameOf,
  pointOf,
  weatherOf,
} from './fields';
import {tidy} from './plainText';
import {whenOf} from './time';
import type {Member} from '../../transfer/member';
import {Unreadable} from '../../transfer/unreadable';
import {encodeRoute} from '../../walks/route';
import type {Bundle} from '../bundle';
import {idFrom, mediaNamed, type Intake} from '../found';

const TripSchema = v.object({
  id: maybeNumber,
  name: maybeText,
  all_steps: v.array(v.unknown()),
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

const TrackSchema = v.object({
  locations: maybeList(v.object({lat: numeric, lon: numeric, time: numeric})),
});

const stepFiles = new WeakMap<Bundle, Map<number, Member[]>>();

/** A step's media lie in `<slug>_<id>/photos` and `/videos`. */
function filesByStep(bundle: Bundle) {
  let files = stepFiles.get(bundle);
  if (files) return files;
  stepFiles.set(bundle, (files = new Map()));
  for (const [folder, members] of bundle.folders) {
    const step = Number(/_(\d+)\/(photos|videos)\/$/.exec(folder)?.[1]);
    if (step) files.set(step, [...(files.get(step) ?? []), ...members]);
  }
  return files;
}

export const isTrip = (root: object) => 'all_steps' in root;

export function readTrip(root: object, intake: Intake) {
  const trip = parseOrRefuse(TripSchema, root);
  const groupId = idFrom('polarsteps', 'trip', trip.id ?? trip.name);
  intake.group({id: groupId, name: trip.name || 'Polarsteps'});
  const files = filesByStep(intake.bundle);

  for (const item of trip.all_steps)
    intake.entry(() => {
      const {location: place = {}, ...step} = parseOrRefuse(StepSchema, item);
      const point = pointOf(place.lat, place.lon);
      const title = step.name || step.display_name || null;
      return {
        id: idFrom(
          'polarsteps',
          step.uuid || step.id || `${step.start_time}/${title}`,
        ),
        when: whenOf(
          step.start_time * 1000,
          step.timezone_id,
          point,
          intake.deviceZone,
        ),
        fields: {
          title,
          body: tidy(step.description),
          ...point,
          placeName: placeNameOf(place.name, place.detail),
          countryCode: place.country_code ?? null,
          weather: weatherOf(step.weather_condition),
          groupId,
        },
        media: files
          .get(step.id ?? 0)
          ?.map(file => mediaNamed(file.path, file)),
      };
    });
}

export const isTripTrack = ({locations}: Record<string, unknown>) =>
  Array.isArray(locations) &&
  (!locations.length || 'lon' in Object(locations[0]));

/** The line that the app recorded over the whole trip. */
export function readTripTrack(root: object, intake: Intake) {
  const fixes = parseOrRefuse(TrackSchema, root)
    .locations.filter(({lat, lon}) => pointOf(lat, lon))
    .sort((a, b) => a.time - b.time);
  if (!fixes.length) return;
  const points = fixes.map(({lat, lon}) => ({lat, lng: lon}));
  const trip = intake.groupBeside;

  intake.entry(() => {
    const line = encodeRoute([points]);
    if (!line.route) throw new Unreadable('The route has only one point.');
    return {
      id: idFrom('polarsteps', 'track', fixes[0].time, fixes[0].lat),
      when: whenOf(
        fixes[0].time * 1000,
        undefined,
        points[0],
        intake.deviceZone,
      ),
      fields: {
        kind: 'walk',
        title: `${trip?.name ?? 'Polarsteps'}: the route`,
        ...points[0],
        ...line,
        // Its fixes are too far apart to tell a stroll from a taxi and a wait.
        riddenM: line.distanceM ?? 0,
        groupId: trip?.id ?? null,
      },
    };
  });
}
