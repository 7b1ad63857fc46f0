import {parseGpx, type GpxFile, type Shape} from './gpxShapes';
import {looseHtmlToText} from './html';
import {tidy} from './plainText';
import {DAY_MS, wallInZone} from '../../dates';
import {metresBetween} from '../../geo';
import type {Point} from '../../records/schemas';
import {Unreadable} from '../../transfer/unreadable';
import {decodeRoute} from '../../walks/route';
import {whenOf, zoneOf} from '../../zones';
import type {Document} from '../document';
import {idFrom, type FoundEntry} from '../found';
import type {Reader} from '../reader';

const ON_FOOT = /walk|hik|run|jog|trek|foot|snowshoe/i;
const CARRIED =
  /cycl|bik|mtb|ride|riding|driv|motor|sail|boat|ferry|kayak|canoe|rowing|paddl|swim|surf|ski|snowboard|skat|flight|flying|^(car|bus|train)$/i;

/** GPS counts weeks in ten bits, and an old receiver starts again at zero. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;

const ON_THE_TRACK_M = 100;
const POINTS_COMPARED = 20;

const isLine = ({tag}: Shape) => tag !== 'wpt';

function timeOf({time, hasOneTime}: Shape, file: GpxFile) {
  if (!time || hasOneTime) return undefined;
  const behind = (file.time ?? time).ms - time.ms;
  const lost = Math.max(0, Math.round(behind / ROLLOVER_MS)) * ROLLOVER_MS;
  return Math.abs(behind - lost) < DAY_MS
    ? {...time, ms: time.ms + lost}
    : time;
}

/** A planner saves its few turning points as a route, beside the whole track. */
function onlyIndexes(route: Shape, track: Shape, course: Point[]) {
  const isNear = (a?: Point, b?: Point) =>
    a && b && metresBetween(a, b) < ON_THE_TRACK_M;
  if (route.tag !== 'rte' || !isNear(route.start, track.start)) return false;
  const step = Math.ceil(route.points / POINTS_COMPARED);
  return decodeRoute(route.line.route)
    .flat()
    .every((turn, at) => at % step || course.some(on => isNear(turn, on)));
}

const joinWords = (...texts: (string | undefined)[]) =>
  [...new Set(texts)].filter(Boolean).join('\n\n');

/** The shapes that become entries. What the file says of itself goes to its one line. */
function listShapes(file: GpxFile): Shape[] {
  const tracks = file.shapes.filter(({tag}) => tag === 'trk');
  const course =
    tracks.length === 1 && decodeRoute(tracks[0].line.route).flat();
  const index = course
    ? file.shapes.find(shape => onlyIndexes(shape, tracks[0], course))
    : undefined;
  const shapes = file.shapes.filter(shape => shape !== index);
  const lines = shapes.filter(isLine);
  const main = lines.at(0) ?? shapes.at(0);
  if (!main) return [];

  const all = [main.words, index?.words, file.words];
  const name =
    lines.length > 1 ? main.words.name : all.find(words => words?.name)?.name;
  const about = joinWords(index?.words.desc, index?.words.cmt, file.words.desc);
  const details =
    file.words.name && file.words.name !== name
      ? [...main.details, 'the file’s name']
      : main.details;
  const described = {...main.words, title: name, about};
  return shapes.map(shape =>
    shape === main ? {...main, words: described, details} : shape,
  );
}

function entryOf(
  shape: Shape,
  time: Shape['time'],
  deviceZone: string,
): FoundEntry {
  const {start, end, line, words} = shape;
  if (!start || !end) throw new Unreadable('It has no point on the map.');
  const collapseSpaces = (text?: string) => text?.replace(/\s+/g, ' ') || null;
  const zone = zoneOf(start, deviceZone);
  const activity = words.type ?? '';

  return {
    // GPX has no ids. A line is known by its course, so renaming it changes nothing.
    id: idFrom(
      'gpx',
      shape.time?.ms,
      start.lat,
      start.lng,
      ...(line.route
        ? [end.lat, end.lng, shape.points, line.distanceM]
        : [collapseSpaces(words.name), tidy(joinWords(words.desc, words.cmt))]),
    ),
    when: !time
      ? {undatedIn: zone}
      : time.zoned
        ? whenOf(time.ms, zone, start, deviceZone)
        : wallInZone(time.ms, zone),
    fields: {
      kind: line.route ? 'walk' : 'moment',
      title: collapseSpaces(words.title || words.name),
      body: joinWords(
        ...[words.desc, words.cmt, words.about].map(looseHtmlToText),
      ),
      ...start,
      ...line,
      riddenM: ON_FOOT.test(activity)
        ? 0
        : CARRIED.test(activity)
          ? (line.distanceM ?? 0)
          : shape.riddenM,
    },
    details: shape.details,
  };
}

/** Tracks and routes become walks, and waypoints moments. Each may throw. */
export function listEntries(file: GpxFile, deviceZone: string) {
  const shapes = listShapes(file);
  const times = shapes.filter(isLine).flatMap(line => timeOf(line, file) ?? []);
  // The waypoints of a single day's outing were passed on that day.
  const outing = times.every(({ms}) => Math.abs(ms - times[0].ms) < DAY_MS / 2)
    ? times.at(0)
    : undefined;

  return shapes.map(shape => () => {
    const time = timeOf(shape, file) ?? (isLine(shape) ? undefined : outing);
    return entryOf(shape, time, deviceZone);
  });
}

export const isGpx = ({head}: Document) =>
  /^\s*</.test(head) && /<(\w+:)?gpx[\s>/]/i.test(head);

export const gpx: Reader = {
  source: 'GPX',
  extensions: ['gpx'],
  entryMark: '<wpt ',
  recognises: isGpx,
  open: intake => ({
    async read({path, texts}) {
      for (const read of listEntries(
        await parseGpx(texts),
        intake.deviceZone,
      )) {
        intake.entry(path, read);
        await intake.job.advance(0);
      }
    },
  }),
};
