import {anEntry, UID} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {
  aDevice,
  storedText,
  syncInTurn,
  twoDevices,
} from '@/__tests__/support/sync/devices';
import {createMemoryServer} from '@/__tests__/support/sync/memoryServer';
import {TimeoutError} from '@/services/backend/timeout';
import {explainStuck, stuckRecords} from '@/services/sync/stuck';

const many = (length, fields = {}) =>
  Array.from({length}, () => anEntry(fields));
const asDocument = data => ({collection: 'entries', id: data.id, data});

async function serverWith(entries) {
  const server = createMemoryServer(UID);
  await server.openAccount();
  server.write(entries.map(asDocument));
  return server;
}

test('a sync with nothing new is one read, and looks at no row', async () => {
  const {a} = await twoDevices();
  const rows = jest.spyOn(a.store, 'rows');
  a.requests.length = 0;
  await a.sync();
  expect(a.requests).toEqual(['readHead']);
  expect(a.unsynced()).toBe(0);
  expect(rows).not.toHaveBeenCalled();
});

test('a first pull of 1,200 that is cut after 500 goes on from there', async () => {
  const device = await aDevice(await serverWith(many(1200)));
  device.relay = send =>
    device.store.rows('entries').length
      ? Promise.reject(new Error('Cut'))
      : send();
  await expect(device.sync()).rejects.toThrow('Cut');
  expect(device.store.checkpoint).toMatchObject({
    cursor: 0,
    firstPullCount: 500,
    syncedAt: null,
  });

  const resumed = await device.relaunch();
  await resumed.sync();
  expect(resumed.store.records('entries')).toHaveLength(1200);
  expect(resumed.pullProgress).toEqual([
    ...[500, 1000, 1200].map(done => ({done, total: 1200})),
    null,
  ]);
});

test('on a link that is cut after 300 entries, all arrive and the unsent one goes up', async () => {
  const server = await serverWith(many(600));
  const device = await aDevice(server);
  await device.diary.saveEntry(anEntry(), null);
  device.relay = async send => {
    const reply = await send();
    if (reply.length > 300) throw new Error('Connection reset');
    return reply;
  };
  await expect(device.sync()).rejects.toThrow('reset');
  await device.sync();
  expect(device.store.records('entries')).toHaveLength(601);
  expect(await server.countEntries()).toBe(601);
});

test('an edit made during a push goes up after it', async () => {
  const {a, b} = await twoDevices();
  await a.edit('entry', {body: 'First'});
  a.relay = async (send, name) => {
    if (name === 'push' && a.entry('entry').body === 'First')
      await a.edit('entry', {body: 'Second'});
    return send();
  };
  await syncInTurn(a, b);
  expect(b.entry('entry').body).toBe('Second');
});

test('batches are bounded in records and in length, and halve on a slow link', async () => {
  const {server, a} = await twoDevices();
  const push = jest.spyOn(server, 'push');
  const sizes = () =>
    push.mock.calls.splice(0).map(([, batch]) => batch.length);

  await a.diary.put('entries', many(25, {route: 'x'.repeat(100_000)}));
  await a.sync();
  expect(sizes()).toEqual([10, 10, 5]);

  await a.diary.put('entries', many(250));
  push.mockRejectedValueOnce(new TimeoutError());
  await expect(a.sync()).rejects.toThrow(TimeoutError);
  await a.sync();
  expect(sizes()).toEqual([200, 100, 100, 50]);
});

test('a refused record is reported alone, and goes up once it is corrected', async () => {
  const {a, b} = await twoDevices();
  const bad = anEntry({title: 'x'.repeat(101)});
  await a.diary.put('entries', [...many(130), bad, ...many(169)]);
  await syncInTurn(a, b);

  expect(b.store.records('entries')).toHaveLength(300);
  expect(a.store.row('entries', bad.id).syncState).toBe('error');
  expect(stuckRecords(a.store).map(explainStuck)).toEqual([
    expect.stringContaining('“title”'),
  ]);

  await a.edit(bad.id, {title: 'Short'});
  await syncInTurn(a, b);
  expect(b.entry(bad.id).title).toBe('Short');
  expect(stuckRecords(a.store)).toEqual([]);
});

