import {MINUTE_MS} from '../dates';
import {metresBetween} from '../geo';
import {LIMITS} from '../limits';
import {borrowFromNeighbours, isDated, type Shot} from './shots';
import type {Point} from '../records/schemas';

const LONG_GAP_MS = 180 * MINUTE_MS;
/** A temple's grounds or a park, but not the next district. */
const SAME_PLACE_M = 1000;

const gapBetween = (a: Shot, b: Shot) =>
  (b.when?.occurredAt ?? 0) - (a.when?.occurredAt ?? 0);

/** Distance counts from a visit's first position, or a slow walk would never end one. */
function splitIntoVisits(shots: readonly Shot[]) {
  const visits: Shot[][] = [];
  let origin: Point | undefined;
  for (const [index, shot] of shots.entries()) {
    const previous = shots[index - 1];
    const point = shot.point ?? shot.nearPoint;
    const continues =
      previous &&
      previous.when?.localDate === shot.when?.localDate &&
      gapBetween(previous, shot) <= LONG_GAP_MS &&
      !(origin && point && metresBetween(origin, point) > SAME_PLACE_M);
    if (continues) visits[visits.length - 1].push(shot);
    else visits.push([shot]);
    origin = (continues && origin) || point;
  }
  return visits;
}

/** Into as few entries as hold it, cut at the longest pauses, or else evenly. */
function splitToFit(visit: Shot[]): Shot[][] {
  const parts = Math.ceil(visit.length / LIMITS.attachments);
  if (parts === 1) return [visit];
  const pauseAt = (cut: number) => gapBetween(visit[cut - 1], visit[cut]);
  const fewest = visit.length - (parts - 1) * LIMITS.attachments;
  let best = Math.ceil(visit.length / parts);
  for (let cut = fewest; cut <= LIMITS.attachments; cut++)
    if (pauseAt(cut) > pauseAt(best)) best = cut;
  return [visit.slice(0, best), ...splitToFit(visit.slice(best))];
}

/** The undated come first, since they need an answer. */
export const compareShots = (a: Shot, b: Shot) =>
  Number(isDated(a)) - Number(isDated(b)) || gapBetween(b, a);

/**
 * The shots of each entry to propose. Those added before keep to themselves, so
 * that leaving them out leaves out nothing new.
 */
export function groupShots(shots: readonly Shot[]) {
  const sorted = [
    ...shots.filter(shot => !isDated(shot)),
    ...borrowFromNeighbours(shots.filter(isDated)),
  ].sort(compareShots);
  return [sorted.filter(shot => !shot.added), sorted.filter(shot => shot.added)]
    .flatMap(splitIntoVisits)
    .flatMap(splitToFit)
    .sort((a, b) => compareShots(a[0], b[0]));
}
