import {anEntry, UID} from '@/__tests__/support/entries';
import {aDevice, syncInTurn} from '@/__tests__/support/sync/devices';
import {createEmulatorServer} from '@/__tests__/support/sync/emulatorServer';
import {createMemoryServer} from '@/__tests__/support/sync/memoryServer';
import {DEFAULT_PREFERENCES} from '@/domain/preferences';
import {tombstoneOf} from '@/domain/records/rows';

describe.each([
  ["the soak's server", () => ({...createMemoryServer(UID), uid: UID})],
  ['Firestore', createEmulatorServer],
])('%s', (_, create) => {
  let server;
  let diaryId;

  const entry = (id, fields = {}) =>
    anEntry({id, userId: server.uid, ...fields});
  const push = (seq, ...entries) =>
    server.push(
      {diaryId, seq},
      entries.map(data => ({collection: 'entries', id: data.id, data})),
    );
  const page = (request = {}) =>
    server.readPage({
      collection: 'entries',
      cursor: 0,
      head: 99,
      size: 99,
      ...request,
    });
  const ids = async request => (await page(request)).map(({id}) => id).join('');

  beforeEach(async () => {
    server = await create();
    expect(await server.readHead()).toBeUndefined();
    await server.openAccount();
    ({diaryId} = await server.readHead());
  });
  afterEach(() => server.close?.());

  test('keeps one user record, whose preferences change without moving the head', async () => {
    await server.updateUser({themePref: 'dark'});
    await server.openAccount();
    expect(await server.readHead()).toMatchObject({
      ...DEFAULT_PREFERENCES,
      themePref: 'dark',
      pendingDelete: false,
      diaryId,
      seq: 0,
    });
  });

  test('gives back what was pushed, and counts the entries that are not deleted', async () => {
    const kept = entry('a', {body: '京都 😀\n"quoted"', lat: -0.5});
    expect(await push(1, kept, tombstoneOf(entry('b')))).toBe(true);
    const document = {collection: 'entries', id: 'a', seq: 1, data: kept};
    const missing = Array.from({length: 40}, (_, index) => `missing-${index}`);
    expect((await page())[0]).toEqual(document);
    expect(await server.readDocuments('entries', [...missing, 'a'])).toEqual([
      document,
    ]);
    expect(await server.countEntries()).toBe(1);
  });

  test('refuses the whole of a stale, skipping, foreign or invalid batch, and logs none of it', async () => {
    const warn = jest.spyOn(console, 'warn');
    await push(1, entry('a'));
    expect([
      await push(1, entry('b')),
      await push(3, entry('b')),
      await push(2, entry('b'), entry('c', {lat: 91})),
      await push(2, entry('b'), entry('c', {route: [[1, 2]]})),
      await push(2, entry('b'), entry('c', {userId: 'stranger'})),
      await server.push({diaryId: 'another', seq: 2}, []),
    ]).not.toContain(true);
    expect([await ids(), (await server.readHead()).seq]).toEqual(['a', 1]);
    expect(warn).not.toHaveBeenCalled();
  });

  test('pages by seq and then by id, within a batch too', async () => {
    await push(1, entry('d'), entry('a'), entry('B'), entry('c'));
    await push(2, entry('a'), entry('e'));
    expect(await ids()).toBe('Bcdae');
    expect(await ids({head: 1})).toBe('Bcd');
    expect(await ids({cursor: 1})).toBe('ae');
    expect(await ids({after: {seq: 1, id: 'c'}, size: 2})).toBe('da');
    const range = {collection: 'entries', cursor: 0, head: 2};
    expect([
      await server.countRange(range),
      await server.countRange({...range, head: 1, after: {seq: 1, id: 'c'}}),
    ]).toEqual([5, 1]);
  });

  test('takes a marked batch only on top of the last mark, and remembers each', async () => {
    const pushMarked = (seq, mark, previousMark) =>
      server.push({diaryId, seq, mark, previousMark}, []);
    expect([
      await pushMarked(1, 'first', null),
      await pushMarked(2, 'stale', null),
      await pushMarked(2, 'stale', 'lost'),
      await pushMarked(2, 'second', 'first'),
    ]).toEqual([true, false, false, true]);
    expect(
      await Promise.all(['first', 'second', 'stale'].map(server.hasMark)),
    ).toEqual([true, true, false]);
  });

  test('refuses alone an imported record whose id is __x__', async () => {
    const {diary, store, sync} = await aDevice(server, server);
    await diary.addImported('entries', [entry('__x__'), entry('fine')]);
    await sync();
    expect(await ids()).toBe('fine');
    expect(store.row('entries', '__x__').syncState).toBe('error');
  });

  test('lets three racing devices agree, around one bad record', async () => {
    const devices = await Promise.all(
      [0, 1, 2].map(() => aDevice(server, server)),
    );
    await devices[0].diary.put('entries', [entry('bad', {mood: 'giddy'})]);
    await Promise.all(
      devices.map(async ({diary, sync}, device) => {
        await diary.put('entries', [
          entry(`${device}-a`, {tzOffsetMin: -0}),
          entry(`${device}-b`),
        ]);
        // Under contention a request may fail outright. The app tries again too.
        await sync().catch(() => {});
      }),
    );
    await syncInTurn(...devices, ...devices);
    expect(devices.map(({store}) => store.records('entries').length)).toEqual([
      7, 6, 6,
    ]);
    expect(devices.map(device => device.unsynced())).toEqual([1, 0, 0]);
  });
});
