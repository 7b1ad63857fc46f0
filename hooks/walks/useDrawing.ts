import {useMemo, useState} from 'react';

import {metresBetween} from '@/domain/geo';
import type {Entry, Point} from '@/domain/records/schemas';
import {asWalk, withoutLastPoint, withPoint} from '@/domain/walks/drawing';
import {decodeRoute} from '@/domain/walks/route';
import {haptics} from '@/services/haptics';
import {changeEntry} from '@/store/draftStore';

/** Each tap goes straight into the draft, which outlives Back and a kill. */
export function useDrawing(entry: Entry) {
  const segments = useMemo(() => decodeRoute(entry.route), [entry.route]);
  // One point is no line yet, so it waits here for the second.
  const [start, setStart] = useState<Point>();
  const points = segments.length ? segments.flat() : start ? [start] : [];
  const end = points.at(-1);

  function add({lat, lng}: Point) {
    const point = {lat, lng};
    if (end && metresBetween(end, point) < 1) return;
    haptics.select();
    if (!end) setStart(point);
    else
      changeEntry(
        entry.id,
        segments.length
          ? withPoint(entry, point)
          : asWalk(entry, [[end, point]]),
      );
  }

  function undo() {
    haptics.select();
    setStart(segments.length ? points[0] : undefined);
    changeEntry(entry.id, withoutLastPoint(entry));
  }

  return {segments, points, add, undo};
}
