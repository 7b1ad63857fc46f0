import fc from 'fast-check';

import {freshColor, groupNameError, planGroupMove} from '@/domain/groups';
import {GROUP_COLORS} from '@/domain/records/schemas';

import {groupsNamed} from '../../support/groups';

const groups = groupsNamed('Food', 'Travel', 'Work');

test.each([
  [' \n ', 'Give the group a name.'],
  ['x'.repeat(32), 'The limit is 30 characters. Remove 2 to save.'],
  [' fOOd ', 'You already have a group called “Food”.'],
  [` ${'x'.repeat(30)} `, null],
])('the name %j gets the message %j', (name, message) => {
  expect(groupNameError(name, groups)).toBe(message);
});

test("a group may keep a name that an import repeated, but not take another's", () => {
  const imported = {...groups[0], id: 'imported'};
  expect(groupNameError('FOOD', [...groups, imported], imported)).toBeNull();
  expect(groupNameError('Work', [...groups, imported], imported)).toMatch(
    /already/,
  );
});

test('a new group is offered a colour that is not in use', () => {
  expect(freshColor(groups)).toBe(GROUP_COLORS.Orange);
});

test('a move writes only the group that moved, and no move writes nothing', () => {
  expect(planGroupMove(groups, 'work', 1)).toEqual([
    {...groups[2], order: 0.5},
  ]);
  expect(planGroupMove(groups, 'work', 2)).toEqual([]);
  expect(planGroupMove(groups, 'work', 3)).toEqual([]);
});

test('a moved group lands where it was put, even among equal orders', () => {
  const sorted = list =>
    list.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  fc.assert(
    fc.property(
      fc.array(fc.nat(4), {minLength: 1}),
      fc.nat(),
      fc.nat(),
      (orders, from, to) => {
        const before = sorted(
          orders.map((order, index) => ({id: String(index), order})),
        );
        const ids = before.map(({id}) => id);
        const [id] = ids.splice(from % before.length, 1);
        ids.splice(to % before.length, 0, id);

        const written = planGroupMove(before, id, to % before.length);
        const after = before.map(
          old => written.find(group => group.id === old.id) ?? old,
        );
        expect(sorted(after).map(group => group.id)).toEqual(ids);
      },
    ),
    {seed: 4, numRuns: 500},
  );
});
