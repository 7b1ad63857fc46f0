import {randomUUID} from 'node:crypto';

import {createFakeMediaStore} from '@/dev/media/fakeMediaStore';

import {UID} from './entries';
import {createMemoryFiles} from './memoryFiles';

/** A JPEG's first and last markers, around some words. */
export const jpegOf = (words = 'pixels') =>
  Buffer.from(`\xff\xd8${words}\xff\xd9`, 'latin1');

export const anAttachment = (fields = {}) => ({
  id: randomUUID(),
  userId: UID,
  updatedAt: 0,
  deleted: false,
  entryId: 'entry',
  kind: 'photo',
  remotePath: null,
  width: 800,
  height: 600,
  durationSec: null,
  bytes: jpegOf().length,
  order: 0,
  removedAt: null,
  ...fields,
});

/** The media services, in memory. Every video is 12 seconds long. */
export function createFakeMedia(files = createMemoryFiles()) {
  return {
    files,
    mediaStore: createFakeMediaStore(files),
    inspectVideo: jest.fn(async () => {
      const uri = `cache/ImageManipulator/${randomUUID()}.jpg`;
      files.contents.set(uri, jpegOf('frame'));
      const original = {width: 1920, height: 1080};
      return {seconds: 12, thumbnail: {uri, width: 480, height: 270, original}};
    }),
  };
}
