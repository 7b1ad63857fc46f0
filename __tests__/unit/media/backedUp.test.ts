import {daysLeft} from '@/domain/sync/recentlyDeleted';
import {backUpEverything} from '@/services/account/backup';
import {countBackedUp} from '@/services/account/countBackedUp';
import {listOnlyHere} from '@/services/account/onlyHere';

import {saveDraft, settle} from '../../support/nodeEditing';
import {
  aBackend,
  calm,
  originalsOn,
  saveWithPhotos,
} from '../../support/sync/phones';

jest.useFakeTimers();

const restore = ({diary}) =>
  diary.restoreVersions([diary.listDeleted()[0].versions[0].id]);
const deleteAllForGood = ({diary}) => diary.deleteForGood(diary.listDeleted());

async function waitForWifi({media, services}) {
  await media.setWifiOnly(true);
  services.changePresence({cellular: true});
}

/** A took three photos for an entry, which both phones hold. */
async function twoPhones({deleted = false} = {}) {
  const backend = aBackend();
  const [a, b] = [await backend.aPhone(), await backend.aPhone()];
  const id = await saveWithPhotos(a, 3);
  if (deleted) await a.diary.deleteEntries([id]).then(calm);

  async function expectPhotos(count) {
    await calm();
    expect(backend.objects.size).toBe(count * 2);
    expect(countBackedUp(await backend.aPhone())).toMatchObject({
      files: count,
      filesElsewhere: 0,
    });
  }
  return {...backend, a, b, id, expectPhotos};
}

describe('an entry that is restored offline, and syncs after its 30 days', () => {
  async function restoredTooLate() {
    const world = await twoPhones({deleted: true});
    world.a.link.offline = true;
    await restore(world.a);
    await world.passDays(31);
    expect(world.objects.size).toBe(0);
    return world;
  }

  test('keeps its photos in their new order', async () => {
    const {a, b, id, expectPhotos} = await restoredTooLate();
    a.drafts.beginEdit(a.view.state.getState().findEntry(id));
    const attachments = [...a.drafts.get(id).attachments].reverse();
    a.drafts.revise(id, () => ({attachments}));
    await saveDraft(a, id);
    a.link.offline = false;

    await expectPhotos(3);
    expect(b.view.state.getState().attachments.get(id)).toMatchObject(
      attachments.map(each => ({id: each.id})),
    );
  });

  test('keeps its photos through a kill just after the pull', async () => {
    const {a, expectPhotos} = await restoredTooLate();
    a.link.offline = false;
    a.link.relay = (send, name) =>
      name === 'push' ? new Promise(() => {}) : send();
    await calm();
    expect(a.diary.store.records('attachments')).toEqual([]);

    a.link.relay = send => send();
    await a.relaunch();
    await expectPhotos(3);
  });

  test('on two devices, sends them once Wi-Fi is back', async () => {
    const {a, b, expectPhotos} = await restoredTooLate();
    await waitForWifi(a);
    b.link.offline = true;
    await restore(b);
    for (const {link} of [a, b]) {
      link.offline = false;
      await calm();
    }
    expect(countBackedUp(b)).toEqual({entries: 1, files: 0, filesElsewhere: 3});

    a.services.changePresence({cellular: false});
    await expectPhotos(3);
  });
});

test('an edit that syncs before an offline deletion for good keeps the photos', async () => {
  const {a, b, id, expectPhotos} = await twoPhones();
  await a.services.files.remove('documents/media');
  b.link.offline = true;
  await b.diary.deleteEntries([id]);
  await deleteAllForGood(b);
  await settle();
  await a.diary.changeEntries([id], {body: 'Still wanted'}).then(calm);
  b.link.offline = false;
  await expectPhotos(3);
});

test('deleting for good ends the photos that the device has not heard of', async () => {
  const {a, b, objects} = await twoPhones({deleted: true});
  const {store} = b.diary;
  await store.commit(() =>
    store
      .records('attachments')
      .map(({id}) => ({collection: 'attachments', id, row: null})),
  );
  await deleteAllForGood(b).then(calm);
  expect([
    objects.size,
    originalsOn(a),
    a.diary.store.rows('attachments'),
  ]).toEqual([0, [], []]);
});

test('an original stays until the server has confirmed its deletion', async () => {
  const {a} = await twoPhones({deleted: true});
  a.link.offline = true;
  await deleteAllForGood(a).then(calm);
  expect(originalsOn(a)).toHaveLength(3);
  a.link.offline = false;
  await calm();
  expect(originalsOn(a)).toEqual([]);
});

