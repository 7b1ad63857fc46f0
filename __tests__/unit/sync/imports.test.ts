import {anEntry} from '@/__tests__/support/entries';
import {
  at,
  BOTH_ORDERS,
  syncInTurn,
  twoDevices,
} from '@/__tests__/support/sync/devices';
import {sourceId} from '@/domain/sourceId';

const ID = sourceId('day-one/1');

const importAt = ({diary}, time, id = ID) =>
  diary.addImported('entries', [
    anEntry({id, body: 'Imported', updatedAt: at(time)}),
  ]);
const undo = ({diary}, time, id = ID) =>
  diary.undoImported('entries', [id], at(time));

describe.each(BOTH_ORDERS)('when %s', (_, syncBoth) => {
  test('a later import on a second device undoes no edit, and leaves no version', async () => {
    const {a, b} = await twoDevices();
    await importAt(a, '09:00');
    await a.edit(ID, {body: 'Edited'});
    await importAt(b, '12:00');
    await syncBoth(a, b);
    expect([a.entry(ID).body, b.entry(ID).body, ...b.versions()]).toEqual([
      'Edited',
      'Edited',
    ]);
  });

  test('a later import on a second device revives nothing deleted', async () => {
    const {a, b} = await twoDevices();
    await importAt(a, '09:00');
    await a.diary.deleteEntries([ID]);
    await importAt(b, '12:00');
    await syncBoth(a, b);
    for (const device of [a, await b.relaunch()]) {
      expect(device.entry(ID)).toBeUndefined();
      expect(device.diary.canImport('entries', ID)).toBe(false);
    }
  });

  test('an undo spares what another device has edited', async () => {
    const {a, b} = await twoDevices();
    await importAt(a, '09:00');
    await syncInTurn(a, b);
    await b.edit(ID, {body: 'Edited'});
    await undo(a, '09:00');
    await syncBoth(a, b);
    expect(a.entry(ID).body).toBe('Edited');
  });

  test('an undo beats a late place name, and the file can be imported again', async () => {
    const {a, b} = await twoDevices();
    await importAt(a, '09:00');
    await syncInTurn(a, b);
    await b.diary.amend('entries', [ID], () => ({lookedUp: true}));
    await undo(a, '09:00');
    await syncBoth(a, b);
    expect([a.entry(ID), b.entry(ID), b.versions()]).toEqual([
      undefined,
      undefined,
      [],
    ]);

    await importAt(b, '08:00');
    await syncInTurn(b, a);
    expect(a.entry(ID).body).toBe('Imported');
  });
});

test.each([false, true])(
  'our own archive does not revive an entry whose tombstone was dropped (undone first: %s)',
  async undoneFirst => {
    const {a, b} = await twoDevices();
    await a.diary.deleteEntries(['entry']);
    await a.sync();
    if (undoneFirst) {
      await importAt(a, '11:00', 'entry');
      await undo(a, '11:00', 'entry');
      await a.sync();
    }
    await importAt(a, '12:00', 'entry');
    await importAt(a, '12:00', 'new');
    await syncInTurn(a, b);
    for (const {store} of [a, b])
      expect(store.records('entries').map(({id}) => id)).toEqual(['new']);
  },
);
