import {metresWalked, type Lengths} from '../entry';
import type {Formats} from '../formats';

/** A route of which nothing counts as walked, and which is not called a walk. */
export const isRide = (lengths: Lengths) =>
  lengths.riddenM > 0 && !metresWalked(lengths);

/** "3 km", or "3 km of 12 km" if the rest was ridden. */
export function describeLength(lengths: Lengths, formats: Formats) {
  const whole = formats.distance(lengths.distanceM ?? 0);
  return lengths.riddenM && !isRide(lengths)
    ? `${formats.distance(metresWalked(lengths))} of ${whole}`
    : whole;
}

/** "3 km walked", or "12 km travelled". */
export const describeTravel = (lengths: Lengths, formats: Formats) =>
  `${describeLength(lengths, formats)} ${isRide(lengths) ? 'travelled' : 'walked'}`;
