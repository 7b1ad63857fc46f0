import {atOffset, DAY_MS, MINUTE_MS, wallTime, type When} from '../dates';
import type {Capture} from '../media/capture';
import type {MediaKind} from '../media/names';
import type {Point} from '../records/schemas';

/** In one go. */
export const MAX_SHOTS = 500;

/** A chosen photo or video, which is no attachment yet. */
export type Shot = Capture & {
  /** The same for the same file, whatever it is called and wherever it is chosen. */
  key: string;
  kind: MediaKind;
  name: string;
  size: number;
  uri: string;
  /** The photo itself, or a video's first frame. */
  pictureUri: string;
  /** It states neither an offset nor a position, so its zone is a guess. */
  isZoneGuessed: boolean;
  /** For one without a position: that of its neighbour in time. */
  nearPoint?: Point;
  /** Whether it was added this way before, and is still in the diary. */
  added?: 'here' | 'removed';
  /** Its file went with a kill of the app, and it has yet to be chosen again. */
  isMissing?: boolean;
};

type DatedShot = Shot & {when: When};

export const isDated = (shot: Shot): shot is DatedShot => Boolean(shot.when);

/** Further from a shot with a position, one could be anywhere. */
const SAME_OUTING_MS = DAY_MS / 2;
const SAME_ZONE_MS = 2 * DAY_MS;

/** A camera without GPS knows no zone, so its clock is read as the other's. */
const onClockOf = ({when, isZoneGuessed}: DatedShot, other: DatedShot) =>
  isZoneGuessed
    ? wallTime(when) - other.when.tzOffsetMin * MINUTE_MS
    : when.occurredAt;

const msBetween = (placed: DatedShot, shot: DatedShot) =>
  Math.abs(placed.when.occurredAt - onClockOf(shot, placed));

/** Gives each shot without a position the zone and whereabouts of the nearest in time with one. */
export function borrowFromNeighbours(shots: readonly DatedShot[]) {
  const placed = shots.filter(shot => shot.point);
  return shots.map((shot): DatedShot => {
    if (shot.point || !placed.length) return shot;
    const nearest = placed.reduce((best, other) =>
      msBetween(other, shot) < msBetween(best, shot) ? other : best,
    );
    const gap = msBetween(nearest, shot);
    return {
      ...shot,
      nearPoint: gap <= SAME_OUTING_MS ? nearest.point : undefined,
      when:
        gap <= SAME_ZONE_MS
          ? atOffset(onClockOf(shot, nearest), nearest.when.tzOffsetMin)
          : shot.when,
    };
  });
}
