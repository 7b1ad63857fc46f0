import {wallTime} from '@/domain/dates';
import {formatPoint} from '@/domain/geo';
import {pinOf, type Proposal} from '@/domain/photos/proposals';
import {surveyRoll, type Roll} from '@/domain/photos/roll';
import type {Shot} from '@/domain/photos/shots';
import {joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';

/** "38 photos, 2 videos". */
export function countShots(shots: readonly Shot[]) {
  return (['photo', 'video'] as const)
    .flatMap(kind => {
      const {length} = shots.filter(shot => shot.kind === kind);
      return length ? formats.count(length, kind) : [];
    })
    .join(', ');
}

/** "1–14 Dec 2026 · Tokyo to Hiroshima". */
export function describeJourney(roll: Roll) {
  const {first, last, cities} = surveyRoll(roll);
  return joinWithDots(
    first && last && formats.dateRange(first, last),
    [...new Set([cities.at(0), cities.at(-1)])].join(' to '),
  );
}

export function namePlace(proposal: Proposal, {places}: Roll) {
  const pin = pinOf(proposal);
  return places.get(pin)?.name ?? (pin ? formatPoint(pin) : 'No place');
}

export const describeTime = ({when}: Shot) =>
  when ? formats.time(wallTime(when)) : 'No date';

/** "9:15–11:40", or why it is not ticked. */
export function describeProposal({shots}: Proposal) {
  if (shots.some(({added}) => added === 'here')) return 'Already in your diary';
  if (shots.some(({added}) => added)) return 'Added before, and since removed';
  return [
    ...new Set([shots[0], shots[shots.length - 1]].map(describeTime)),
  ].join('–');
}
