import {changeChoices, confirmImport} from '@/services/import/importFlow';

import {anEntry} from '../../support/entries';
import {importIn, previewIn, stageOf} from '../../support/importing';
import {anAccount} from '../../support/nodeAccount';
import {androidTimeline, aVisit, TOWNS} from '../../support/timelineFiles';
import {entriesOf} from '../../support/transfer';
import {aDayOneEntry, gpxOf, journalOf} from '../../support/transferFiles';

let account;
const entries = () => entriesOf(account.diary);

beforeEach(async () => {
  let clock = Date.UTC(2026, 5, 1);
  account = await anAccount({now: () => clock++});
});

describe.each([
  ['Day One', starred => journalOf([aDayOneEntry({uuid: 'A', starred})])],
  ['Journey', favourite => ({id: 'a', date_journal: 16e11, favourite})],
])('a star from %s', (_, fileWith) => {
  test('comes with its entry', async () => {
    await importIn(account, fileWith(true));
    expect(entries()).toMatchObject([{starred: true}]);
  });

  test('is added to the entry if that is here, even edited, and Undo takes only the star', async () => {
    await importIn(account, fileWith(false));
    await account.diary.changeEntries([entries()[0].id], {body: 'Mine'});
    const {receipt, undo} = await importIn(account, fileWith(true));
    expect(receipt).toMatchObject({
      imported: 0,
      alreadyHere: 1,
      amendments: [{part: 'starred'}],
    });
    expect(entries()).toMatchObject([{starred: true, body: 'Mine'}]);
    await undo();
    expect(entries()).toMatchObject([{starred: false, body: 'Mine'}]);
  });

  test('stays off once the diarist has taken it off', async () => {
    await importIn(account, fileWith(true));
    await account.diary.changeEntries([entries()[0].id], {starred: false});
    expect(
      (await previewIn(account, fileWith(true))).preview.amendments,
    ).toEqual([]);
  });
});

describe('a later export of a Polarsteps trip', () => {
  const trackOf = length => ({
    locations: Array.from({length}, (_, step) => ({
      lat: 1 + step / 100,
      lon: 10,
      time: 1.7e9 + step,
    })),
  });

  test('extends the route, under the title that the diarist gave it', async () => {
    await importIn(account, trackOf(2));
    await account.diary.changeEntries([entries()[0].id], {title: 'Our way'});
    const {undo} = await importIn(account, trackOf(4));
    expect(entries()).toMatchObject([
      {title: 'Our way', distanceM: 3336, riddenM: 3336},
    ]);
    await undo();
    expect(entries()).toMatchObject([{distanceM: 1112}]);
  });

  test('leaves a route that is edited while the import runs', async () => {
    await importIn(account, trackOf(2));
    const {history} = account.transfers;
    const {note} = history;
    history.note = async (...past) => {
      history.note = note;
      await account.diary.changeEntries([entries()[0].id], {distanceM: 500});
      return note(...past);
    };
    const {receipt} = await importIn(account, trackOf(4));
    expect(entries()).toMatchObject([{distanceM: 500}]);
    expect(receipt.amendments).toEqual([]);
  });

  test('leaves a route that was edited, and an earlier export shortens none', async () => {
    await importIn(account, trackOf(3));
    expect((await previewIn(account, trackOf(2))).preview.amendments).toEqual(
      [],
    );
    await account.diary.changeEntries([entries()[0].id], {distanceM: 1112});
    expect((await previewIn(account, trackOf(4))).preview.amendments).toEqual(
      [],
    );
  });
});

test('a Timeline pins placeless entries, and Undo spares a pin that was moved since', async () => {
  const placeless = ['a', 'b'].map(id =>
    anEntry({
      id,
      userId: account.uid,
      lat: null,
      lng: null,
      occurredAt: Date.parse('2019-01-01T10:30Z'),
    }),
  );
  const lats = () =>
    ['a', 'b'].map(id => account.diary.store.record('entries', id).lat);
  await account.diary.put('entries', placeless);

  const {undo} = await importIn(
    account,
    androidTimeline([aVisit('Kyoto', '2019-01-01T10:00Z', 1)]),
  );
  expect(lats()).toEqual([TOWNS.Kyoto.lat, TOWNS.Kyoto.lat]);
  await account.diary.changeEntries(['b'], {lat: 35});
  await undo();
  expect(lats()).toEqual([null, 35]);
});

test('of a Timeline, nothing finer than a degree is asked of the server', async () => {
  const call = jest.fn(() => Promise.reject(new Error('Offline.')));
  await previewIn(
    await anAccount({call}),
    androidTimeline([aVisit('Kyoto', '2019-01-01T10:00Z', 5)]),
  );
  const asked = JSON.stringify(call.mock.calls);
  expect(asked).toContain('135');
  expect(asked).not.toMatch(/\d\.\d/);
});

test('an undated track cannot be given a future date', async () => {
  await previewIn(account, gpxOf('<wpt lat="1" lon="2"/>'));
  await changeChoices(account, {date: '2026-06-02'});
  await confirmImport(account);
  expect([stageOf(account).step, entries()]).toEqual(['preview', []]);

  await changeChoices(account, {date: '2026-05-02'});
  await confirmImport(account);
  expect(entries()).toMatchObject([{localDate: '2026-05-02'}]);
});
