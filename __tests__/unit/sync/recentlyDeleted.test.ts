import {anAttachment} from '@/__tests__/support/fakeMedia';
import {
  at,
  storedText,
  syncInTurn,
  twoDevices,
} from '@/__tests__/support/sync/devices';
import {DAY_MS} from '@/domain/dates';
import {daysLeft} from '@/domain/sync/recentlyDeleted';

async function withDeletedEntry() {
  const devices = await twoDevices({body: 'Secret', lat: 12.3456}, [
    anAttachment({id: 'photo'}),
  ]);
  await devices.a.diary.deleteEntries(['entry']);
  await syncInTurn(devices.a, devices.b);
  return {...devices, items: devices.b.diary.listDeleted()};
}

test('a deleted entry comes back on both devices, with its photo', async () => {
  const {a, b, items} = await withDeletedEntry();
  await b.diary.restoreVersions([items[0].versions[0].id]);
  await syncInTurn(b, a);
  expect(a.entry('entry').body).toBe('Secret');
  expect(a.store.records('attachments')).toHaveLength(1);
  expect(a.diary.listDeleted()).toEqual([]);
});

test('deleting for good leaves no word, coordinate or attachment anywhere', async () => {
  const {server, a, b, items} = await withDeletedEntry();
  await b.diary.deleteForGood(items);
  await b.sync();
  await server.endDeleted();
  await syncInTurn(b, a);
  expect(a.store.records('attachments')).toEqual([]);
  for (const text of [server.text(), storedText(a), storedText(b)])
    expect(text).not.toMatch(/Secret|12\.3456/);
});

test('deleting for good spares an entry that was restored meanwhile', async () => {
  const {a, b, items} = await withDeletedEntry();
  await a.diary.restoreVersions([items[0].versions[0].id]);
  await syncInTurn(a, b);
  await b.diary.deleteForGood(items);
  expect(b.store.records('attachments')).toHaveLength(1);
});

test('deleting for good offline spares the photo of an entry that another device has restored', async () => {
  const {a, b, items} = await withDeletedEntry();
  await a.diary.restoreVersions([items[0].versions[0].id]);
  b.clock = at('12:00');
  await b.diary.deleteForGood(items);
  await syncInTurn(a, b, a);
  for (const {store} of [a, b])
    expect(store.records('attachments')).toHaveLength(1);
});

test.each(['08:00', '12:00'])(
  'words and a photo added offline at %s outlast a deletion for good',
  async time => {
    const {server, a, b} = await twoDevices();
    b.clock = at(time);
    const entry = b.entry('entry');
    await b.diary.saveEntry({...entry, body: 'New'}, entry, [
      anAttachment({id: 'new'}),
    ]);
    a.clock = at('10:00');
    await a.diary.deleteEntries(['entry']);
    await a.diary.deleteForGood(a.diary.listDeleted());
    await syncInTurn(a, b);
    await server.endDeleted();
    await a.sync();
    expect([a.entry('entry')?.body, ...a.versions()]).toContain('New');
    expect(a.store.records('attachments')).toMatchObject([{id: 'new'}]);
  },
);

test('no later edit revives an attachment whose file is gone', async () => {
  const photo = anAttachment({id: 'photo'});
  const {a, b} = await twoDevices({}, [photo]);
  await a.diary.remove('attachments', ['photo']);
  b.clock = at('12:00');
  await b.diary.put('attachments', [{...photo, order: 1}]);
  await syncInTurn(a, b);
  await b.diary.saveEntry(b.entry('entry'), b.entry('entry'), [
    {...photo, remotePath: 'up'},
  ]);
  expect(b.store.records('attachments')).toEqual([]);
});

test('a removed photo returns to the end of its entry, if there is room', async () => {
  const ten = Array.from({length: 10}, (_, order) => anAttachment({order}));
  const {a} = await twoDevices({}, [
    ...ten,
    anAttachment({id: 'removed', removedAt: at('08:00')}),
  ]);
  expect(a.diary.listDeleted()).toMatchObject([{id: 'removed'}]);
  await expect(a.diary.restoreAttachment('removed')).rejects.toThrow(
    'already has 10',
  );

  await a.diary.remove('attachments', [ten[0].id]);
  await a.diary.restoreAttachment('removed');
  expect(a.store.row('attachments', 'removed').record).toMatchObject({
    removedAt: null,
    order: 10,
  });
});

test('a removed photo waits for its deleted entry to be restored', async () => {
  const {a} = await twoDevices({}, [
    anAttachment({id: 'removed', removedAt: at('08:00')}),
  ]);
  await a.diary.deleteEntries(['entry']);
  await expect(a.diary.restoreAttachment('removed')).rejects.toThrow(
    'Restore that first',
  );
});

test('the days left run from 30 to 0, whatever the clocks say', () => {
  expect(
    [-5, 0, 1, 29.5, 30, 40].map(days => daysLeft(0, days * DAY_MS)),
  ).toEqual([30, 30, 29, 1, 0, 0]);
});

test('a deleted entry comes back as it was, and not with the words that once lost a conflict', async () => {
  const {a, b} = await twoDevices();
  b.clock = at('10:00');
  await b.edit('entry', {body: 'Earlier'});
  a.clock = at('10:05');
  await a.edit('entry', {body: 'Later'});
  b.clock = at('10:10');
  await b.edit('entry', {mood: 'calm'});
  await syncInTurn(a, b);

  const {undo} = await b.diary.deleteSeveral(['entry']);
  await undo();
  expect(b.entry('entry').body).toBe('Later');
  expect(b.versions()).toEqual(['Earlier']);
});
