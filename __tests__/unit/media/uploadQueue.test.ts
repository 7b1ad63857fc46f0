import {hasFailed} from '@/domain/media/uploads';
import {toChange} from '@/domain/records/rows';
import {OutOfReach, StoreFull} from '@/services/media/mediaStore';

import {UID} from '../../support/entries';
import {anAttachment, jpegOf} from '../../support/fakeMedia';
import {anAccount} from '../../support/nodeAccount';
import {relaunch} from '../../support/nodeEditing';

const HOUR = 3_600_000;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

jest.useFakeTimers();

async function launch() {
  const account = await anAccount();
  const {diary, media, services} = account;
  const {files, mediaStore} = services;
  const world = {failure: undefined};
  const send = mediaStore.upload;
  const upload = jest
    .spyOn(mediaStore, 'upload')
    .mockImplementation((...file) =>
      world.failure ? Promise.reject(world.failure) : send(...file),
    );
  await pass();

  async function attach(ids = ['a'], {syncState = 'synced', ...fields} = {}) {
    for (const name of ids.flatMap(id => [`${id}.jpg`, `${id}.thumb.jpg`]))
      files.contents.set(`documents/media/${UID}/${name}`, jpegOf());
    await diary.store.commit(() =>
      ids.map(id =>
        toChange('attachments', {
          record: anAttachment({id, ...fields}),
          syncState,
        }),
      ),
    );
    await pass();
  }
  return {
    ...{account, diary, media, world, upload, attach, ...services},
    status: media.state.getState,
    remotePath: id => diary.store.record('attachments', id).remotePath,
    onServer: () => files.list(`documents/fake-media-server/users/${UID}`),
  };
}

const many = length => Array.from({length}, (_, index) => `a${index}`);

/** Makes the next upload hang, deaf to its signal, until the result is called. */
function stall(upload) {
  let finish;
  upload.mockImplementationOnce(
    () => new Promise(resolve => (finish = resolve)),
  );
  return () => finish();
}

test('a file goes up after its record, and only then is it called backed up', async () => {
  const {attach, onServer, remotePath} = await launch();
  await attach(['a'], {syncState: 'pending'});
  expect(await onServer()).toEqual([]);
  expect(remotePath('a')).toBeNull();

  await attach();
  expect(await onServer()).toEqual(['a.thumb.jpg', 'a.jpg']);
  expect(remotePath('a')).toBe(`users/${UID}/a.jpg`);
});

test('a record that gives another size than its file is corrected first', async () => {
  const {attach, diary, upload} = await launch();
  await attach(['a'], {bytes: 999});
  expect(diary.store.record('attachments', 'a').bytes).toBe(jpegOf().length);
  expect(upload).not.toHaveBeenCalled();
});

test('an upload is retried after 5 s, 30 s and 2 min, fails, and can be retried', async () => {
  const {attach, upload, world, status, media, remotePath} = await launch();
  world.failure = new Error('The server is down.');
  await attach();
  for (const [index, delay] of [5_000, 30_000, 120_000].entries()) {
    await pass(delay - 1);
    expect(upload).toHaveBeenCalledTimes(index + 1);
    expect(hasFailed(status().unsent.get('a'))).toBe(false);
    await pass(1);
  }
  await pass(HOUR);
  expect(upload).toHaveBeenCalledTimes(4);
  expect(status()).toMatchObject({failed: 1, cause: 'The server is down.'});
  expect(remotePath('a')).toBeNull();

  world.failure = undefined;
  await media.flushUploads();
  expect(remotePath('a')).not.toBeNull();
  expect(status()).toMatchObject({failed: 0, waiting: 0, cause: undefined});
});

test.each([
  ['the device is offline', false, new Error('No route')],
  ['the connection reaches nothing', true, new OutOfReach()],
  ['the account is full', true, new StoreFull('Your backup is full.')],
])('no retry is used up while %s', async (_when, online, failure) => {
  const {attach, world, status, changePresence, remotePath} = await launch();
  world.failure = failure;
  changePresence({online, foreground: false});
  await attach();
  await pass(HOUR);
  expect(status().unsent.get('a').lastFailure).toBeUndefined();

  world.failure = undefined;
  changePresence({online: true, foreground: true});
  await pass();
  expect(remotePath('a')).not.toBeNull();
});

