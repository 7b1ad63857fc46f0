import fc from 'fast-check';

import {PagedTable} from '@/services/storage/pagedTable';

import {createMemoryStorage} from '../../support/memoryStorage';

const open = async storage =>
  new PagedTable(storage, 'notes/', row => row.id).load(
    await storage.getAllKeys(),
  );
const write = (table, ...rows) =>
  table.write(new Map(rows.map(row => [row.id, row])));
const note = (id, length = 1000, mark = 0) => ({
  id: String(id),
  mark,
  text: 'x'.repeat(length),
});
const notes = count => Array.from({length: count}, (_, id) => note(id));
const marks = table => new Map(table.all().map(({id, mark}) => [id, mark]));

test.each([100, 20_000])(
  'changing one of %i rows writes one bounded page',
  async count => {
    const storage = createMemoryStorage();
    const table = await open(storage);
    await write(table, ...notes(count));

    const setItem = jest.spyOn(storage, 'setItem');
    await write(table, note(42, 1500));
    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setItem.mock.calls[0][1].length).toBeLessThan(110_000);
  },
);

test.each([
  ['cut short', json => json.slice(0, 500)],
  ['of a later format', json => json.replace('"format":1', '"format":2')],
  ['holding something else', () => '{"format":1,"rows":[null]}'],
  ['too big to read', json => json + ' '.repeat(3_000_000)],
])('a page that is %s is reported and never overwritten', async (_, damage) => {
  const storage = createMemoryStorage();
  await write(await open(storage), ...notes(150));
  const damaged = damage(storage.values.get('notes/1'));
  storage.values.set('notes/1', damaged);

  const table = await open(storage);
  expect(table.damaged).toEqual(['notes/1']);
  expect(table.get('0')).toEqual(note(0));

  await write(table, note('new'), note(149));
  expect(storage.values.get('notes/1')).toBe(damaged);
  expect((await open(storage)).get('new')).toEqual(note('new'));
});

test('a failed write changes nothing in memory', async () => {
  const storage = createMemoryStorage();
  const table = await open(storage);
  await write(table, note('a'));
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(write(table, note('a', 5), note('b'))).rejects.toThrow(
    'disk is full',
  );
  expect(table.all()).toEqual([note('a')]);
});

test('through growing rows, failed writes and relaunches, disk and memory hold just what was reported stored', async () => {
  const change = fc.tuple(
    fc.nat(11),
    fc.constantFrom(null, 10, 20_000, 20_000, 90_000, 250_000),
  );
  const step = fc.record({
    changes: fc.array(change, {minLength: 1, maxLength: 6}),
    writesAllowed: fc.constantFrom(0, 1, 2, Infinity, Infinity),
    relaunch: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 8, maxLength: 14}),
      async steps => {
        const disk = createMemoryStorage();
        let allowance = 0;
        const limited =
          method =>
          (...args) =>
            allowance-- > 0
              ? disk[method](...args)
              : Promise.reject(new Error('cut'));
        const storage = {
          ...disk,
          setItem: limited('setItem'),
          multiRemove: limited('multiRemove'),
        };
        const expected = new Map();
        let table = await open(storage);

        for (const [
          mark,
          {changes, writesAllowed, relaunch},
        ] of steps.entries()) {
          allowance = writesAllowed;
          const rows = new Map(
            changes.map(([id, length]) => [
              String(id),
              length && note(id, length, mark),
            ]),
          );
          await table
            .write(rows, ({id, after}) =>
              after ? expected.set(id, after.mark) : expected.delete(id),
            )
            .then(
              () =>
                rows.forEach((row, id) =>
                  expect(expected.get(id)).toBe(row?.mark),
                ),
              error => expect(error.message).toBe('cut'),
            );
          const reopened = await open(storage);
          expect(marks(table)).toEqual(expected);
          expect(marks(reopened)).toEqual(expected);
          if (relaunch) table = reopened;
        }
      },
    ),
    {seed: 1, numRuns: 120},
  );
});
