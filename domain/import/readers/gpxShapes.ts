import {Parser} from 'htmlparser2';

import {pointOf} from '../../geo';
import type {Point} from '../../records/schemas';
import {checkLimit, Unreadable} from '../../transfer/unreadable';
import {metresRidden, NO_PACE, updatePace, type Timed} from '../../walks/pace';
import {encodeRoute, type RouteFields} from '../../walks/route';
import {parseTime} from '../../zones';

type Described = {
  /** Its own name, desc, cmt and type. */
  words: Record<string, string | undefined>;
  /** The first that makes sense. */
  time?: ReturnType<typeof parseTime>;
};

/** A track, a route or a waypoint. */
export type Shape = Described & {
  tag: string;
  start?: Point;
  end?: Point;
  points: number;
  line: RouteFields;
  riddenM: number;
  /** Planners give every point the time of the export. */
  hasOneTime: boolean;
  details: string[];
};

export type GpxFile = Described & {shapes: Shape[]};

const SHAPES = ['trk', 'rte', 'wpt'];
const POINTS = ['trkpt', 'rtept', 'wpt'];
const WORDS = ['name', 'desc', 'cmt', 'type'];

/** What a shape or its points may hold, and an entry cannot. */
const DETAILS = new Map([
  ['ele', 'elevation'],
  ['hr', 'heart rate'],
  ['cad', 'cadence'],
  ['power', 'power'],
  ['atemp', 'temperature'],
  ['link', 'links'],
  ['sym', 'symbols'],
  ...['name', 'desc', 'cmt'].map(
    tag => [tag, 'notes on single points'] as const,
  ),
]);

// Devices without a fix write the year 1, 1901 or 1970.
const FIRST_REAL_TIME = Date.UTC(1971, 0);

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

const degrees = (text = '') =>
  text.trim() ? Number(text.replace(',', '.')) : NaN;

/** Gathers a shape's points, and keeps only their encoded line once it ends. */
function beginShape(tag: string) {
  const segments: Timed[][] = [[]];
  const described: Described = {words: {}};
  const details = new Set<string>();
  let pace = NO_PACE;
  let points = 0;

  return {
    described,
    details,
    beginSegment: () => segments.push([]),
    add(point: Timed) {
      checkLimit('trackPoints', ++points);
      const segment = segments[segments.length - 1];
      pace = updatePace(pace, point, !segment.length);
      segment.push(point);
    },
    end(): Shape {
      const all = segments.flat();
      const timed = all.filter(({at}) => at);
      const [start, end] = [all.at(0), all.at(-1)].map(
        point => point && {lat: point.lat, lng: point.lng},
      );
      return {
        ...described,
        tag,
        start,
        end,
        points,
        line: encodeRoute(segments),
        riddenM: Math.round(metresRidden(pace)),
        hasOneTime:
          timed.length > 1 && timed.every(({at}) => at === timed[0].at),
        details: [...details],
      };
    },
  };
}

export async function parseGpx(texts: AsyncIterable<string>) {
  const file: GpxFile = {words: {}, shapes: []};
  const open: string[] = [];
  let held = 0;
  let text = '';
  /** The depth of the words being read. Tags inside them are HTML. */
  let wordsAt = 0;
  let shape: ReturnType<typeof beginShape> | undefined;
  let point: Timed | undefined;

  /** Whether a child of the open tag is about the shape or the file itself. */
  const describesWhole = () =>
    open.length === 1 ||
    (open.length === 2 && (shape || open[1] === 'metadata'));

  function onopentag(tag: string, {lat, lon}: Record<string, string>) {
    const name = localName(tag);
    const beginsWords = WORDS.includes(name) && describesWhole();
    checkLimit('nesting', open.push(name));
    if (wordsAt) return void (text += `<${name}>`);
    text = '';
    held = 0;
    if (beginsWords) wordsAt = open.length;
    else if (DETAILS.has(name)) shape?.details.add(DETAILS.get(name)!);
    if (open.length === 2 && SHAPES.includes(name)) shape = beginShape(name);
    if (name === 'trkseg') shape?.beginSegment();
    if (POINTS.includes(name)) point = pointOf(degrees(lat), degrees(lon));
  }

  function onclosetag() {
    const name = open.pop()!;
    const described = shape?.described ?? file;
    if (wordsAt > open.length) {
      described.words[name] = text.trim();
      wordsAt = 0;
    } else if (wordsAt) {
      if (name !== 'br') text += `</${name}>`;
    } else if (name === 'time') {
      const time = parseTime(text);
      if (!(time.ms >= FIRST_REAL_TIME)) return;
      described.time ??= time;
      if (point) point.at = time.ms;
    } else if (point && POINTS.includes(name)) {
      shape?.add(point);
      point = undefined;
    }
    if (shape && open.length === 1) {
      checkLimit('entries', file.shapes.push(shape.end()));
      shape = undefined;
    }
  }

  const parser = new Parser(
    {onopentag, onclosetag, ontext: piece => (text += piece)},
    {xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true},
  );
  for await (const piece of texts) {
    checkLimit('pieceBytes', (held += piece.length));
    parser.write(piece);
  }
  // Ending the parser would close the open tags, and hide that they were.
  if (open.length)
    throw new Unreadable('The GPX is cut off. Download or export it again.');
  return file;
}