test('with no media server, 2,000 files back off as one and say why, and all go up afterwards', async () => {
  const {attach, upload, world, status, storage} = await launch();
  world.failure = new Error('No media server has been set up.');
  await attach(many(2000));
  const setItem = jest.spyOn(storage, 'setItem');
  await pass(HOUR);
  expect(upload.mock.calls.length).toBeLessThan(25);
  expect(setItem.mock.calls.flat().join().length).toBeLessThan(50_000);
  expect(status().backoffCause).toBe('No media server has been set up.');

  world.failure = undefined;
  await pass(HOUR / 4);
  expect(status()).toMatchObject({
    waiting: 0,
    failed: 0,
    backoffCause: undefined,
  });
});

test('on a full disk a file is sent once, and the queue says why it waits', async () => {
  const {attach, upload, status, storage, remotePath} = await launch();
  const finish = stall(upload);
  await attach();
  const full = jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  finish();
  await pass(HOUR);
  expect(status().backoffCause).toMatch(/out of storage/);

  full.mockRestore();
  await pass(HOUR);
  expect(remotePath('a')).not.toBeNull();
  expect(upload).toHaveBeenCalledTimes(2);
});

test('the queue and its retries outlast a relaunch', async () => {
  const {account, attach, world} = await launch();
  world.failure = new Error('Down');
  await attach();
  await pass(5_000);

  world.failure = undefined;
  const {media} = await relaunch(account);
  await pass(29_000);
  expect(await media.countUnsent()).toBe(1);
  await pass(1000);
  expect(await media.countUnsent()).toBe(0);
});

test('leaving Wi-Fi stops an upload without counting it, until Wi-Fi is back', async () => {
  const {attach, upload, media, status, changePresence, remotePath} =
    await launch();
  await media.setWifiOnly(true);
  stall(upload);
  await attach();
  changePresence({cellular: true});
  await pass(HOUR);
  expect(upload.mock.calls.map(([, , , signal]) => signal.aborted)).toEqual([
    true,
  ]);
  expect(status().unsent.get('a').lastFailure).toBeUndefined();

  changePresence({cellular: false});
  await pass();
  expect(remotePath('a')).not.toBeNull();
});

test('a slow file holds up no other, and is not cut while its bytes move', async () => {
  const {attach, upload, status, remotePath} = await launch();
  stall(upload);
  await attach(['slow']);
  await attach(['quick']);
  const [[, , onProgress, signal]] = upload.mock.calls;
  for (let tenth = 1; tenth < 10; tenth++) {
    await pass(50_000);
    onProgress(tenth / 10);
  }
  expect([signal.aborted, status().waiting]).toEqual([false, 1]);
  expect(remotePath('quick')).not.toBeNull();
});

test('two uploads that hang are cut after a minute, and tried again behind the others', async () => {
  const {attach, upload, status} = await launch();
  stall(upload);
  stall(upload);
  await attach(many(5));
  await pass(59_000);
  expect(status().waiting).toBe(5);
  await pass(3000);
  expect(status()).toMatchObject({
    waiting: 2,
    cause: 'The media server stopped answering.',
  });
  await pass(5000);
  expect(status().waiting).toBe(0);
});

test('a file goes up again when its record loses its remotePath', async () => {
  const {attach, files, onServer, remotePath} = await launch();
  await attach();
  await files.remove('documents/fake-media-server');
  await attach(['a'], {order: 3});
  expect(await onServer()).toHaveLength(2);
  expect(remotePath('a')).not.toBeNull();
});

test('an upload that ends after sign-out writes nothing', async () => {
  const {account, attach, upload, storage} = await launch();
  const finish = stall(upload);
  await attach();
  await account.close();
  finish();
  storage.values.clear();
  await pass(HOUR);
  expect(storage.values.size).toBe(0);
  expect(upload).toHaveBeenCalledTimes(1);
});
