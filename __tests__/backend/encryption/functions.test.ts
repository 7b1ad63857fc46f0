import {DAY_MS} from '@/domain/dates';
import {sealedName, sealedSize} from '@/domain/encryption/sealedFiles';
import {LIMITS} from '@/domain/limits';
import {LATE_UPLOAD_MS} from '@/functions/src/media/bucket';

import {
  aDiarist,
  EVERYTHING,
  functions,
  NOTHING,
  removeAllMedia,
  whatRemains,
} from '../../support/accountServer';
import {serveFakeBucket} from '../../support/fakeBucket';

const bucket = serveFakeBucket();
const [KEY, OTHER_KEY] = ['ab'.repeat(8), 'cd'.repeat(8)];
const DENIED = {code: 'permission-denied'};

let diarist;
beforeEach(async () => {
  diarist = await aDiarist();
  process.env.MEDIA_QUOTA_GB = '1';
});

const call = (name, data?) =>
  functions[name].run({auth: {uid: diarist.uid}, data});
const head = async () => (await diarist.record.get()).data();
const keyOf = name => `users/${diarist.uid}/${name}`;
const sign = (name, bytes) =>
  call('signMediaUpload', {path: keyOf(name), bytes});
const signSealed = (name, bytes, key = KEY) =>
  sign(sealedName(name, key), sealedSize(bytes));
const put = (path, data) =>
  diarist.record.firestore.doc(`users/${diarist.uid}/${path}`).set({
    id: path.split('/')[1],
    userId: diarist.uid,
    updatedAt: 1,
    deleted: false,
    seq: 1,
    ...data,
  });
const hold = files =>
  Object.entries(files).forEach(([name, bytes]) =>
    bucket.files.set(keyOf(name), bytes),
  );

async function isFinished() {
  await call('finishEncryption');
  return !(await head()).converting;
}

test.each([
  ['startEncryption', {keyId: KEY}],
  ['sweepPlainMedia', null],
  ['finishEncryption', null],
  ['startOver', {lostKeyId: KEY, keyId: OTHER_KEY}],
])('%s needs a session', (name, data) =>
  expect(functions[name].run({data})).rejects.toMatchObject({
    code: 'unauthenticated',
  }),
);

test('the key id is set once, and moves the head', async () => {
  await expect(call('startEncryption', {keyId: '../x'})).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  await call('startEncryption', {keyId: KEY});
  await call('startEncryption', {keyId: OTHER_KEY});
  expect(await head()).toMatchObject({
    keyId: KEY,
    seq: 1,
    converting: {upTo: 1},
  });
});

