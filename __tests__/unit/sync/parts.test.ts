import {anAttachment} from '@/__tests__/support/fakeMedia';
import {
  aDevice,
  at,
  BOTH_ORDERS,
  syncInTurn,
  twoDevices,
} from '@/__tests__/support/sync/devices';
import {DAY_MS} from '@/domain/dates';
import {setOwnName} from '@/domain/places/naming';
import {toChange} from '@/domain/records/rows';
import {GROUP_COLORS} from '@/domain/records/schemas';
import {keepAsVersion} from '@/domain/sync/changes';

const TEN_YEARS_ON = at('09:30') + 3650 * DAY_MS;
const FOUND = {placeName: 'Ribeira', autoNamed: true, lookedUp: true};
const WALK = {kind: 'walk', route: '_p~iF~ps|U_ulLnnqC', distanceM: 900};

const reasons = ({store}) => store.records('versions').map(each => each.reason);

async function loseReplyToPush(device) {
  device.relay = async (send, name) => {
    const reply = await send();
    if (name === 'push') throw new Error('Lost');
    return reply;
  };
  await expect(device.sync()).rejects.toThrow('Lost');
  device.relay = send => send();
}

describe.each(BOTH_ORDERS)('when %s', (_, syncBoth) => {
  test.each([
    ['a photo', {}, [anAttachment()]],
    ['a mood', {mood: 'calm'}, []],
    ["Don't resurface", {resurface: false}, []],
    ['a moved pin', {lat: 1, lng: 2}, []],
  ])('a rewrite and %s added later both hold', async (_, fields, media) => {
    const {a, b} = await twoDevices();
    a.clock = at('10:00');
    await a.edit('entry', {body: 'Rewritten'});
    b.clock = at('10:05');
    const opened = b.entry('entry');
    await b.diary.saveEntry({...opened, ...fields}, opened, media);
    await syncBoth(a, b);

    for (const device of [a, b]) {
      expect(device.entry('entry')).toMatchObject({
        body: 'Rewritten',
        ...fields,
      });
      expect(device.store.records('attachments')).toHaveLength(media.length);
      expect(device.versions()).toEqual([]);
    }
  });

  test('a title and a body are one part, dated apart from a later mood', async () => {
    const {a, b} = await twoDevices();
    a.clock = at('10:00');
    await a.edit('entry', {title: 'From A'});
    a.clock = at('10:10');
    await a.edit('entry', {mood: 'calm'});
    b.clock = at('10:05');
    await b.edit('entry', {body: 'From B'});
    await syncBoth(a, b);

    const merged = {title: null, body: 'From B', mood: 'calm'};
    expect(a.entry('entry')).toMatchObject(merged);
    expect(b.store.records('versions')).toMatchObject([
      {reason: 'conflict', entry: {title: 'From A', body: 'Start'}},
    ]);
  });

  test('a reorder of groups revives none, and undoes no rename', async () => {
    const {a, b} = await twoDevices();
    const color = GROUP_COLORS.Red;
    for (const id of ['food', 'work', 'trips'])
      await a.diary.saveGroup({id, name: id, color});
    await syncInTurn(a, b);
    a.clock = at('10:00');
    await a.diary.deleteGroups(['food']);
    await a.diary.saveGroup({id: 'work', name: 'Office', color});
    b.clock = at('11:00');
    await b.diary.moveGroup('food', 2);
    await b.diary.moveGroup('work', 2);
    await syncBoth(a, b);

    for (const {store} of [a, b]) {
      const groups = store.records('groups').sort((x, y) => x.order - y.order);
      expect(groups.map(({name}) => name)).toEqual(['trips', 'Office']);
    }
  });

  test('one save ten years ahead decides no later conflict', async () => {
    const {a, b} = await twoDevices();
    a.clock = TEN_YEARS_ON;
    await a.edit('entry', {body: 'Ahead'});
    await syncInTurn(a, b);

    a.clock = at('10:00');
    await a.edit('entry', {body: 'Old'});
    await a.edit('entry', {body: 'Older'});
    b.clock = at('11:00');
    await b.edit('entry', {body: 'Newer'});
    await syncBoth(a, b);
    expect(a.entry('entry')).toMatchObject({
      body: 'Newer',
      updatedAt: at('11:00'),
    });
    expect(b.versions()).toEqual(['Older']);
  });
});

