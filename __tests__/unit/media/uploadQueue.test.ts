import {createFakeMediaStore} from '@/dev/media/fakeMediaStore';
import {hasFailed} from '@/domain/media/uploads';
import {OutOfReach} from '@/services/media/mediaStore';
import {openOwnFiles} from '@/services/media/ownFiles';
import {UploadQueue} from '@/services/media/uploadQueue';

import {aDiary, UID} from '../../support/entries';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {createMemoryFiles} from '../../support/memoryFiles';
import {createMemoryStorage} from '../../support/memoryStorage';

const HOUR = 3_600_000;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launch({
  storage = createMemoryStorage(),
  files = createMemoryFiles(),
  world = {failure: undefined, online: true, mayUpload: true},
} = {}) {
  const diary = await aDiary({storage, now: () => Date.now()});
  const own = await openOwnFiles(UID, {storage, files});
  const mediaStore = createFakeMediaStore(files, () => world.failure);
  const queue = new UploadQueue({
    diary,
    own,
    mediaStore,
    seemsOnline: () => world.online,
    mayUpload: () => world.mayUpload,
    onFile() {},
    onProgress() {},
    onBackoff() {},
  });
  diary.store.subscribe(changes => changes.forEach(({id}) => queue.review(id)));
  own.all().forEach(({id}) => queue.review(id));

  const write = (record, syncState = 'synced') =>
    diary.store.commit(() => [
      {collection: 'attachments', id: record.id, row: {record, syncState}},
    ]);
  return {
    ...{storage, files, world, own, queue, write},
    upload: jest.spyOn(mediaStore, 'upload'),
    remotePath: id => diary.store.row('attachments', id).record.remotePath,
    onServer: () => files.list(`documents/fake-media-server/users/${UID}`),
    async attach(id = 'a', syncState = 'synced') {
      const attachment = anAttachment({id});
      files.contents.set('full', jpegOf()).set('thumbnail', jpegOf());
      await own.add(attachment, {full: 'full', thumbnail: 'thumbnail'});
      await write(attachment, syncState);
      await pass();
      return attachment;
    },
    async deleteForGood(id) {
      await write({id, deleted: true});
      await own.discard([id], () => false);
      queue.review(id);
      await pass();
    },
  };
}

/** Makes the next upload hang until it is aborted, or the result is called. */
function stall(upload) {
  let finish;
  upload.mockImplementationOnce(
    (_file, _path, _onProgress, signal) =>
      new Promise((resolve, reject) => {
        finish = resolve;
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );
  return () => finish();
}

test('a file goes up after its record, and only then is it called backed up', async () => {
  const {attach, write, onServer, remotePath} = await launch();
  const attachment = await attach('a', 'pending');
  expect(await onServer()).toEqual([]);
  expect(remotePath('a')).toBeNull();

  await write(attachment);
  await pass();
  expect(await onServer()).toEqual(['a.thumb.jpg', 'a.jpg']);
  expect(remotePath('a')).toBe(`users/${UID}/a.jpg`);
});

test('an upload is retried after 5 s, 30 s and 2 min, fails, and can be retried', async () => {
  const {attach, upload, world, own, queue, remotePath} = await launch();
  world.failure = new Error('The server is down.');
  await attach();
  for (const [index, delay] of [5_000, 30_000, 120_000].entries()) {
    await pass(delay - 1);
    expect(upload).toHaveBeenCalledTimes(index + 1);
    expect(hasFailed(own.get('a'))).toBe(false);
    await pass(1);
  }
  await pass(HOUR);
  expect(upload).toHaveBeenCalledTimes(4);
  expect(hasFailed(own.get('a'))).toBe(true);
  expect(own.get('a').lastFailure.cause).toBe('The server is down.');
  expect(remotePath('a')).toBeNull();

  world.failure = undefined;
  await queue.retry(['a']);
  await queue.settled();
  expect(remotePath('a')).not.toBeNull();
});

test.each([
  ['the device is offline', {online: false, failure: new Error('No route')}],
  ['the connection reaches nothing', {failure: new OutOfReach()}],
])('no retry is used up while %s', async (_when, conditions) => {
  const {attach, world, own, queue, remotePath} = await launch();
  Object.assign(world, conditions);
  await attach();
  await pass(HOUR);
  expect(own.get('a').lastFailure).toBeUndefined();

  Object.assign(world, {online: true, failure: undefined});
  queue.wake();
  await pass();
  expect(remotePath('a')).not.toBeNull();
});

test('offline, a long queue costs no more tries than a short one', async () => {
  const {attach, upload, world} = await launch();
  world.failure = new OutOfReach();
  for (let index = 0; index < 50; index++) await attach(`a${index}`);
  await pass(60_000);
  expect(upload.mock.calls.length).toBeLessThanOrEqual(6);
});

test('the queue and its retries outlast a relaunch', async () => {
  const first = await launch();
  first.world.failure = new Error('Down');
  await first.attach();
  await pass(5_000);
  first.queue.stop();

  const {world, remotePath} = await launch(first);
  world.failure = undefined;
  await pass(29_999);
  expect(remotePath('a')).toBeNull();
  await pass(1);
  expect(remotePath('a')).not.toBeNull();
});

test('leaving Wi-Fi stops an upload without counting it, until Wi-Fi is back', async () => {
  const {attach, upload, world, own, queue, remotePath} = await launch();
  stall(upload);
  await attach();
  world.mayUpload = false;
  queue.wake();
  await pass(HOUR);
  expect(upload).toHaveBeenCalledTimes(1);
  expect(own.get('a').lastFailure).toBeUndefined();

  world.mayUpload = true;
  queue.wake();
  await pass();
  expect(remotePath('a')).not.toBeNull();
});

test('a slow file holds up no other', async () => {
  const {attach, upload, remotePath} = await launch();
  stall(upload);
  await attach('slow');
  await attach('quick');
  expect(remotePath('slow')).toBeNull();
  expect(remotePath('quick')).not.toBeNull();
});

test('a file goes up again when its record loses its remotePath', async () => {
  const {attach, write, files, onServer, remotePath} = await launch();
  const attachment = await attach();
  await files.remove('documents/fake-media-server');
  await write({...attachment, order: 3});
  await pass();
  expect(await onServer()).toHaveLength(2);
  expect(remotePath('a')).not.toBeNull();
});

test('a file deleted offline leaves the server after a relaunch', async () => {
  const first = await launch();
  await first.attach();
  first.world.failure = new OutOfReach();
  await first.deleteForGood('a');
  first.queue.stop();
  expect(await first.onServer()).toHaveLength(2);

  first.world.failure = undefined;
  const {files, own} = await launch(first);
  await pass();
  expect([...files.contents.keys(), ...own.all()]).toEqual([]);
});

test('a file that is imported again before its removal went through stays up', async () => {
  const {attach, deleteForGood, world, onServer} = await launch();
  await attach();
  world.failure = new OutOfReach();
  await deleteForGood('a');
  await attach();
  world.failure = undefined;
  await pass(HOUR);
  expect(await onServer()).toHaveLength(2);
});

test('an upload that ends after sign-out writes nothing', async () => {
  const {attach, upload, queue, storage} = await launch();
  const finish = stall(upload);
  await attach();
  finish();
  queue.stop();
  storage.values.clear();
  await pass(HOUR);
  expect(storage.values.size).toBe(0);
  expect(upload).toHaveBeenCalledTimes(1);
});
