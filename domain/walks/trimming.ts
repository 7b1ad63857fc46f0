import {metresBetween, wrapLongitude} from '../geo';
import {keepRides, type Span} from './rides';
import {decodeRoute, encodeRoute, metresAlong, type Segments} from './route';
import {movePin} from '../places/naming';
import type {Entry, Point} from '../records/schemas';

const interpolate = (a: Point, b: Point, share: number) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: wrapLongitude(a.lng + wrapLongitude(b.lng - a.lng) * share),
});

/** The part of a route that lies within the span. `distanceM` is its length before it was simplified. */
export function sliceRoute(segments: Segments, distanceM: number, span: Span) {
  const scale = metresAlong(segments) / distanceM;
  const [start, end] = span.map(metres => metres * scale);
  let walked = 0;
  return segments
    .map(line => {
      const kept: Point[] = [];
      for (let index = 1; index < line.length; index++) {
        const [a, b] = [line[index - 1], line[index]];
        const step = metresBetween(a, b);
        const from = Math.max(0, start - walked);
        const to = Math.min(step, end - walked);
        walked += step;
        if (from >= to) continue;
        if (!kept.length) kept.push(interpolate(a, b, from / step));
        kept.push(interpolate(a, b, to / step));
      }
      return kept;
    })
    .filter(line => line.length > 1);
}

/** The fields of a walk of which only this stretch is kept. The pin goes with a new start. */
export function trimWalk(entry: Entry, span: Span): Partial<Entry> {
  const [start, end] = span;
  const kept = sliceRoute(decodeRoute(entry.route), entry.distanceM ?? 0, span);
  if (!kept.length) return {};
  return {
    route: encodeRoute(kept).route,
    distanceM: Math.round(end - start),
    ...keepRides(entry, span),
    ...(start > 0 && movePin(entry, kept[0][0])),
  };
}
