import {describeExcess, LIMITS} from './limits';
import {countBy} from './lists';
import {GROUP_COLORS, type Group} from './records/schemas';
import {isBlank, oneLine, wellFormed} from './text';
import type {Timeline} from './timeline';

export const tidyGroupName = (typed: string) =>
  oneLine(wellFormed(typed)).normalize();

/** Two names are the same if their keys are. */
export const groupNameKey = (name: string) => tidyGroupName(name).toLowerCase();

export const sortGroups = (groups: Group[]) =>
  groups.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

/** `renamed` is the group that is to bear the name, unless it is a new one. */
export function groupNameError(
  typed: string,
  groups: readonly Group[],
  renamed?: Group,
) {
  const name = tidyGroupName(typed);
  if (isBlank(name)) return 'Give the group a name.';
  const excess = describeExcess(name.length, LIMITS.groupName);
  if (excess) return excess;
  const hasName = (group: Group) =>
    groupNameKey(group.name) === groupNameKey(name);
  // An import or a second phone can repeat a name, which must not block a new colour.
  if (renamed && hasName(renamed)) return null;
  const twin = groups.find(hasName);
  return twin ? `You already have a group called “${twin.name}”.` : null;
}

/** The colour that the fewest groups have. */
export function freshColor(groups: readonly Group[]) {
  const uses = (color: string) =>
    groups.filter(group => group.color === color).length;
  return Object.values(GROUP_COLORS).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}

/**
 * The groups to write so that one stands at a new position. It takes an order
 * between its neighbours', since rewriting them could undo another phone's edit.
 */
export function planGroupMove(
  groups: readonly Group[],
  id: string,
  position: number,
): Group[] {
  const moved = groups.find(group => group.id === id);
  if (!moved || !groups[position] || groups[position] === moved) return [];

  const rest = groups.filter(group => group !== moved);
  const above = rest[position - 1]?.order ?? rest[0].order - 2;
  const below = rest[position]?.order ?? above + 2;
  const order = (above + below) / 2;
  if (above < order && order < below) return [{...moved, order}];

  // There is no room between them, so all are numbered afresh.
  rest.splice(position, 0, moved);
  return rest.flatMap((group, index) =>
    group.order === index ? [] : {...group, order: index},
  );
}

export const countByGroup = (timeline: Timeline) =>
  countBy(timeline, entry => entry.groupId);
