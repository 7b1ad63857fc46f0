import {File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import {createVideoPlayer} from 'expo-video';
import {Platform} from 'react-native';

import {LIMITS} from '@/domain/limits';
import {createFunctionsApi} from '@/services/backend/functionsApi';
import {readPart} from '@/services/files/readPart';
import {encodeJpeg} from '@/services/media/jpeg';
import {OutOfReach, StoreFull} from '@/services/media/mediaStore';
import {prepareMedia} from '@/services/media/prepare';
import {createSignedMediaStore} from '@/services/media/signedMediaStore';
import {files} from '@/services/phone/files';
import {inspectVideo} from '@/services/phone/inspectVideo';
import {services, provideServices} from '@/services/services';

import {decodedEdges, unreleased} from '../../support/fakeManipulator';
import {jpegOf} from '../../support/fakeMedia';

jest.mock('expo-image-manipulator', () =>
  require('../../support/fakeManipulator'),
);

jest.mock('expo-application', () => ({applicationId: 'app.inkmile.diary'}));

const SIGNED = 'https://media.invalid/signed';
const store = createSignedMediaStore(
  createFunctionsApi(async () => SIGNED),
  files,
);

async function write(path, ...chunks: string[]) {
  const writer = await files.write(path);
  for (const chunk of chunks) await writer.write(Buffer.from(chunk));
  await writer.close();
}

/** Like iOS's, it loads the source that it was made with in a later task, even none. */
function aPlayer(event, payload) {
  const listeners = {};
  const frame = {width: 1080, height: 1920, release: jest.fn()};
  let loaded = false;
  const player = {
    frame,
    addListener: (name, listener) => (listeners[name] = listener),
    generateThumbnailsAsync: async () => (loaded ? [frame] : []),
    release: jest.fn(),
  };
  createVideoPlayer.mockImplementationOnce(source => {
    setTimeout(() => {
      loaded = source !== null;
      listeners[event](loaded ? payload : {duration: 0});
    });
    return player;
  });
  return player;
}

beforeEach(() => {
  jest.restoreAllMocks();
  provideServices({files, encodeJpeg, inspectVideo, newId: () => 'new'});
});

test('a file is written in pieces, read from any offset and replaced whole', async () => {
  await write('cache/a/b/note', 'abc', 'defg');
  const text = async (offset, length) =>
    Buffer.from(
      await readPart(files, 'cache/a/b/note', offset, length),
    ).toString();
  expect([await text(2, 3), await text(5, 99), await text(9, 1)]).toEqual([
    'cde',
    'fg',
    '',
  ]);
  await write('cache/a/b/note', 'x');
  expect(await files.size('cache/a/b/note')).toBe(1);
});

test('a folder is listed and removed, and a missing one is no error', async () => {
  await write('documents/trip/one', '1');
  expect(await files.list('documents/trip')).toEqual(['one']);
  await files.remove('documents/trip');
  await files.remove('documents/trip');
  expect(await files.list('documents/trip')).toEqual([]);
  expect(await files.size('documents/trip/one')).toBeNull();
});

test("a path still leads to its file after an update has moved the app's folder", async () => {
  let relaunched;
  jest.isolateModules(() => {
    jest
      .spyOn(require('expo-file-system').Paths, 'document', 'get')
      .mockReturnValue({uri: 'file:///moved/'});
    relaunched = require('@/services/phone/files').files;
  });
  expect(await relaunched.uri('documents/media/a.jpg')).toBe(
    'file:///moved/media/a.jpg',
  );
});

test("signing out clears the pickers' copies and the image caches", async () => {
  const memory = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const disk = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await write('cache/ImagePicker/left.jpg', 'pixels');
  await write('cache/app.inkmile.diary/Cache.db', 'words');
  await files.clearLibraryCaches();
  expect(await files.size('cache/app.inkmile.diary/Cache.db')).toBeNull();
  expect(await files.size('cache/ImagePicker/left.jpg')).toBeNull();
  expect([memory.mock.calls, disk.mock.calls]).toEqual([[[]], [[]]]);
});

test('on iOS it also clears what the pickers left in tmp', async () => {
  const tmp = Paths.join(Paths.document.parentDirectory, 'tmp');
  const left = [
    'app.inkmile.diary-Inbox/Journal.zip',
    'capturedvideo.MOV',
    'com.apple.dyld/app',
  ].map(name => `${tmp}/${name}`);
  for (const uri of left) await write(uri, 'x');
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  await files.clearLibraryCaches();
  expect(await Promise.all(left.map(files.size))).toEqual(
    Platform.select({ios: [null, null, 1], android: [1, 1, 1]}),
  );
});

test.each([
  ['huge.jpg', '12000x9000', false, 2048],
  ['huge.jpg', '12000x9000', true, 2048],
  ['ours.jpg', '2048x1536', true, 2048],
  ['animated.gif', '500x400', false, 500],
])(
  '%s of %s is never in memory at more than the stored size',
  async (name, size, keepBytes, width) => {
    const file = `cache/${name}`;
    await write(file, jpegOf(size));
    const keep = jest.fn();
    decodedEdges.length = 0;
    expect(
      await prepareMedia(services(), {file, kind: 'photo', keepBytes}, keep),
    ).toMatchObject({width});
    expect(Math.max(...decodedEdges)).toBeLessThanOrEqual(LIMITS.photoEdge + 1);
    expect(keep.mock.calls[0][0].full === file).toBe(name === 'ours.jpg');
  },
);

test.each([403, 503])(
  'an upload that resolves with HTTP %i has failed',
  async status => {
    await write('documents/a.jpg', 'pixels');
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({status});
    await expect(
      store.upload('documents/a.jpg', 'users/u/a.jpg', () => {}),
    ).rejects.toThrow(`HTTP ${status}`);
  },
);

test('an unset server, a server that is down and no connection are told apart', async () => {
  await write('documents/a.jpg', 'pixels');
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error(SIGNED));
  const uploadBy = call =>
    createSignedMediaStore(createFunctionsApi(call), files).upload(
      'documents/a.jpg',
      'a.jpg',
      () => {},
    );
  const failing = (code, message, details?) => () =>
    Promise.reject(Object.assign(new Error(message), {code, details}));

  await expect(
    uploadBy(failing('functions/failed-precondition', 'No server')),
  ).rejects.toThrow('No server');
  await expect(uploadBy(async () => SIGNED)).rejects.toThrow(
    'The media server cannot be reached.',
  );
  await expect(
    uploadBy(failing('functions/internal', 'internal')),
  ).rejects.toThrow(OutOfReach);
  const exhausted = 'functions/resource-exhausted';
  await expect(uploadBy(failing(exhausted, 'Rate exceeded.'))).rejects.toThrow(
    OutOfReach,
  );
  await expect(
    uploadBy(failing(exhausted, 'Full', {quotaGb: 1})),
  ).rejects.toThrow(StoreFull);
});

