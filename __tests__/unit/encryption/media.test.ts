import {MINUTE_MS} from '@/domain/dates';
import {sealedName} from '@/domain/encryption/sealedFiles';
import {LIMITS} from '@/domain/limits';
import {fileName} from '@/domain/media/names';
import {backUpEverything, listOnlyHere} from '@/services/account/backup';
import {convertFiles} from '@/services/encryption/convertFiles';
import {startOver, weighStartOver} from '@/services/encryption/startOver';
import {pause} from '@/services/slices';

import {
  keyIdOf,
  openStoredFile,
  OTHER_WORDS,
  WORDS,
} from '../../support/encryption';
import {UID} from '../../support/entries';
import {jpegOf} from '../../support/fakeMedia';
import {runToEnd, settle} from '../../support/nodeEditing';
import {aBackend, calm, saveWithPhotos} from '../../support/sync/phones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const statusOf = ({keyring}) => keyring.state.getState().status;
const photosOn = ({diary}) => diary.store.records('attachments');
const twinOf = name => sealedName(name, keyIdOf(UID));
const forever = () => new Promise(() => {});

async function bytesSeenBy(phone, photo) {
  const path = await runToEnd(phone.media.findFile(photo, 'full'));
  return Buffer.from(phone.services.files.contents.get(path));
}

/** A has saved two photos, of which B has only the records. */
async function twoPhones() {
  const backend = aBackend();
  const a = await backend.aPhone();
  await saveWithPhotos(a, 2);
  const b = await backend.aPhone();
  await calm();
  const {objects} = backend;
  const plain = new Map(objects);

  function expectAllSealed() {
    expect([...objects.keys()].sort()).toEqual(
      [...plain.keys()].map(twinOf).sort(),
    );
    for (const [name, bytes] of plain)
      expect(openStoredFile(UID, name, objects.get(twinOf(name)))).toEqual(
        Buffer.from(bytes),
      );
  }
  return {...backend, a, b, plain, expectAllSealed};
}

