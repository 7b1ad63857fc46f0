import {metresBetween} from '@/domain/geo';
import type {Point} from '@/domain/records/schemas';

export const kmBetween = (a: Point, b: Point) => metresBetween(a, b) / 1000;

/** A listed centre is only about this exact. */
const CENTRE_KM = 0.5;

/** How far out in a place the point lies: below 1 is inside. Lowest wins. */
export const remoteness = (km: number, radiusKm: number) =>
  (km + CENTRE_KM) / radiusKm;
