import {KEPT_MS} from '@/domain/sync/recentlyDeleted';
import {undoImport} from '@/services/import/undoImport';
import {createJob} from '@/services/slices';

import {aDiary, anEntry, UID} from '../../support/entries';
import {createMemoryStorage} from '../../support/memoryStorage';
import {aDevice, BOTH_ORDERS, syncInTurn} from '../../support/sync/devices';
import {createMemoryServer} from '../../support/sync/memoryServer';
import {attachInto, entriesOf, importFile} from '../../support/transfer';
import {aDayOneEntry, journalOf, zipOf} from '../../support/transferFiles';

const withPhotos = count =>
  zipOf({
    'Travel.json': journalOf(
      Array.from({length: count}, (_, index) =>
        aDayOneEntry({
          text: `Day ${index}`,
          creationDate: `${1950 + index}-05-01T10:00:00Z`,
          photos: [{md5: 'ab'}],
        }),
      ),
    ),
    'photos/ab.jpeg': 'pixels',
  });
const THREE = withPhotos(3);
const FIFTY = withPhotos(50);

const bodies = diary => entriesOf(diary).map(({body}) => body);
const counts = ({store}) =>
  ['entries', 'attachments', 'groups'].map(name => store.records(name).length);
const edit = (diary, entry, body) => diary.saveEntry({...entry, body}, entry);
const undo = ({diary, importedAt}) =>
  undoImport(diary, importedAt, createJob());

test('the preview counts entries, years and photos', async () => {
  expect((await importFile(THREE)).preview).toMatchObject({
    found: 3,
    firstYear: '1950',
    lastYear: '1952',
    photos: 3,
    placeless: 3,
  });
});