test('an unsent save from a clock that has since been corrected outranks nothing', async () => {
  const {a, b} = await twoDevices();
  a.clock = TEN_YEARS_ON;
  await a.edit('entry', {body: 'Ahead'});
  a.clock = b.clock = at('11:00');
  await b.edit('entry', {body: 'Newer'});
  await syncInTurn(b, a);
  expect([a.entry('entry').body, ...a.versions()]).toEqual(['Newer', 'Ahead']);
});

test('an edit back to the old value outlasts the push whose reply was lost', async () => {
  const {a, b} = await twoDevices();
  await a.edit('entry', {mood: 'sad'});
  await loseReplyToPush(a);
  await a.edit('entry', {mood: null});
  await syncInTurn(a, b);
  expect([a.entry('entry').mood, b.entry('entry').mood]).toEqual([null, null]);
});

test('an unsent row that lists no parts counts as a change to all of them', async () => {
  const {a, b} = await twoDevices();
  const record = {...b.entry('entry'), mood: 'calm', updatedAt: at('11:00')};
  await b.store.commit(() => [
    toChange('entries', {record, syncState: 'pending', origin: 'edit'}),
  ]);
  a.clock = at('10:00');
  await a.edit('entry', {body: 'Rewritten'});
  await syncInTurn(a, b, a);
  expect(a.entry('entry')).toEqual(record);
  expect(a.versions()).toEqual(['Rewritten']);
});

test("deleting and restoring offline leaves another device's rewrite in place", async () => {
  const {server, a, b} = await twoDevices();
  a.clock = at('10:00');
  await a.edit('entry', {body: 'Start, and more'});
  b.clock = at('11:00');
  await b.diary.deleteEntries(['entry']);
  await b.diary.restoreVersions([b.store.records('versions')[0].id]);
  const c = await aDevice(server);
  await syncInTurn(a, b, c);
  expect([c.entry('entry').body, ...c.versions()]).toEqual(['Start, and more']);
});

test('a switch that is flipped under an open editor outlasts its save', async () => {
  const {a} = await twoDevices();
  const opened = a.entry('entry');
  await a.diary.changeEntries(['entry'], {resurface: false});
  await a.diary.saveEntry({...opened, body: 'Edited'}, opened);
  expect(a.entry('entry')).toMatchObject({body: 'Edited', resurface: false});
  expect(a.versions()).toEqual([]);
});

test("restoring earlier words leaves a star and Don't resurface", async () => {
  const {a} = await twoDevices({body: 'Coffee by the river at dawn'});
  await a.edit('entry', {body: 'x'});
  await a.diary.changeEntries(['entry'], {resurface: false, starred: true});
  await a.diary.restoreVersions([a.store.records('versions')[0].id]);
  expect(a.entry('entry')).toMatchObject({
    body: 'Coffee by the river at dawn',
    resurface: false,
    starred: true,
  });
});

test('restoring words that the device still shows sets them against a rewrite', async () => {
  const {a, b} = await twoDevices();
  await b.store.commit(() =>
    keepAsVersion(b.store, b.entry('entry'), 'conflict'),
  );
  await a.edit('entry', {body: 'Rewritten'});
  b.clock = at('10:00');
  await b.diary.restoreVersions([b.store.records('versions')[0].id]);
  await syncInTurn(a, b, a);
  expect([a.entry('entry').body, ...a.versions()]).toEqual([
    'Start',
    'Rewritten',
  ]);
});

test('clearing only a found place name clears it everywhere', async () => {
  const {a, b} = await twoDevices(FOUND);
  await a.edit('entry', setOwnName(''));
  await b.edit('entry', {mood: 'calm'});
  await syncInTurn(b, a, b);
  expect(b.entry('entry')).toMatchObject({placeName: null, lookedUp: true});
});

test.each([
  ['the text', {body: 'Coffee by the river'}, {body: 'x'}, ['edited']],
  [
    'text with no spaces',
    {body: '京都で朝から雨が降った'},
    {body: '雨'},
    ['edited'],
  ],
  ['a route', WALK, {kind: 'moment', route: null}, ['edited']],
  ['a typo', {body: 'Cofee by teh river'}, {body: 'Coffee by the river'}, []],
  ['nothing', WALK, {route: `${WALK.route}_mqNvxq`}, []],
])('a save that removes %s', async (_, before, fields, kept) => {
  const {a} = await twoDevices(before);
  await a.edit('entry', fields);
  expect(reasons(a)).toEqual(kept);
  expect(a.store.records('versions')).toMatchObject(
    kept.map(() => ({entry: before})),
  );
});
