import {inZone, noonOn} from '../dates';
import {metresBetween} from '../geo';
import {groupShots, compareShots} from './grouping';
import {LIMITS} from '../limits';
import {zoneOf} from '../zones';
import {isDated, type Shot} from './shots';
import {sumBy} from '../lists';
import type {Point} from '../records/schemas';

/** An entry that is yet to be added. */
export type Proposal = {
  /** Stays the same whichever shots it gains or loses. */
  key: string;
  shots: readonly Shot[];
  ticked: boolean;
  words: string;
  /** The diarist has changed it, so more photos do not regroup it. */
  edited?: boolean;
};

type Proposals = readonly Proposal[];

const inOrder = (proposals: Proposal[]) =>
  proposals.sort((a, b) => compareShots(a.shots[0], b.shots[0]));

export const shotsOf = (proposals: Proposals) =>
  proposals.flatMap(({shots}) => shots);

export const mapShots = (proposals: Proposals, change: (shot: Shot) => Shot) =>
  proposals.map(each => ({...each, shots: each.shots.map(change)}));

/** The proposals for what has been chosen so far and these shots. */
export function propose(earlier: Proposals, shots: readonly Shot[]) {
  const loose = [...shotsOf(earlier.filter(({edited}) => !edited)), ...shots];
  const round = earlier.length + loose.length;
  return inOrder([
    ...earlier.filter(({edited}) => edited),
    ...groupShots(loose).map(group => ({
      key: `${group[0].key}/${round}`,
      shots: group,
      ticked: isDated(group[0]) && !group[0].added,
      words: '',
    })),
  ]);
}

/** The most central of its shots' own positions, so that the pin is where the diarist stood. */
export function pinOf({shots}: Proposal): Point | undefined {
  const points = shots.flatMap(({point}) => point ?? []);
  const spreads = points.map(point =>
    sumBy(points, other => metresBetween(point, other)),
  );
  return points.length
    ? points[spreads.indexOf(Math.min(...spreads))]
    : shots.find(({nearPoint}) => nearPoint)?.nearPoint;
}

/** Puts what `change` makes of one proposal in its place. One without shots goes. */
const replace = (
  proposals: Proposals,
  key: string,
  change: (proposal: Proposal) => Partial<Proposal>[],
) =>
  inOrder(
    proposals
      .flatMap(proposal =>
        proposal.key === key
          ? change(proposal).map(part => ({...proposal, ...part, edited: true}))
          : proposal,
      )
      .filter(({shots}) => shots.length),
  );

export const changeProposal = (
  proposals: Proposals,
  key: string,
  fields: Partial<Pick<Proposal, 'ticked' | 'words'>>,
) => replace(proposals, key, () => [fields]);

export const dropShot = (proposals: Proposals, key: string, shot: Shot) =>
  replace(proposals, key, ({shots}) => [
    {shots: shots.filter(other => other !== shot)},
  ]);

/** The shot at `index` starts an entry of its own. */
export const splitProposal = (
  proposals: Proposals,
  key: string,
  index: number,
) =>
  replace(proposals, key, ({shots}) => [
    {shots: shots.slice(0, index)},
    {key: `${key}/${shots[index].key}`, shots: shots.slice(index), words: ''},
  ]);

export const canMerge = (a: Proposal, b: Proposal) =>
  a.shots.length + b.shots.length <= LIMITS.attachments;

/** Undated shots go last, and take the entry's date. */
export function mergeProposals(
  proposals: Proposals,
  key: string,
  other: Proposal,
) {
  const rest = proposals.filter(each => each.key !== other.key);
  return replace(rest, key, proposal => {
    const both = inOrder([proposal, other]);
    const dated = shotsOf(both).filter(isDated).sort(compareShots);
    const undated = shotsOf(both).filter(shot => !isDated(shot));
    return [
      {
        shots: [
          ...dated,
          ...undated.map(shot => ({...shot, when: dated.at(-1)?.when})),
        ],
        ticked: proposal.ticked || other.ticked,
        words: both
          .map(({words}) => words)
          .filter(Boolean)
          .join('\n'),
      },
    ];
  });
}

/** Puts undated shots at noon on that day, or now if that is yet to come. */
export const dateProposal = (
  proposals: Proposals,
  key: string,
  date: string,
  {now, zone}: {now: number; zone: string},
) =>
  replace(proposals, key, proposal => {
    const there = zoneOf(pinOf(proposal), zone);
    const noon = noonOn(date, there);
    const when = inZone(Math.min(noon.occurredAt, now), there);
    return [
      {shots: proposal.shots.map(shot => ({...shot, when})), ticked: true},
    ];
  });
