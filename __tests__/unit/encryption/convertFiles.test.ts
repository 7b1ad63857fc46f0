import {MINUTE_MS} from '@/domain/dates';
import {LIMITS} from '@/domain/limits';
import {fileName} from '@/domain/media/names';
import {convertFiles} from '@/services/encryption/convertFiles';
import {pause} from '@/services/slices';

import {WORDS} from '../../support/encryption';
import {UID} from '../../support/entries';
import {jpegOf} from '../../support/fakeMedia';
import {settle} from '../../support/nodeEditing';
import {
  bytesSeenBy,
  photosOn,
  statusOf,
  twoPhones,
} from '../../support/sync/encrypted';
import {calm} from '../../support/sync/phones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const forever = () => new Promise(() => {});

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