describe('conversion', () => {
  test('runs on a device that has none of the files, and the other opens them with the words', async () => {
    const {a, b, aPhone, expectAllSealed} = await twoPhones();
    await b.keyring.turnOn(WORDS);
    await calm();
    expect([a, b].map(statusOf)).toEqual(['locked', 'on']);
    expectAllSealed();
    expect([...b.services.files.contents.keys()].join()).not.toContain(
      'temporary',
    );

    const c = await aPhone();
    await c.keyring.unlock(WORDS);
    await calm();
    expect(photosOn(c)).toEqual(expect.arrayContaining(photosOn(a)));
    expect(await bytesSeenBy(c, photosOn(c)[0])).toEqual(jpegOf());
  });

  test.each([
    ['sweepPlain', 1],
    ['getUrl', 1],
    ['upload', 1],
    ['upload', 3],
    ['sweepPlain', 2],
  ])('goes on after a kill at %s, call %d', async (step, fatal) => {
    const {b, expectAllSealed} = await twoPhones();
    const {mediaStore} = b.services;
    const real = mediaStore[step];
    let calls = 0;
    mediaStore[step] = (...given) =>
      ++calls > fatal
        ? forever()
        : real(...given).then(calls === fatal ? forever : undefined);
    await b.keyring.turnOn(WORDS);
    await calm();
    expect(statusOf(b)).toBe('converting');

    const again = await b.relaunch();
    await calm();
    expect(statusOf(again)).toBe('on');
    expectAllSealed();
  });

  test('seals files that are orphaned, empty or half uploaded, and drops those of an undone import', async () => {
    const {server, objects, plain, b, expectAllSealed} = await twoPhones();
    const half = fileName(photosOn(b)[0], 'full');
    for (const files of [objects, plain]) {
      files
        .set('orphan.jpg', jpegOf('orphan'))
        .set('empty.jpg', Buffer.alloc(0));
      files.delete(half);
    }
    const data = {
      id: 'undone',
      userId: UID,
      updatedAt: 1,
      deleted: true,
      undone: true,
    };
    server.write([{collection: 'attachments', id: 'undone', data}]);
    objects.set('undone.jpg', jpegOf());
    await b.keyring.turnOn(WORDS);
    await calm();
    expect(statusOf(b)).toBe('on');
    expectAllSealed();
  });

  test('waits out late uploads, and seals one that lands', async () => {
    const {server, objects, plain, b, expectAllSealed} = await twoPhones();
    const safeAt = Date.now() + 600_000;
    server.bucket.waitMs = () => Math.max(0, safeAt - Date.now());
    await b.keyring.turnOn(WORDS);
    await calm();
    expect(statusOf(b)).toBe('converting');
    expect(b.conversion.state.getState().confirmsAt).toBe(safeAt);

    for (const files of [objects, plain]) files.set('late.jpg', jpegOf('late'));
    await settle(600_000);
    expect(statusOf(b)).toBe('on');
    expectAllSealed();
  });

  test('never replaces a file by a download that was cut, and does the others', async () => {
    const {objects, b, expectAllSealed} = await twoPhones();
    const {files} = b.services;
    const name = fileName(photosOn(b)[0], 'full');
    const {fetch} = files;
    files.fetch = async (url, to) =>
      url.endsWith(name)
        ? void files.contents.set(to, Buffer.alloc(3))
        : fetch(url, to);
    await b.keyring.turnOn(WORDS);
    await calm();
    expect(
      [...objects.keys()].filter(each => !each.endsWith('.sealed')),
    ).toEqual([name]);
    expect(statusOf(b)).toBe('converting');
    expect(b.conversion.state.getState().failure).toMatch(
      /only part of a file/,
    );

    files.fetch = fetch;
    await b.conversion.retry();
    await settle();
    expectAllSealed();
  });

  test('waits for three of the largest videos that share a slow link', async () => {
    const {b} = await twoPhones();
    const {mediaStore, files} = b.services;
    const videos = ['a', 'b', 'c'].map(id => `${id}.mp4`);
    const left = new Set(videos);
    files.size = async () => LIMITS.videoBytes;
    mediaStore.sweepPlain = async () => ({
      files: [...left].map(name => ({name, bytes: LIMITS.videoBytes})),
      left: left.size,
      sealed: 0,
    });
    const upload = (_file, path) =>
      pause(45 * MINUTE_MS).then(() => left.delete(path.split('/').pop()));

    const converting = convertFiles({
      services: b.services,
      remoteMedia: {upload},
      keys: {uid: UID},
      signal: new AbortController().signal,
      mayUpload: () => true,
      onProgress() {},
    }).catch(String);
    await b.close();
    await settle(46 * MINUTE_MS);
    expect(await converting).toBe(true);
  });

  test('obeys "Wi-Fi only", and meanwhile shows the photos that are still plain', async () => {
    const {objects, plain, server, b, expectAllSealed} = await twoPhones();
    await b.media.setWifiOnly(true);
    b.services.changePresence({cellular: true});
    await b.keyring.turnOn(WORDS);
    await calm();
    expect(objects).toEqual(plain);
    expect(server.listReadable()).toEqual([]);
    expect(b.conversion.state.getState().waitsForWifi).toBe(true);
    expect(await bytesSeenBy(b, photosOn(b)[0])).toEqual(jpegOf());

    b.services.changePresence({cellular: false});
    await calm();
    expectAllSealed();
  });
});

async function encryptedByB() {
  const phones = await twoPhones();
  await phones.b.keyring.turnOn(WORDS);
  await calm();
  return phones;
}

test('a photo that is saved without the words waits for them, and is not called failed or lost', async () => {
  const {objects, a} = await encryptedByB();
  await saveWithPhotos(a);
  await a.media.checkFiles();
  expect(a.media.state.getState()).toMatchObject({waiting: 1, failed: 0});
  expect(objects.size).toBe(4);

  await a.keyring.unlock(WORDS);
  await calm();
  expect(
    [...objects.keys()].filter(name => name.endsWith('.sealed')),
  ).toHaveLength(6);
});

test('a damaged file is reported alone, and a plain one in its place is not shown', async () => {
  const {objects, b} = await encryptedByB();
  const [bad, good] = photosOn(b);
  objects.get(twinOf(fileName(bad, 'full')))[20] ^= 1;
  objects.set(fileName(bad, 'full'), jpegOf('forged'));
  await expect(bytesSeenBy(b, bad)).rejects.toThrow('damaged in your backup');
  expect(await bytesSeenBy(b, good)).toEqual(jpegOf());
});

