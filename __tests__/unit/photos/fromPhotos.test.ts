import fc from 'fast-check';

import {atOffset, MINUTE_MS} from '@/domain/dates';
import {groupShots} from '@/domain/photos/grouping';
import {
  canMerge,
  changeProposal,
  dateProposal,
  dropShot,
  mergeProposals,
  pinOf,
  splitProposal,
} from '@/domain/photos/proposals';
import {undoPastImport} from '@/services/import/importFlow';
import {reviewAgain} from '@/services/photos/addRoll';

import {UID} from '../../support/entries';
import {
  add,
  choose,
  diaryOf,
  edit,
  leave,
  mediaCounts,
  rollOf,
  sizes,
} from '../../support/fromPhotos';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {onDevice} from '../../support/nodeEditing';
import {servingSites} from '../../support/places';
import {aBurst, aPhoto, JAPAN, SPOTS} from '../../support/roll';
import {createMemoryServer} from '../../support/sync/memoryServer';

test("offline, 40 photos become ten entries on Japan's clock, and leave no picked file behind", async () => {
  const account = await choose([...JAPAN].reverse());
  const {receipt} = await add(account);
  await leave(account);

  expect(receipt).toMatchObject({imported: 10, photos: 40, leftOut: []});
  expect(mediaCounts(account)).toEqual([6, 2, 3, 1, 5, 7, 4, 3, 4, 5]);
  expect(diaryOf(account).entries.at(-1)).toMatchObject({
    occurredAt: Date.parse('2024-12-01T00:15Z'),
    tzOffsetMin: 540,
    lat: expect.closeTo(SPOTS.asakusa.lat, 4),
    lookedUp: false,
    groupId: diaryOf(account).groups[0].id,
  });
  expect(diaryOf(account).groups).toMatchObject([{name: 'December 2024'}]);
  expect(onDevice(account).join()).not.toContain('cache/');
});

test('entries and their group are named by the place lookup', async () => {
  const call = servingSites([{name: 'Nara', countryCode: 'JP', ...SPOTS.nara}]);
  const account = await choose(
    [aPhoto('2024-12-10 10:00', SPOTS.nara)],
    await anAccount({call}),
  );
  await add(account);
  expect(diaryOf(account)).toMatchObject({
    entries: [{placeName: 'Nara', city: 'Nara', autoNamed: true}],
    groups: [{name: 'Nara 2024'}],
  });
});

test('a photo without a position joins its nearer neighbour in time, on the same clock', async () => {
  const account = await choose([
    aPhoto('2024-12-01 09:00', SPOTS.asakusa),
    aPhoto('2024-12-01 10:40'),
    aPhoto('2024-12-01 11:00', SPOTS.shibuya),
    aPhoto('2024-12-01 02:10', null, {offset: '+00:00'}),
    aPhoto('2024-12-20 11:00'),
  ]);
  const [, shibuya, alone] = rollOf(account).proposals;
  expect(sizes(account)).toEqual([1, 3, 1]);
  expect(shibuya.shots.map(({when}) => when.tzOffsetMin)).toEqual([
    540, 540, 540,
  ]);
  expect(pinOf(alone)).toBeUndefined();
});

test('more than ten at one visit are cut at the longest pause', async () => {
  const account = await choose([
    ...aBurst('2024-12-01 09:00', SPOTS.asakusa, 4),
    ...aBurst('2024-12-01 10:00', SPOTS.asakusa, 9),
  ]);
  expect(sizes(account)).toEqual([4, 9]);
});

test('any roll is grouped with each shot once, at most ten together, and never across two days', () => {
  const aShot = fc.record({
    minute: fc.option(fc.nat(4000), {nil: undefined}),
    point: fc.constantFrom(undefined, SPOTS.asakusa, SPOTS.asakusa, SPOTS.nara),
    added: fc.constantFrom(undefined, undefined, 'here'),
  });
  fc.assert(
    fc.property(fc.array(aShot, {maxLength: 120, size: 'max'}), drawn => {
      const groups = groupShots(
        drawn.map(({minute, ...rest}, key) => ({
          ...rest,
          key,
          when:
            minute === undefined
              ? undefined
              : atOffset(minute * MINUTE_MS, 540),
        })),
      );
      expect(
        groups
          .flat()
          .map(({key}) => key)
          .sort((a, b) => a - b),
      ).toEqual([...drawn.keys()]);
      for (const group of groups) {
        expect(group.length).toBeLessThanOrEqual(10);
        expect(new Set(group.map(({when}) => when?.localDate)).size).toBe(1);
      }
    }),
    {seed: 16, numRuns: 100},
  );
});

test('a photo without a date waits unticked until it is given one', async () => {
  const account = await choose([aPhoto('2024-12-01 09:00'), aPhoto()]);
  const [undated] = rollOf(account).proposals;
  expect(undated.ticked).toBe(false);

  edit(account, all =>
    dateProposal(all, undated.key, '2024-12-03', {
      now: Date.now(),
      zone: 'UTC',
    }),
  );
  await add(account);
  expect(diaryOf(account).entries.map(({localDate}) => localDate)).toEqual([
    '2024-12-03',
    '2024-12-01',
  ]);
});

