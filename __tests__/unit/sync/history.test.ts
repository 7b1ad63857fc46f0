import {anEntry} from '@/__tests__/support/entries';
import {groupsNamed} from '@/__tests__/support/groups';
import {
  aDevice,
  at,
  syncInTurn,
  twoDevices,
} from '@/__tests__/support/sync/devices';

const idsOn = ({store}) =>
  store
    .records('entries')
    .map(({id}) => id)
    .sort();

async function writeAndSync(device, ...ids) {
  for (const id of ids) {
    await device.diary.saveEntry(anEntry({id}), null);
    await device.sync();
  }
}

async function aNewDevice(server) {
  const device = await aDevice(server);
  await device.sync();
  return device;
}

test.each([[[]], [['x', 'y', 'z']], [['w', 'x', 'y', 'z']]])(
  'a server restored from a backup gets its entries back, after a stale device wrote %j',
  async stale => {
    const {server, a, b} = await twoDevices();
    const restore = server.takeBackup();
    await writeAndSync(a, 'a', 'b', 'c');
    restore();
    await writeAndSync(b, ...stale);

    await a.sync();
    const all = ['a', 'b', 'c', 'entry', ...stale];
    expect([a, await aNewDevice(server)].map(idsOn)).toEqual([all, all]);
  },
);

test('a record that was rewritten during a pull, and put back by a restore, still arrives', async () => {
  const {server, a, b} = await twoDevices();
  await writeAndSync(a, 'moved');
  const restore = server.takeBackup();
  b.relay = async (send, name) => {
    if (name !== 'readPage') return send();
    await a.edit('moved', {body: 'Rewritten'});
    await a.sync();
    b.relay = (next, later) => {
      if (later === 'readHead') {
        b.relay = last => last();
        restore();
      }
      return next();
    };
    return send();
  };

  await b.sync();
  expect(idsOn(b)).toEqual(['entry', 'moved']);
});

test.each([
  ['as soon as its page has been read', 'readHead', false],
  ['while the pull is cut off', 'readPage', true],
  ['before the device looks again', 'readHead', true],
])(
  'so does one in a long pull, if the restore comes %s',
  async (_when, lastRequest, isCutOff) => {
    const {server, a, b} = await twoDevices();
    await a.diary.put('groups', groupsNamed('Moved', 'Stays'));
    const entries = Array.from({length: 501}, () => anEntry());
    await a.diary.put('entries', entries);
    await a.sync();
    const restore = server.takeBackup();
    const isOver = () => b.store.checkpoint.cursor > 1;
    let pages = 0;
    b.relay = async (send, name) => {
      if (name === 'readPage' && !pages++) {
        await a.diary.put('groups', groupsNamed('MOVED'));
        await a.sync();
      } else if (pages && name === lastRequest) {
        if (!isCutOff) restore();
        else if (name === 'readPage' || isOver()) throw new Error('Cut off');
      }
      return send();
    };
    await b.sync().catch(() => {});

    restore();
    b.relay = send => send();
    await b.sync();
    expect(b.store.record('groups', 'moved')).toBeDefined();
  },
);

test('the repair keeps edits from both histories, and a delete', async () => {
  const {server, a, b} = await twoDevices();
  await writeAndSync(a, 'doomed');
  await b.sync();
  const restore = server.takeBackup();
  a.clock = at('10:00');
  await a.edit('entry', {body: 'Start, and more'});
  await a.diary.deleteEntries(['doomed']);
  await a.sync();
  restore();
  b.clock = at('11:00');
  await b.edit('entry', {mood: 'calm'});
  await syncInTurn(b, a);

  const c = await aNewDevice(server);
  expect(c.store.records('entries')).toMatchObject([
    {body: 'Start, and more', mood: 'calm'},
  ]);
  expect(c.store.records('versions')).toMatchObject([{reason: 'deleted'}]);
});

test('a push that was made on a lost history is refused, though its number fits', async () => {
  const {server, a, b} = await twoDevices();
  const restore = server.takeBackup();
  await writeAndSync(a, 'lost');
  a.relay = async (send, name) => {
    if (name !== 'push') return send();
    a.relay = next => next();
    restore();
    await writeAndSync(b, 'stale');
    return send();
  };
  await writeAndSync(a, 'last');
  expect(idsOn(await aNewDevice(server))).toEqual(idsOn(a));
  expect(idsOn(a)).toEqual(['entry', 'last', 'lost', 'stale']);
});