describe('signing out', () => {
  test('counts the whole diary as only here until the device has the words', async () => {
    const {a} = await encryptedByB();
    await runToEnd(backUpEverything(a));
    expect((await listOnlyHere(a)).unsent).toEqual([
      '1 entry',
      '2 photos or videos',
    ]);
    await a.keyring.unlock(WORDS);
    await runToEnd(backUpEverything(a));
    expect(await listOnlyHere(a)).toBeNull();
  });

  test('counts an entry whose backed-up copy no longer opens', async () => {
    const {server, b} = await encryptedByB();
    const [{id}] = b.diary.store.records('entries');
    server.write([{collection: 'entries', id, data: {id, sealed: 'broken'}}]);
    await runToEnd(backUpEverything(b));
    expect((await listOnlyHere(b)).unsent).toEqual(['1 entry']);
  });

  test('says that encryption would be off again, until the server has heard of it', async () => {
    const {b} = await twoPhones();
    b.link.offline = true;
    await b.keyring.turnOn(WORDS);
    await runToEnd(backUpEverything(b));
    expect((await listOnlyHere(b))?.unsent).toEqual([
      '1 request to encrypt your backup',
    ]);

    b.link.offline = false;
    await runToEnd(backUpEverything(b));
    expect(await listOnlyHere(b)).toBeNull();
  });
});

describe('starting over', () => {
  test('is refused on a device that has the words', async () => {
    const {b, expectAllSealed} = await encryptedByB();
    await expect(startOver(b, OTHER_WORDS)).rejects.toThrow('can still open');
    expect((await b.keyring.readKeys()).words).toBe(WORDS);
    expectAllSealed();
  });

  test('says what it would lose, backs up the rest, and lets the other device bring that back', async () => {
    const {server, aPhone, a, b} = await encryptedByB();
    await saveWithPhotos(b);
    expect(await weighStartOver(a)).toEqual({
      kept: {entries: 1, files: 2},
      lost: {entries: 1, files: 1},
    });

    await runToEnd(startOver(a, OTHER_WORDS));
    await calm();
    expect([a, b].map(statusOf)).toEqual(['on', 'locked']);
    expect(await b.keyring.unlock(OTHER_WORDS)).toBe(true);
    await runToEnd(b.sync.backUpAgain());
    await calm();

    const c = await aPhone();
    expect(await c.keyring.unlock(WORDS)).toBe(false);
    await c.keyring.unlock(OTHER_WORDS);
    await calm();
    expect(c.diary.store.records('entries')).toHaveLength(2);
    expect(photosOn(c)).toHaveLength(3);
    for (const photo of photosOn(c))
      expect(await bytesSeenBy(c, photo)).toEqual(jpegOf());
    expect(server.listReadable()).toEqual([]);
  });

  test('is not forgotten offline, after a kill or on another device, so nothing is called backed up', async () => {
    const {a, b} = await encryptedByB();
    a.link.offline = true;
    await a.keyring.startOver(OTHER_WORDS);
    const relaunched = await a.relaunch();
    await relaunched.keyring.unlock(OTHER_WORDS);
    await calm();
    await b.keyring.unlock(OTHER_WORDS);
    await calm();
    b.link.offline = true;

    for (const phone of [relaunched, b]) {
      await runToEnd(backUpEverything(phone));
      expect((await listOnlyHere(phone))?.unsent).toEqual(
        expect.arrayContaining(['1 entry', '2 photos or videos']),
      );
      expect(phone.sync.state.getState().halt).toBe('diary-removed');
    }
  });

  test('goes on by itself once the connection is back', async () => {
    const {server, objects, a} = await encryptedByB();
    a.link.offline = true;
    await runToEnd(startOver(a, OTHER_WORDS));
    await calm();
    a.link.offline = false;
    await calm();
    expect([await server.countEntries(), objects.size]).toEqual([1, 4]);
    expect(await listOnlyHere(a)).toBeNull();
  });

  test('that never reaches the server leaves the backup to the old words', async () => {
    const {server, a, expectAllSealed} = await encryptedByB();
    jest.spyOn(server, 'startOver').mockRejectedValue(new Error('Offline'));
    await expect(startOver(a, OTHER_WORDS)).rejects.toThrow('Offline');
    await calm();
    expect(await a.keyring.unlock(WORDS)).toBe(true);
    await calm();
    expectAllSealed();
  });
});
