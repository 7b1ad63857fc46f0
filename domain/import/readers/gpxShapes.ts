import {Parser} from 'htmlparser2';

import {pointOf} from './fields';
import {parseTime} from './time';
import type {Point} from '../../records/schemas';
import {checkLimit, Unreadable} from '../../transfer/unreadable';
import {NO_PACE, updatePace, type Pace, type Timed} from '../../walks/pace';

/** A track, a route or a waypoint. */
export type Shape = {
  segments: Point[][];
  pace: Pace;
  /** Its own name, desc and cmt. */
  words: Record<string, string>;
  /** The first that makes sense. */
  time?: ReturnType<typeof parseTime>;
};

const SHAPE = /^(trk|rte|wpt)$/;
const POINT = /^(trkpt|rtept|wpt)$/;
const WORDS = /^(name|desc|cmt)$/;

// Devices without a fix write the year 1, 1901 or 1970.
const FIRST_REAL_TIME = Date.UTC(1971, 0);

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

const degrees = (text = '') =>
  text.trim() ? Number(text.replace(',', '.')) : NaN;

/** Resolves to false if the XML is not GPX. */
export async function readShapes(
  texts: AsyncIterable<string>,
  onShape: (shape: Shape) => void,
) {
  let root: string | undefined;
  let depth = 0;
  let points = 0;
  let held = 0;
  let text = '';
  let shape: Shape | undefined;
  let point: Timed | undefined;

  const parser = new Parser(
    {
      onopentag(tag, {lat, lon}) {
        const name = localName(tag);
        root ??= name;
        checkLimit('nesting', ++depth);
        text = '';
        held = 0;
        if (root === 'gpx' && depth === 2 && SHAPE.test(name)) {
          shape = {segments: [[]], pace: NO_PACE, words: {}};
          points = 0;
        }
        if (name === 'trkseg') shape?.segments.push([]);
        if (POINT.test(name)) point = pointOf(degrees(lat), degrees(lon));
      },
      ontext(piece) {
        text += piece;
      },
      onclosetag(tag) {
        const name = localName(tag);
        depth--;
        if (!shape) return;
        if (depth === 2 && WORDS.test(name)) shape.words[name] = text.trim();
        const time = name === 'time' && parseTime(text);
        if (time && time.ms >= FIRST_REAL_TIME) {
          shape.time ??= time;
          if (point) point.at = time.ms;
        }
        if (point && POINT.test(name)) {
          checkLimit('trackPoints', ++points);
          const segment = shape.segments[shape.segments.length - 1];
          shape.pace = updatePace(shape.pace, point, !segment.length);
          segment.push({lat: point.lat, lng: point.lng});
          point = undefined;
        }
        if (depth === 1) {
          onShape(shape);
          shape = undefined;
        }
      },
    },
    {xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true},
  );

  for await (const piece of texts) {
    checkLimit('pieceBytes', (held += piece.length));
    parser.write(piece);
    if (root && root !== 'gpx') return false;
  }
  // Ending the parser would close the open tags, and hide that they were.
  if (depth)
    throw new Unreadable('The GPX is cut off. Download or export it again.');
  return root === 'gpx';
}