test('a pulled record that does not parse is set aside, and never overwritten', async () => {
  const {server, a} = await twoDevices();
  const later = {...a.entry('entry'), body: 'From a later app', mood: 'giddy'};
  server.write([later, anEntry({id: 'fine'})].map(asDocument));
  await a.sync();
  expect(a.entry('fine')).toBeDefined();
  expect(stuckRecords((await a.relaunch()).store)).toMatchObject([
    {id: 'entry', cause: 'unreadable'},
  ]);

  await a.edit('entry', {body: 'From this app'});
  await a.engine.retryStuck();
  expect(stuckRecords(a.store)).toMatchObject([{cause: 'held'}]);
  expect(server.text()).toContain('From a later app');

  server.write([asDocument({...later, mood: 'happy'})]);
  await a.sync();
  expect(stuckRecords(a.store)).toEqual([]);
  expect([a.entry('entry').body, ...a.versions()]).toEqual([
    'From this app',
    'From a later app',
  ]);
});

test('fields that this version does not know survive an edit', async () => {
  const server = await serverWith([anEntry({id: 'entry', soundtrack: 'Fado'})]);
  const device = await aDevice(server);
  await device.sync();
  await device.edit('entry', {body: 'Edited'});
  await device.sync();
  expect(await server.readDocuments('entries', ['entry'])).toMatchObject([
    {data: {body: 'Edited', soundtrack: 'Fado'}},
  ]);
});

test('a reply that comes after the stop writes nothing', async () => {
  const {a, b} = await twoDevices();
  await a.edit('entry', {body: 'Too late'});
  await a.sync();
  let before;
  b.relay = async send => {
    const reply = await send();
    before = storedText(b);
    if (reply.length) b.engine.stop();
    return reply;
  };
  await expect(b.sync()).rejects.toThrow('stopped');
  expect(storedText(b)).toBe(before);
});

test('an account that is being deleted halts the sync, and marks no record', async () => {
  const {server, a} = await twoDevices();
  await a.edit('entry', {body: 'Unsent'});
  a.relay = (send, name) => {
    if (name === 'push') server.markForDeletion();
    return send();
  };
  await expect(a.sync()).rejects.toMatchObject({halt: 'being-deleted'});
  expect(a.store.row('entries', 'entry').syncState).toBe('pending');
});

test('a diary that the server removed is kept, and goes up only when asked', async () => {
  const {server, a, b} = await twoDevices({}, [anAttachment({id: 'photo'})]);
  await a.diary.amend('attachments', ['photo'], () => ({remotePath: 'up'}));
  await a.diary.put('entries', [anEntry({id: 'gone', body: 'Deleted'})]);
  await a.diary.deleteEntries(['gone']);
  await a.sync();
  server.removeDiary();
  await expect(a.sync()).rejects.toMatchObject({halt: 'diary-removed'});
  expect(server.text()).toBe('');

  await a.engine.backUpAgain();
  await b.engine.backUpAgain();
  const newcomer = await aDevice(server);
  await newcomer.sync();
  expect(newcomer.entry('entry')).toEqual(a.entry('entry'));
  expect(newcomer.store.records('attachments')).toMatchObject([
    {remotePath: null},
  ]);
  expect(newcomer.versions()).toEqual(['Deleted']);
  expect(await server.readDocuments('entries', ['gone'])).toMatchObject([
    {data: {deleted: true}},
  ]);
});

test("another account on the same device sees and sends none of the first one's rows", async () => {
  const {a} = await twoDevices();
  await a.diary.put('entries', many(3));
  const server = createMemoryServer('other');
  const other = await aDevice(server, {storage: a.storage, uid: 'other'});
  await other.sync();
  expect([other.store.rows('entries'), server.text()]).toEqual([[], '']);
  expect((await a.relaunch()).unsynced()).toBe(3);
});
