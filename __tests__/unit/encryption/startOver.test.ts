import {backUpEverything} from '@/services/account/backup';
import {listOnlyHere} from '@/services/account/onlyHere';
import {startOver, countStartOverCost} from '@/services/encryption/startOver';

import {OTHER_WORDS, WORDS} from '../../support/encryption';
import {anEntry} from '../../support/entries';
import {jpegOf} from '../../support/fakeMedia';
import {groupsNamed} from '../../support/groups';
import {runToEnd} from '../../support/nodeEditing';
import {
  bytesSeenBy,
  encryptedByB,
  photosOn,
  statusOf,
} from '../../support/sync/encrypted';
import {calm, saveWithPhotos} from '../../support/sync/phones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('starting over', () => {
  test('is refused on a device that has the words', async () => {
    const {b, expectAllSealed} = await encryptedByB();
    await expect(startOver(b, OTHER_WORDS)).rejects.toThrow('can still open');
    expect((await b.keyring.readKeys()).words).toBe(WORDS);
    expectAllSealed();
  });

  test('says what it would lose, backs up the rest, and lets the other device bring that back', async () => {
    const {server, aPhone, a, b} = await encryptedByB();
    await b.diary.put('groups', groupsNamed('Food'));
    await b.diary.saveEntry(anEntry({id: 'deleted'}), null);
    await b.diary.deleteEntries(['deleted']);
    await saveWithPhotos(b);
    expect(await countStartOverCost(a)).toEqual({
      kept: {entries: 1, files: 2, groups: 0, versions: 0},
      lost: {entries: 1, files: 1, groups: 1, versions: 1},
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