test('proposals are unticked, merged, split, thinned and given a line, and more photos undo none of it', async () => {
  const account = await choose(JAPAN.slice(0, 12));
  edit(account, all => changeProposal(all, all[3].key, {ticked: false}));
  edit(account, all => changeProposal(all, all[1].key, {words: 'Neon'}));
  edit(account, all => mergeProposals(all, all[1].key, all[0]));
  expect(canMerge(...rollOf(account).proposals)).toBe(false);
  edit(account, all => splitProposal(all, all[1].key, 1));
  edit(account, all => dropShot(all, all[0].key, all[0].shots[0]));
  await choose(JAPAN.slice(11, 17), account);

  await add(account);
  expect(mediaCounts(account)).toEqual([7, 1, 2, 5]);
  expect(diaryOf(account).entries.at(-1)).toMatchObject({
    body: 'Neon',
    occurredAt: Date.parse('2024-12-01T00:20Z'),
  });
});

test('photos that were added before start unticked, under any name and among any others', async () => {
  const account = await choose([JAPAN[1], JAPAN[3]]);
  await add(account);
  await leave(account);

  await choose(
    JAPAN.slice(0, 6).map(file => ({...file, name: `copy of ${file.name}`})),
    account,
  );
  expect(rollOf(account).proposals).toMatchObject([
    {ticked: true, shots: {length: 4}},
    {ticked: false, shots: [{added: 'here'}, {added: 'here'}]},
  ]);

  edit(account, all => changeProposal(all, all[1].key, {ticked: true}));
  await add(account);
  expect(mediaCounts(account)).toEqual([4, 2, 2]);
});

test('Undo takes entries and group away, and they can be added again', async () => {
  const account = await choose(JAPAN.slice(0, 8));
  const {past} = await add(account);
  await undoPastImport(account, past, () => {});
  expect(diaryOf(account)).toMatchObject({entries: [], groups: []});

  await reviewAgain(account);
  await add(account);
  expect(mediaCounts(account)).toEqual([6, 2]);
});

describe('a line that was typed has no other copy, so it', () => {
  async function addWithLine(words, given?) {
    const account = await choose(JAPAN.slice(0, 8), given);
    edit(account, all => changeProposal(all, all[0].key, {words}));
    const {past} = await add(account);
    await leave(account);
    return {account, past};
  }

  test('waits in Recently deleted after Undo, with its photos', async () => {
    const {account, past} = await addWithLine('Incense');
    const onUndone = jest.fn();
    await undoPastImport(account, past, onUndone);
    expect(onUndone).toHaveBeenCalledWith(2);
    expect(diaryOf(account).entries).toEqual([]);

    await account.diary.restoreVersions(
      diaryOf(account).versions.map(({id}) => id),
    );
    expect(diaryOf(account).entries).toMatchObject([{body: 'Incense'}]);
    expect(mediaCounts(account)).toEqual([6]);
  });

  test('survives another device adding the same photos', async () => {
    const server = createMemoryServer(UID);
    const first = await addWithLine(
      'Incense',
      await anAccount(connectTo(server)),
    );
    await first.account.sync.syncNow();
    const {account: offline} = await addWithLine('Rain');
    await offline.close();

    const {storage} = offline.services;
    const online = await anAccount({...connectTo(server), storage});
    await online.sync.syncNow();
    expect(
      diaryOf(online)
        .entries.map(({body}) => body)
        .sort(),
    ).toEqual(['', 'Incense', 'Rain']);
  });
});

test('after Cancel, only the rest is still ticked', async () => {
  const account = await choose(JAPAN);
  const stop = account.view.state.subscribe(({entries}) => {
    if (entries.length) void account.transfers.import.cancel();
  });
  const {receipt} = await add(account);
  stop();
  expect(receipt.stopped.cancelled).toBe(true);

  await reviewAgain(account);
  expect((await add(account)).receipt.imported).toBe(10 - receipt.imported);
  expect(mediaCounts(account)).toEqual([6, 2, 3, 1, 5, 7, 4, 3, 4, 5]);
  expect(diaryOf(account).groups).toHaveLength(1);
});

test('a bad file is named, makes no empty entry, and the rest go on', async () => {
  const account = await anAccount();
  const {services} = account;
  const {encodeJpeg} = services;
  const cut = {...aPhoto('2024-11-01 10:00'), name: 'cut.jpg'};
  services.encodeJpeg = uri =>
    uri.includes('cut.jpg')
      ? Promise.reject(new Error('No pixels'))
      : encodeJpeg();
  services.inspectVideo.mockResolvedValueOnce({
    seconds: 90,
    thumbnail: {uri: 'cache/frame'},
  });
  await choose(
    [
      {name: 'notes.jpg', buffer: Buffer.from('Not a picture')},
      {name: 'empty.jpg', buffer: Buffer.alloc(0)},
      {name: 'long.mp4', buffer: Buffer.from('film')},
      cut,
      JAPAN[0],
    ],
    account,
  );
  const {receipt} = await add(account);

  expect(mediaCounts(account)).toEqual([1]);
  expect(receipt.leftOut.map(({name, cause}) => `${name}: ${cause}`)).toEqual([
    expect.stringMatching(/^notes.jpg: It is damaged/),
    'empty.jpg: The file is empty.',
    expect.stringMatching(/^long.mp4: It is 90 seconds/),
    expect.stringMatching(/cut.jpg.*It is damaged/),
  ]);
});

test('past 500 the rest are left out unread', async () => {
  const account = await choose(aBurst('2024-12-01 09:00', SPOTS.nara, 502));
  expect(sizes(account).reduce((sum, size) => sum + size)).toBe(500);
  expect(rollOf(account).leftOut).toMatchObject(
    Array(2).fill({cause: expect.stringContaining('limit is 500')}),
  );
});
