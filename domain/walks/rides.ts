import {sumBy} from '../lists';
import type {Entry} from '../records/schemas';

/** A stretch of a route, in metres from its start. */
export type Span = readonly [from: number, to: number];

export type RideFields = Pick<Entry, 'riddenM' | 'rides'>;

/** Where a ride begins is known only to about this, so less of one is no ride. */
const SHORTEST_RIDE_M = 250;

/** Joins it to the last one if they touch. */
export function addRide(rides: readonly Span[], [from, to]: Span) {
  const last = rides.at(-1);
  if (to <= from) return rides;
  return last && from - last[1] < 1
    ? [...rides.slice(0, -1), [last[0], to] as const]
    : [...rides, [from, to] as const];
}

/** As an entry stores them: "1000-3000 4200-5100". */
export const encodeRides = (rides: readonly Span[]): RideFields => ({
  riddenM: Math.round(sumBy(rides, ([from, to]) => to - from)),
  rides: rides.map(ride => ride.map(Math.round).join('-')).join(' ') || null,
});

/** What is left of a walk's rides when only this stretch of it is kept. */
export function keepRides(
  {rides, riddenM, distanceM}: RideFields & Pick<Entry, 'distanceM'>,
  [start, end]: Span,
): RideFields {
  // An imported route says only how much was ridden, and rides are what people cut off.
  if (!rides) {
    const cutM = (distanceM ?? 0) - (end - start);
    return {rides, riddenM: Math.max(0, Math.round(riddenM - cutM))};
  }
  return encodeRides(
    rides.split(' ').flatMap((ride): Span[] => {
      const [from, to] = ride.split('-').map(Number);
      const kept = [Math.max(from, start), Math.min(to, end)];
      return kept[1] - kept[0] >= Math.min(to - from, SHORTEST_RIDE_M)
        ? [[kept[0] - start, kept[1] - start]]
        : [];
    }),
  );
}