describe('importing again', () => {
  test('makes no duplicate, keeps an edit and revives nothing', async () => {
    const {diary, entries} = await importFile(THREE);
    await edit(diary, entries[0], 'Mine now');
    await diary.deleteEntries([entries[1].id]);

    const {receipt} = await importFile(THREE, {diary});
    expect(receipt).toMatchObject({found: 3, imported: 0, alreadyHere: 3});
    expect(bodies(diary)).toEqual(['Mine now', 'Day 2']);
  });

  test('adds the photos that an earlier file lacked, and Undo takes only those', async () => {
    const entry = aDayOneEntry();
    const exportWith = (...names) =>
      zipOf({
        'Journal.json': journalOf([
          {...entry, photos: names.map(md5 => ({md5}))},
        ]),
        ...Object.fromEntries(names.map(name => [`photos/${name}.jpeg`, name])),
      });
    const {diary} = await importFile(exportWith('old'));

    const second = await importFile(exportWith('new', 'old'), {diary});
    expect(second.receipt).toMatchObject({
      imported: 0,
      alreadyHere: 1,
      photos: 1,
    });
    expect([...second.media.values()].map(String)).toEqual(['new']);

    await undo(second);
    expect(counts(diary)).toEqual([1, 1, 1]);
  });

  test('on a second device that has not synced yet does the same', async () => {
    const server = createMemoryServer(UID);
    const [a, b] = [await aDevice(server), await aDevice(server)];
    const {entries} = await importFile(THREE, {diary: a.diary});
    await a.edit(entries[0].id, {body: 'Mine now'});
    await a.diary.deleteEntries([entries[1].id]);
    await a.sync();

    await importFile(THREE, {diary: b.diary, importedAt: a.clock + 1000});
    await syncInTurn(b, a);
    for (const {diary} of [a, b])
      expect(bodies(diary)).toEqual(['Mine now', 'Day 2']);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'finishes an import that died after %i writes',
    async writes => {
      const storage = createMemoryStorage();
      const failing = {
        ...storage,
        setItem: (key, value) =>
          writes-- > 0
            ? storage.setItem(key, value)
            : Promise.reject(new Error('ENOSPC')),
      };
      const {receipt} = await importFile(FIFTY, {
        diary: await aDiary({storage: failing}),
      });
      expect(receipt.stopped.cause).toMatch(/out of storage/);
      expect(receipt.imported + receipt.skipped.length).toBe(50);

      const again = await importFile(FIFTY, {diary: await aDiary({storage})});
      expect(again.receipt.alreadyHere).toBe(receipt.imported);
      expect(counts(again.diary)).toEqual([50, 50, 1]);
    },
  );
});

describe('Cancel', () => {
  function cancelledAt(photo) {
    const job = createJob();
    const attach = (...media) => {
      if (--photo === 0) job.cancel();
      return attachInto(new Map())(...media);
    };
    return importFile(FIFTY, {job, attach});
  }

  test('keeps whole entries, and the receipt still adds up', async () => {
    const {receipt, diary} = await cancelledAt(30);
    expect(receipt.stopped.cancelled).toBe(true);
    expect([receipt.imported, receipt.skipped.length]).toEqual([20, 30]);
    expect(counts(diary)).toEqual([20, 20, 1]);
  });

  test('at the very start leaves nothing behind', async () => {
    expect(counts((await cancelledAt(1)).diary)).toEqual([0, 0, 0]);
  });
});

describe('Undo', () => {
  test('removes what the import added and nothing else, and the file can come in again', async () => {
    const diary = await aDiary();
    await diary.saveEntry(anEntry({body: 'Mine'}), null);
    expect(await undo(await importFile(THREE, {diary}))).toBe(3);
    expect(counts(diary)).toEqual([1, 0, 0]);

    await importFile(THREE, {diary});
    expect(counts(diary)).toEqual([4, 3, 1]);
  });

  test('leaves an edited entry with its photo and group', async () => {
    const done = await importFile(THREE);
    await edit(done.diary, done.entries[1], 'Mine now');
    await done.diary.amend('entries', [done.entries[2].id], () => ({
      city: 'Porto',
    }));

    expect(await undo(done)).toBe(2);
    expect([bodies(done.diary), counts(done.diary)]).toEqual([
      ['Mine now'],
      [1, 1, 1],
    ]);
  });

  test('reaches another device, also after that one has named the places', async () => {
    const server = createMemoryServer(UID);
    const [a, b] = [await aDevice(server), await aDevice(server)];
    const done = await importFile(THREE, {diary: a.diary});
    await syncInTurn(a, b);
    await b.diary.amend('entries', [done.entries[0].id], () => ({
      city: 'Porto',
    }));
    await syncInTurn(b, a);
    await b.edit(done.entries[1].id, {body: 'Edited meanwhile'});

    await undo(done);
    await syncInTurn(a, b, a);
    for (const {diary} of [a, b])
      expect(bodies(diary)).toEqual(['Edited meanwhile']);
  });

  test.each(BOTH_ORDERS)(
    'leaves the photo and group of an entry edited offline elsewhere, when %s',
    async (_, syncBoth) => {
      let now = Date.now();
      const server = createMemoryServer(UID, {now: () => now});
      const [a, b] = [await aDevice(server), await aDevice(server)];
      const done = await importFile(THREE, {diary: a.diary});
      await syncInTurn(a, b);
      await a.diary.amend('attachments', [...done.media.keys()], ({id}) => ({
        remotePath: `users/${UID}/${id}.jpg`,
      }));
      const {id} = done.entries[1];
      await b.edit(id, {body: 'Edited meanwhile'});

      await undo(done);
      await syncBoth(a, b);
      now += KEPT_MS;
      await server.endDeleted();
      await syncInTurn(a, b);
      for (const {diary, store} of [a, b]) {
        expect(counts(diary)).toEqual([1, 1, 1]);
        expect(store.records('attachments')).toMatchObject([
          {entryId: id, remotePath: expect.stringMatching(/jpg$/)},
        ]);
      }
    },
  );

  test('leaves what an earlier import added', async () => {
    const [first, second] = [
      aDayOneEntry({text: 'First'}),
      aDayOneEntry({text: 'Second'}),
    ];
    const {diary} = await importFile(journalOf([first]));
    await undo(await importFile(journalOf([first, second]), {diary}));
    expect(bodies(diary)).toEqual(['First']);
  });
});

test('a journal joins the group that already has its name', async () => {
  const diary = await aDiary();
  await diary.put('groups', [
    {
      id: 'mine',
      userId: UID,
      deleted: false,
      name: 'travel',
      color: '#F0504A',
      order: 0,
    },
  ]);
  const {entries} = await importFile(THREE, {diary});
  expect([entries[0].groupId, counts(diary)[2]]).toEqual(['mine', 1]);
});
