import type {Fix} from './fixes';
import {SHORTEST_WALK_M, type History, type Leg} from './segments';
import {findSpan} from './spans';
import type {Point} from '../../records/schemas';
import type {Job} from '../../transfer/job';
import {FASTEST_M_PER_MS} from '../../walks/pace';
import {metresAlong} from '../../walks/route';

export type Walk = {start: number; line: Point[]; metres: number};

/** With only its two ends, a walk would be drawn as a straight line. */
const MIN_POINTS = 3;

function walkOf({start, end, from, to, ...leg}: Leg, fixes: Fix[] = []) {
  const between = [...leg.line, ...fixes.sort((a, b) => a.at - b.at)];
  const line = [from, ...between, to].flatMap(point =>
    point ? {lat: point.lat, lng: point.lng} : [],
  );
  // The line is coarse, so the stated length is the truer one.
  const metres = Math.round(leg.metres ?? metresAlong([line]));
  const distinct = new Set(line.map(({lat, lng}) => `${lat},${lng}`)).size;
  return metres >= SHORTEST_WALK_M &&
    metres <= (end - start) * FASTEST_M_PER_MS &&
    distinct >= MIN_POINTS
    ? {start, line, metres}
    : undefined;
}

/** A phone's export keeps positions apart from journeys, so they are joined by time. */
export async function findWalks({legs, fixes}: History, job: Job) {
  legs.sort((a, b) => a.start - b.start);
  const during = new Map<Leg, Fix[]>();
  await fixes.forEach(job, fix => {
    const leg = findSpan(legs, fix.at);
    if (leg && !during.get(leg)?.push(fix)) during.set(leg, [fix]);
  });
  return legs.flatMap((leg): Walk | [] => walkOf(leg, during.get(leg)) ?? []);
}