test('a media folder that is restored without the records is sent after the first pull', async () => {
  const {aPhone, objects} = aBackend();
  const old = await aPhone();
  await waitForWifi(old);
  await saveWithPhotos(old);
  await old.close();

  const restored = await aPhone({files: old.services.files});
  await calm();
  expect(objects.size).toBe(2);
  expect(await listOnlyHere(restored)).toBeNull();
});

test('sign-out does not vouch for a restored media folder before the records have arrived', async () => {
  const {aPhone} = aBackend();
  const old = await aPhone();
  await waitForWifi(old);
  await saveWithPhotos(old);
  await old.close();

  const link = {offline: true};
  const restored = await aPhone({files: old.services.files, link});
  await backUpEverything(restored);
  expect(await listOnlyHere(restored)).toMatchObject({unconfirmed: true});
});

test('a file whose record a roll-back took stays, on the device and in the bucket', async () => {
  const {aPhone, server, objects} = aBackend();
  const old = await aPhone();
  const rollBack = server.takeBackup();
  await saveWithPhotos(old);
  await old.close();
  rollBack();

  const restored = await aPhone({files: old.services.files});
  await calm();
  expect(originalsOn(await restored.relaunch())).toHaveLength(1);
  expect(objects.size).toBe(2);
});

describe('files that the bucket has lost', () => {
  test('are found before sign-out, and sent or listed', async () => {
    const {a, objects, expectPhotos} = await twoPhones();
    objects.clear();
    await waitForWifi(a);
    await backUpEverything(a);
    expect((await listOnlyHere(a)).unsent).toEqual(['3 photos or videos']);

    a.services.changePresence({cellular: false});
    await backUpEverything(a);
    expect(await listOnlyHere(a)).toBeNull();
    await expectPhotos(3);
  });

  test('are found within a day by any device, and sent by the one that has them', async () => {
    const {a, objects, passDays, expectPhotos} = await twoPhones();
    jest
      .spyOn(a.services.mediaStore, 'list')
      .mockRejectedValue(new Error('Down'));
    objects.delete([...objects.keys()][0]);
    await passDays(1.1);
    await expectPhotos(3);
  });
});

test('sign-out does not vouch for originals while the bucket cannot be listed', async () => {
  const {a, b} = await twoPhones();
  for (const phone of [a, b]) {
    jest
      .spyOn(phone.services.mediaStore, 'list')
      .mockRejectedValue(new Error('Down'));
    await backUpEverything(phone);
  }
  expect(await listOnlyHere(a)).toMatchObject({unsent: [], unconfirmed: true});
  expect(await listOnlyHere(b)).toBeNull();
});

test('the days left fall after a delete with the clock ten years ahead', async () => {
  const {aPhone, passDays} = aBackend();
  let error = 3650 * 86_400_000;
  const phone = await aPhone({now: () => Date.now() + error});
  await phone.diary.deleteEntries([await saveWithPhotos(phone)]).then(calm);
  error = 0;

  await passDays(10).then(calm);
  expect(daysLeft(phone.diary.listDeleted()[0].deletedAt, Date.now())).toBe(20);
  await passDays(20).then(calm);
  expect([phone.diary.listDeleted(), originalsOn(phone)]).toEqual([[], []]);
});

test('while A uploads a backlog, a save on B, 300 ms away, syncs within twice its usual time', async () => {
  const {a, b, id} = await twoPhones();
  const delayed = (send, ms) =>
    new Promise(resolve => setTimeout(resolve, ms)).then(send);
  b.link.relay = send => delayed(send, 300);
  async function timeASave(body) {
    const began = Date.now();
    await b.diary.changeEntries([id], {body});
    while (b.sync.state.getState().unsynced.entries) await settle(10);
    return Date.now() - began;
  }
  await a.diary.changeEntries([id], {mood: 'calm'}).then(() => settle());
  const usual = await timeASave('Usual');

  await waitForWifi(a);
  for (let entry = 0; entry < 20; entry++) await saveWithPhotos(a, 10);
  const {mediaStore} = a.services;
  const {upload} = mediaStore;
  mediaStore.upload = (...file) => delayed(() => upload(...file), 400);
  a.services.changePresence({cellular: false});
  for (let save = 0; save < 5; save++) {
    await settle(9000);
    expect(await timeASave(`Save ${save}`)).toBeLessThanOrEqual(2 * usual);
  }
  expect(await a.media.countUnsent()).toBeGreaterThan(0);
});
