import {signDownload} from '@/services/media/download';
import {openFetchedFiles} from '@/services/media/fetchedFiles';

import {UID} from '../../support/entries';
import {createFakeMedia} from '../../support/fakeMedia';
import {createMemoryStorage} from '../../support/memoryStorage';

const DAY = 86_400_000;

/** Room for five of the server's files, which are named a to h. */
async function aCache() {
  const parts = {storage: createMemoryStorage(), ...createFakeMedia()};
  parts.files.contents.set('source', Buffer.alloc(100));
  for (const name of 'abcdefgh')
    await parts.mediaStore.upload('source', `users/${UID}/${name}`, () => {});
  const remoteMedia = {signDownload: path => signDownload(parts, path)};
  const open = () => openFetchedFiles(UID, {...parts, remoteMedia}, 500);
  const kept = async () =>
    (await parts.files.list(`cache/media/${UID}`)).sort().join('');
  return {...parts, open, kept, cache: await open()};
}

afterEach(() => jest.useRealTimers());

test('past its limit the cache drops what was seen longest ago, across launches', async () => {
  jest.useFakeTimers();
  const {cache, open, kept} = await aCache();
  for (const name of 'abcde') {
    await cache.fetch(name);
    await jest.advanceTimersByTimeAsync(DAY);
  }
  await cache.find('a');
  await jest.advanceTimersByTimeAsync(DAY);
  expect(await kept()).toBe('abcde');

  await (await open()).fetch('f');
  expect(await kept()).toBe('adef');
});

test('two who ask for a file at once share one download', async () => {
  const {cache, files} = await aCache();
  const download = jest.spyOn(files, 'fetch');
  await Promise.all([cache.fetch('a'), cache.fetch('a')]);
  expect(download).toHaveBeenCalledTimes(1);
});

test('a download that is cut leaves nothing, and shows no URL', async () => {
  const {cache, files} = await aCache();
  jest.spyOn(files, 'fetch').mockImplementationOnce(async (url, to) => {
    files.contents.set(to, Buffer.alloc(10));
    throw new Error(`Lost ${url}`);
  });
  await expect(cache.fetch('a')).rejects.toThrow(/^The media server did not/);
  expect(await files.list('cache')).toEqual([]);
  expect(await files.size(await cache.fetch('a'))).toBe(100);
});

test('a file that the system has cleared is not found', async () => {
  const {cache, files} = await aCache();
  await cache.fetch('a');
  await files.remove('cache/media');
  expect(await cache.find('a')).toBeUndefined();
});
