import {fileName} from '@/domain/media/names';
import {backUpEverything} from '@/services/account/backup';
import {listOnlyHere} from '@/services/account/onlyHere';

import {WORDS} from '../../support/encryption';
import {jpegOf} from '../../support/fakeMedia';
import {runToEnd} from '../../support/nodeEditing';
import {
  bytesSeenBy,
  encryptedByB,
  photosOn,
  twinOf,
  twoPhones,
} from '../../support/sync/encrypted';
import {calm, saveWithPhotos} from '../../support/sync/phones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
