import {anAttachment} from '@/__tests__/support/fakeMedia';
import {
  aDevice,
  at,
  BOTH_ORDERS,
  syncInTurn,
  twoDevices,
} from '@/__tests__/support/sync/devices';

const NAMED = {
  placeName: 'Ribeira',
  autoNamed: true,
  city: 'Porto',
  countryCode: 'PT',
  lookedUp: true,
};
const name = ({diary}) => diary.amend('entries', ['entry'], () => NAMED);
const isTold = ({store}) => store.rows('versions').some(row => row.unread);

describe.each(BOTH_ORDERS)('when %s', (_, syncBoth) => {
  test('the later edit wins on both, the other is kept, and both are told', async () => {
    const {a, b} = await twoDevices();
    a.clock = at('10:00');
    await a.edit('entry', {body: 'Start, and a paragraph'});
    b.clock = at('10:05');
    await b.edit('entry', {body: 'Start again', mood: 'calm'});
    await syncBoth(a, b);

    for (const device of [a, b]) {
      expect(device.entry('entry')).toMatchObject({
        body: 'Start again',
        mood: 'calm',
      });
      expect(device.versions()).toEqual(['Start, and a paragraph']);
      expect(isTold(device)).toBe(true);
      expect(device.unsynced()).toBe(0);
    }
  });

  test('words that lose to a delete wait in Recently deleted', async () => {
    const {a, b} = await twoDevices();
    await a.edit('entry', {body: 'Last words'});
    b.clock = at('10:05');
    await b.diary.deleteEntries(['entry']);
    await syncBoth(a, b);

    for (const device of [a, b]) {
      expect(device.store.rows('entries')).toEqual([]);
      expect(device.diary.listDeleted()).toHaveLength(1);
      expect(device.versions().sort()).toEqual(['Last words', 'Start']);
    }
  });

  test('an edit made after a delete brings the entry back', async () => {
    const {a, b} = await twoDevices();
    await a.diary.deleteEntries(['entry']);
    b.clock = at('10:05');
    await b.edit('entry', {body: 'Still wanted'});
    await syncBoth(a, b);
    expect(a.entry('entry').body).toBe('Still wanted');
  });

  test('a delete made on both devices is listed once', async () => {
    const {a, b} = await twoDevices();
    await a.diary.deleteEntries(['entry']);
    b.clock = at('10:05');
    await b.diary.deleteEntries(['entry']);
    await syncBoth(a, b);
    expect([a.versions(), b.versions()]).toEqual([['Start'], ['Start']]);
  });

  test('a late place name joins an edit, and leaves no version', async () => {
    const {a, b} = await twoDevices();
    await b.edit('entry', {body: 'Edited'});
    a.clock = at('11:00');
    await name(a);
    await syncBoth(a, b);

    for (const device of [a, b]) {
      expect(device.entry('entry')).toMatchObject({body: 'Edited', ...NAMED});
      expect(device.versions()).toEqual([]);
    }
  });

  test('a late place name does not revive a deleted entry', async () => {
    const {a, b} = await twoDevices();
    await b.diary.deleteEntries(['entry']);
    await name(a);
    await syncBoth(a, b);
    expect(a.entry('entry')).toBeUndefined();
    expect(a.versions()).toEqual(['Start']);
  });

  test('a finished upload and a reordering both hold', async () => {
    const photo = anAttachment();
    const {a, b} = await twoDevices({}, [photo]);
    await a.diary.amend('attachments', [photo.id], () => ({remotePath: 'up'}));
    await b.diary.put('attachments', [{...photo, order: 3}]);
    await syncBoth(a, b);
    for (const {store} of [a, b])
      expect(store.records('attachments')).toMatchObject([
        {remotePath: 'up', order: 3},
      ]);
  });
});

test('an edit on a clock that is an hour slow still replaces what it was made on', async () => {
  const {a, b} = await twoDevices({body: 'one'});
  b.clock = at('08:00');
  await b.edit('entry', {body: 'two'});
  expect(b.entry('entry').updatedAt).toBeGreaterThan(
    a.entry('entry').updatedAt,
  );
  await syncInTurn(b, a);
  expect([a.entry('entry').body, b.entry('entry').body]).toEqual([
    'two',
    'two',
  ]);
  expect(a.versions()).toEqual([]);
});

test('on a tie the edit that the server has wins, and the other is kept', async () => {
  const {a, b} = await twoDevices();
  await a.edit('entry', {body: 'From A'});
  await b.edit('entry', {body: 'From B'});
  await syncInTurn(a, b, a);
  expect(b.entry('entry').body).toBe('From A');
  expect(a.versions()).toEqual(['From B']);
});

test('what arrives under an open editor is kept, unless it is only a place name', async () => {
  const {a, b} = await twoDevices();
  const first = a.entry('entry');
  await name(a);
  await a.diary.saveEntry({...first, body: 'Mine'}, first);
  expect(a.entry('entry')).toMatchObject({body: 'Mine', ...NAMED});
  expect(a.versions()).toEqual([]);

  await syncInTurn(a, b);
  const second = a.entry('entry');
  await b.edit('entry', {body: 'Theirs'});
  await syncInTurn(b, a);
  await a.diary.saveEntry({...second, body: 'Mine again'}, second);
  expect(a.versions()).toEqual(['Theirs']);
});

test('a save that changes no word leaves what arrived under the editor in place', async () => {
  const {a, b} = await twoDevices();
  const opened = a.entry('entry');
  await b.edit('entry', {body: 'Theirs'});
  await syncInTurn(b, a);
  await a.diary.saveEntry(opened, opened);
  expect(a.unsynced()).toBe(0);

  await a.diary.saveEntry(opened, opened, [anAttachment()]);
  expect([a.entry('entry').body, ...a.versions()]).toEqual(['Theirs']);
  expect(a.store.records('attachments')).toHaveLength(1);
});

test('a lost reply followed by another edit is no conflict', async () => {
  const {a} = await twoDevices();
  await a.edit('entry', {body: 'Sent'});
  a.relay = (send, request) =>
    send().then(reply =>
      request === 'push' ? Promise.reject(new Error('Lost')) : reply,
    );
  await expect(a.sync()).rejects.toThrow('Lost');

  const relaunched = await a.relaunch();
  await relaunched.edit('entry', {body: 'Rewritten'});
  await relaunched.sync();
  expect(relaunched.entry('entry').body).toBe('Rewritten');
  expect(relaunched.versions()).toEqual([]);
});

test('a restored version trades places with the entry, and old news stays quiet', async () => {
  const {server, a, b} = await twoDevices();
  await a.edit('entry', {body: 'Winner'});
  await b.edit('entry', {body: 'Loser'});
  await syncInTurn(a, b, a);
  const [{id}] = b.store.records('versions');

  await a.diary.dismissConflicts(['entry']);
  const newcomer = await aDevice(server);
  await newcomer.sync();
  expect(
    [await a.relaunch(), await b.relaunch(), newcomer].map(isTold),
  ).toEqual([false, true, false]);

  await b.diary.restoreVersions([id]);
  await syncInTurn(b, a);
  expect(a.entry('entry').body).toBe('Loser');
  expect(a.versions()).toEqual(['Winner']);
});