test('a 100 MB video is taken in, sent and fetched without being read whole', async () => {
  await write('cache/ImagePicker/film.mov', 'frames');
  const size = Object.getOwnPropertyDescriptor(
    Object.getPrototypeOf(File.prototype),
    'size',
  ).get;
  jest.spyOn(File.prototype, 'size', 'get').mockImplementation(function () {
    return this.extension === '.jpg' ? size.call(this) : LIMITS.videoBytes;
  });
  const readers = [
    'bytes',
    'bytesSync',
    'base64',
    'text',
    'slice',
    'readableStream',
  ].map(name => jest.spyOn(File.prototype, name));
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({status: 200});
  aPlayer('sourceLoad', {duration: 60.004});

  const measures = await prepareMedia(
    services(),
    {file: await files.uri('cache/ImagePicker/film.mov'), kind: 'video'},
    ({full}) => files.move(full, 'documents/media/film.mp4'),
  );
  await store.upload('documents/media/film.mp4', 'users/u/film.mp4', () => {});
  await files.fetch(SIGNED, 'cache/media/film.mp4');

  expect(measures).toEqual({
    width: 1080,
    height: 1920,
    durationSec: 60,
    bytes: LIMITS.videoBytes,
  });
  expect(upload).toHaveBeenCalledWith(
    SIGNED,
    expect.objectContaining({
      httpMethod: 'PUT',
      headers: {'Content-Type': 'video/mp4'},
    }),
  );
  expect(readers.flatMap(reader => reader.mock.contexts)).toEqual([]);
});

test('the player, its frame and the decoded images are released', async () => {
  const player = aPlayer('sourceLoad', {duration: 3});
  const {thumbnail} = await inspectVideo('file:///film.mp4');
  expect(thumbnail).toMatchObject({width: 270, height: LIMITS.thumbnailEdge});
  expect(player.release).toHaveBeenCalled();
  expect(player.frame.release).toHaveBeenCalled();
  expect(unreleased.size).toBe(0);
});

test('a video that the player cannot open is refused as damaged', async () => {
  await write('cache/torn.mp4', 'noise');
  const player = aPlayer('statusChange', {status: 'error'});
  await expect(
    prepareMedia(
      services(),
      {file: 'cache/torn.mp4', kind: 'video'},
      jest.fn(),
    ),
  ).rejects.toMatchObject({reason: 'unreadable'});
  expect(player.release).toHaveBeenCalled();
});

test.each(['size', 'remove'])(
  'the library blocks, so the screen draws between many calls of %s',
  async name => {
    let clock = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => clock);
    jest
      .spyOn(File.prototype, 'validatePath')
      .mockImplementation(() => clock++);
    const drawnAt = new Promise(resolve => setTimeout(() => resolve(clock)));
    for (let count = 0; count < 60; count++)
      await files[name]('cache/none.jpg');
    jest.restoreAllMocks();
    expect(await drawnAt).toBeLessThan(20);
  },
);