test("only files that the diary's key has sealed are signed, up to exactly 100 MB", async () => {
  const bytes = LIMITS.videoBytes;
  await put('attachments/a', {kind: 'video', bytes});
  await expect(signSealed('a.mp4', bytes)).rejects.toMatchObject(DENIED);
  await call('startEncryption', {keyId: KEY});
  await expect(sign('a.mp4', bytes)).rejects.toMatchObject(DENIED);
  await expect(signSealed('a.mp4', bytes, OTHER_KEY)).rejects.toMatchObject(
    DENIED,
  );
  await expect(signSealed('a.mp4', bytes + 1)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  expect(await signSealed('a.mp4', bytes)).toContain('.sealed?');
});

test('a twin is signed at a full quota and with no record, and nothing else is', async () => {
  process.env.MEDIA_QUOTA_GB = '0';
  hold({'orphan.jpg': 50});
  await put('attachments/new', {kind: 'photo', bytes: 50});
  await call('startEncryption', {keyId: KEY});
  expect(await signSealed('orphan.jpg', 50)).toContain('X-Amz-Signature');
  await expect(signSealed('orphan.jpg', 51)).rejects.toMatchObject({
    code: 'not-found',
  });
  await expect(signSealed('new.jpg', 50)).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test('a plain file goes only for a whole twin under the same key, or for its tombstone', async () => {
  await put('attachments/deleted', {deleted: true});
  await put('attachments/undone', {deleted: true, undone: true, removedAt: 1});
  hold({
    'deleted.jpg': 5,
    'done.jpg': 5,
    [sealedName('done.jpg', KEY)]: sealedSize(5),
    'other.jpg': 5,
    [sealedName('other.jpg', OTHER_KEY)]: sealedSize(5),
    'short.jpg': 5,
    [sealedName('short.jpg', KEY)]: sealedSize(4),
    'undone.jpg': 5,
  });
  expect(await call('sweepPlainMedia')).toMatchObject({left: 0});
  expect(bucket.files.size).toBe(8);

  await call('startEncryption', {keyId: KEY});
  const {files} = await call('sweepPlainMedia');
  expect(files.map(({name}) => name)).toEqual([
    'other.jpg',
    'short.jpg',
    'undone.jpg',
  ]);
  expect(bucket.files.size).toBe(6);
});

test('conversion ends only when no record or file is readable, and no upload can still land', async () => {
  const attachment = {kind: 'photo', bytes: 5};
  await put('attachments/a', attachment);
  await put('entries/gone', {deleted: true});
  await sign('a.jpg', 5);
  await call('startEncryption', {keyId: KEY});
  expect(await call('finishEncryption')).toMatchObject({hasPlainRecords: true});

  await put('attachments/a', {...attachment, sealed: 'payload', seq: 2});
  expect((await call('finishEncryption')).waitMs).toBeGreaterThan(
    LATE_UPLOAD_MS / 2,
  );
  expect(await isFinished()).toBe(false);

  await put('usage/media', {plainSignedAt: Date.now() - LATE_UPLOAD_MS});
  hold({'a.jpg': 5});
  expect(await isFinished()).toBe(false);
  bucket.files.clear();
  expect(await isFinished()).toBe(true);
});

test('a readable record that expiry has dated is still found', async () => {
  await put('entries/gone', {deleted: true});
  await put('versions/kept', {
    reason: 'deleted',
    entry: {id: 'gone', body: 'Words'},
  });
  await call('startEncryption', {keyId: KEY});
  await diarist.call('endDeleted');
  expect(await head()).toMatchObject({seq: 2, converting: {upTo: 2}});
  expect(await isFinished()).toBe(false);
});

test('the key id outlasts a removal for dormancy', async () => {
  await diarist.record.update({
    keyId: KEY,
    lastActiveAt: Date.now() - 800 * DAY_MS,
  });
  await functions.removeIfDormant(diarist.uid);
  expect((await call('openAccount')).absence.removed).toBe(true);
  expect(await head()).toMatchObject({keyId: KEY, seq: 0});
});

describe('starting over', () => {
  const request = {lostKeyId: KEY, keyId: OTHER_KEY};

  test('removes the diary once, keeps the account, and tells of no absence', async () => {
    await call('startEncryption', {keyId: KEY});
    await call('startOver', request);
    expect(await whatRemains(diarist)).toEqual({
      ...NOTHING,
      signInRecord: true,
    });
    expect(await call('openAccount')).toEqual({absence: null});

    const fresh = await head();
    await call('startOver', request);
    expect(await head()).toEqual({...fresh, keyId: OTHER_KEY});
    // The old diary was converting, so one of its plain uploads may yet land.
    expect(await isFinished()).toBe(false);
  });

  test('leaves alone a diary that has another key, or none', async () => {
    await call('startOver', request);
    await call('startEncryption', {keyId: 'ef'.repeat(8)});
    await expect(call('startOver', request)).rejects.toMatchObject({
      code: 'aborted',
    });
    expect(await whatRemains(diarist)).toEqual(EVERYTHING);
  });

  test('that is cut short ends when the account is next opened', async () => {
    await call('startEncryption', {keyId: KEY});
    removeAllMedia.mockRejectedValueOnce(new Error('Down'));
    await expect(call('startOver', request)).rejects.toThrow('Down');
    await call('openAccount');
    expect(await head()).toMatchObject({
      keyId: OTHER_KEY,
      diaryId: expect.any(String),
    });
    expect(await whatRemains(diarist)).toMatchObject({
      media: false,
      documents: 0,
    });
  });
});
