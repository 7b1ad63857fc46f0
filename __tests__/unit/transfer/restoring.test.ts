import {countBackedUp} from '@/services/account/countBackedUp';
import {
  changeChoices,
  confirmImport,
  undoPastImport,
} from '@/services/import/importFlow';
import {ownPath} from '@/services/media/ownFiles';

import {jpegOf} from '../../support/fakeMedia';
import {importIn, previewIn, stageOf} from '../../support/importing';
import {
  aBackend,
  calm,
  originalsOn,
  saveWithPhotos,
} from '../../support/sync/phones';
import {exportArchive} from '../../support/transfer';
import {aDayOneEntry, journalOf, zipOf} from '../../support/transferFiles';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

async function archiveOf({uid, diary, services}) {
  const media = diary.store
    .records('attachments')
    .map(each => [
      each.id,
      services.files.contents.get(ownPath(uid, each, 'full')),
    ]);
  return (await exportArchive(diary, new Map(media))).zip;
}

const bodiesOn = ({diary: {store}}) => ({
  entries: store.records('entries').map(({body}) => body),
  versions: store.records('versions').map(({entry}) => entry.body),
});

const write = ({diary}, id, body) =>
  diary.changeEntries([id], {body}).then(calm);

test.each([
  ['after', false],
  ['before', true],
])(
  'an archive made at sign-out restores an unsent edit and photo, %s the first pull',
  async (_, offline) => {
    const {aPhone, objects} = aBackend();
    const old = await aPhone();
    await old.media.setWifiOnly(true);
    old.services.changePresence({cellular: true});
    const id = await saveWithPhotos(old);
    await write(old, id, 'Backed up');
    old.link.offline = true;
    await write(old, id, 'Never sent');
    const zip = await archiveOf(old);
    await old.close();

    const phone = await aPhone({link: {...old.link, offline}});
    await importIn(phone, zip, 'diary.zip');
    phone.link.offline = false;
    await calm();
    expect(bodiesOn(await aPhone())).toEqual({
      entries: ['Never sent'],
      versions: ['Backed up'],
    });
    expect(objects.size).toBe(2);
  },
);

test('older words come in as a version, once', async () => {
  const phone = await aBackend().aPhone();
  const id = await saveWithPhotos(phone);
  await write(phone, id, 'Old words');
  const zip = await archiveOf(phone);
  await write(phone, id, 'New words');

  for (const differing of [1, 0]) {
    const {receipt} = await importIn(phone, zip, 'diary.zip');
    expect(receipt.restored).toMatchObject({differing, files: 0});
  }
  expect(bodiesOn(phone)).toEqual({
    entries: ['New words'],
    versions: ['Old words'],
  });
});

test.each([
  ['is in Recently deleted', false],
  ['was deleted for good', true],
])(
  'an entry that %s is counted, and comes back when asked',
  async (_, forGood) => {
    const {aPhone, objects} = aBackend();
    const phone = await aPhone();
    const {diary} = phone;
    const id = await saveWithPhotos(phone, 2);
    const zip = await archiveOf(phone);
    await diary.deleteEntries([id]);
    if (forGood) await diary.deleteForGood(diary.listDeleted());
    await calm();

    const {receipt} = await importIn(phone, zip, 'diary.zip');
    expect(receipt).toMatchObject({
      alreadyHere: 0,
      restored: {deleted: 1, returning: 0},
    });
    expect(diary.store.records('entries')).toEqual([]);

    await previewIn(phone, zip, 'diary.zip');
    await changeChoices(phone, {bringBack: true});
    await confirmImport(phone).then(calm);
    expect(countBackedUp(await aPhone())).toMatchObject({entries: 1, files: 2});
    expect([objects.size, diary.listDeleted()]).toEqual([4, []]);
  },
);

test('an entry whose id the server would refuse is skipped alone', async () => {
  const phone = await aBackend().aPhone();
  const entries = ['__x__', 'fine'].map(id => ({
    id,
    body: id,
    occurredAt: 0,
    tzOffsetMin: 0,
  }));
  const json = JSON.stringify({format: 'inkmile', version: 1, entries});
  const {receipt} = await importIn(phone, json, 'diary.json');
  expect([receipt.imported, receipt.skipped.length]).toEqual([1, 1]);
});

test('Undo covers all of an import that was cancelled and resumed, and leaves no media', async () => {
  const {aPhone, objects, passDays} = aBackend();
  const phone = await aPhone();
  const {diary, media, transfers} = phone;
  const zip = zipOf({
    'Travel.json': journalOf(
      Array.from({length: 50}, () => aDayOneEntry({photos: [{md5: 'ab'}]})),
    ),
    'photos/ab.jpeg': jpegOf(),
  });
  const {createAttachment} = media;
  for (let left of [30, 1, Infinity]) {
    media.createAttachment = request => {
      if (--left === 0) transfers.import.cancel();
      return createAttachment(request);
    };
    await importIn(phone, zip, 'Travel.zip');
    await calm();
  }
  expect(transfers.history.state.getState().history).toMatchObject([
    {imported: 50},
  ]);

  const onUndone = jest.fn();
  await undoPastImport(phone, stageOf(phone).past, onUndone).then(calm);
  expect(onUndone).toHaveBeenCalledWith(50);
  expect([originalsOn(phone), diary.store.records('groups')]).toEqual([[], []]);
  await passDays(29);
  expect(objects.size).toBe(100);
  await passDays(2).then(calm);
  expect([objects.size, diary.store.records('attachments')]).toEqual([0, []]);

  await importIn(phone, zip, 'Travel.zip').then(calm);
  expect(countBackedUp(await aPhone())).toMatchObject({entries: 50, files: 50});
});
