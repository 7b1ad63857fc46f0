import {readShapes, type Shape} from './gpxShapes';
import {tidy} from './plainText';
import {whenOf, zoneOf} from './time';
import {wallInZone} from '../../dates';
import {Unreadable} from '../../transfer/unreadable';
import {metresRidden} from '../../walks/pace';
import {encodeRoute} from '../../walks/route';
import {idFrom, type Found, type Intake} from '../found';

function entryOf(
  {segments, pace, words, time}: Shape,
  deviceZone: string,
): Found {
  const points = segments.flat();
  const [start] = points;
  if (!start) throw new Unreadable('It has no point on the map.');
  const line = encodeRoute(segments);
  const title = words.name?.replace(/\s+/g, ' ') || null;
  const body = tidy([...new Set([words.desc, words.cmt])].join('\n\n'));
  const end = points[points.length - 1];
  const zone = zoneOf(start, deviceZone);

  return {
    // GPX has no ids. A line is known by its course, so renaming it changes nothing.
    id: idFrom(
      'gpx',
      time?.ms,
      start.lat,
      start.lng,
      ...(line.route
        ? [end.lat, end.lng, points.length, line.distanceM]
        : [title, body]),
    ),
    when: !time
      ? {undatedIn: zone}
      : time.zoned
        ? whenOf(time.ms, zone, start, deviceZone)
        : wallInZone(time.ms, zone),
    fields: {
      kind: line.route ? 'walk' : 'moment',
      title,
      body,
      ...start,
      ...line,
      riddenM: Math.round(metresRidden(pace)),
    },
  };
}

/** Tracks and routes become walks, and waypoints moments. False if not GPX. */
export const readGpx = (texts: AsyncIterable<string>, intake: Intake) =>
  readShapes(texts, shape =>
    intake.entry(() => entryOf(shape, intake.deviceZone)),
  );
