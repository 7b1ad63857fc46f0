import {doc, getDoc, setDoc} from 'firebase/firestore/lite';

import {causeOf} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import {URL_LIFE_SECONDS} from '@/functions/src/media/bucket';

import {aDiarist, functions} from '../../support/accountServer';
import {serveFakeBucket} from '../../support/fakeBucket';
import {anAttachment} from '../../support/fakeMedia';

const bucket = serveFakeBucket();
const MB = 2 ** 20;
const FULL = {code: 'resource-exhausted'};

let diarist;
beforeEach(async () => {
  diarist = await aDiarist();
  process.env.MEDIA_QUOTA_GB = '1';
});

const keyOf = name => `users/${diarist.uid}/${name}`;
const documentOf = id => diarist.record.collection('attachments').doc(id);
const sign = (name, bytes) =>
  functions.signMediaUpload.run({
    auth: {uid: diarist.uid},
    data: {path: keyOf(name), bytes},
  });

async function signVideo(id, bytes = 100 * MB) {
  await documentOf(id).set(anAttachment({id, kind: 'video', bytes}));
  return sign(`${id}.mp4`, bytes);
}

/** Ages the account's sums, since gRPC takes a moved clock for a missed deadline. */
async function skipMinutes(minutes) {
  const usage = diarist.record.collection('usage').doc('media');
  const {countedIn, signed} = (await usage.get()).data();
  const earlier = period => period - (60 * minutes) / URL_LIFE_SECONDS;
  await usage.update({
    countedIn: earlier(countedIn),
    signed: Object.fromEntries(
      Object.entries(signed).map(([period, bytes]) => [earlier(period), bytes]),
    ),
  });
}

test("only a record's own kind and size are signed, and a small thumbnail", async () => {
  await documentOf('a').set(anAttachment({id: 'a', bytes: 1}));
  for (const [name, bytes] of [
    ['a.mp4', 1],
    ['a.jpg', 2],
    ['a.thumb.jpg', LIMITS.thumbnailBytes + 1],
  ])
    await expect(sign(name, bytes)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  expect(await sign('a.jpg', 1)).toContain('X-Amz-Signature');
  expect(await sign('a.thumb.jpg', 40_000)).toContain('X-Amz-Signature');
});

describe('the quota', () => {
  test('counts what the bucket held before, and URLs that are not used yet', async () => {
    bucket.files.set(keyOf('old.mp4'), 800 * MB);
    await signVideo('a');
    const racing = await Promise.allSettled([signVideo('b'), signVideo('c')]);
    expect(racing.map(({status}) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);

    await skipMinutes(5);
    const refusal = await signVideo('d').catch(error => error);
    expect(causeOf(refusal)).toMatch(/its 1 GB .* stay on this device/);
  });

  test('gives back the room of removed files and of uploads that never came', async () => {
    bucket.files.set(keyOf('old.mp4'), 900 * MB);
    await signVideo('a');
    await expect(signVideo('b')).rejects.toMatchObject(FULL);
    await skipMinutes(10);
    await signVideo('b');

    bucket.files.set(keyOf('b.mp4'), 100 * MB).delete(keyOf('old.mp4'));
    await skipMinutes(5);
    await signVideo('c');
  });

  test('lets a full backup take a file in place of one that it holds', async () => {
    bucket.files.set(keyOf('old.mp4'), 2000 * MB).set(keyOf('a.mp4'), MB);
    expect(await signVideo('a', MB)).toContain('X-Amz-Signature');
    await expect(signVideo('a', 2 * MB)).rejects.toMatchObject(FULL);
  });

  test('is raised for one account by the operator, and never by its owner', async () => {
    bucket.files.set(keyOf('old.mp4'), 1024 * MB);
    await expect(signVideo('a')).rejects.toMatchObject(FULL);
    for (const path of ['usage/media', 'leftovers/a']) {
      const asOwner = doc(diarist.firestore, `${diarist.record.path}/${path}`);
      const refused = {code: 'permission-denied'};
      await expect(setDoc(asOwner, {quotaGb: 2})).rejects.toMatchObject(
        refused,
      );
      await expect(getDoc(asOwner)).rejects.toMatchObject(refused);
    }
    await diarist.record.collection('usage').doc('media').update({quotaGb: 2});
    await signVideo('a');
    await signVideo('b');
  });
});

test("a tombstone's files go after days of outage, and so does a late upload", async () => {
  for (const id of ['gone', 'back', 'lost']) {
    bucket.files.set(keyOf(`${id}.jpg`), 1);
    await documentOf(id).set({id, deleted: true});
    bucket.answer = [403, 'Suspended'];
    await functions.removeDeletedMedia.run({
      params: {uid: diarist.uid, id},
      data: {
        before: new Map([['deleted', false]]),
        after: await documentOf(id).get(),
      },
    });
  }
  const notes = diarist.record.collection('leftovers');
  for (const note of await notes.listDocuments())
    await note.update({sweepAt: 0});
  await expect(functions.sweepLeftovers.run({})).rejects.toThrow('next run');

  bucket.answer = null;
  bucket.files.set(keyOf('gone.thumb.jpg'), 1).set(keyOf('gone2.jpg'), 1);
  await documentOf('back').set(anAttachment({id: 'back'}));
  await documentOf('lost').delete();
  await functions.sweepLeftovers.run({});
  expect([...bucket.files.keys()]).toEqual(
    ['back.jpg', 'lost.jpg', 'gone2.jpg'].map(keyOf),
  );
  expect(await notes.listDocuments()).toEqual([]);
});
