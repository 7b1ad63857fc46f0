import {changeProposal, splitProposal} from '@/domain/photos/proposals';
import {changeRoll} from '@/services/photos/choosePhotos';
import {resumeRoll} from '@/services/photos/resumeRoll';

import {
  add,
  choose,
  diaryOf,
  edit,
  leave,
  mediaCounts,
  rollOf,
} from '../../support/fromPhotos';
import {createMemoryFiles} from '../../support/memoryFiles';
import {createMemoryStorage} from '../../support/memoryStorage';
import {anAccount} from '../../support/nodeAccount';
import {onDevice} from '../../support/nodeEditing';
import {JAPAN} from '../../support/roll';

test('after a kill at any write, choosing the same photos adds each exactly once', async () => {
  const first = await choose(JAPAN);
  const {storage} = first.services;
  const disks = [];
  const setItem = storage.setItem;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (/\/(entries|attachments|groups)\//.test(key))
      disks.push(new Map(storage.values));
  };
  await add(first);
  await first.close();
  expect(disks.length).toBeGreaterThan(3);

  for (const disk of disks.slice(0, 8)) {
    const account = await choose(
      JAPAN,
      await anAccount({storage: createMemoryStorage(disk)}),
    );
    if (rollOf(account).proposals.some(({ticked}) => ticked))
      await add(account);
    expect(mediaCounts(account)).toEqual([6, 2, 3, 1, 5, 7, 4, 3, 4, 5]);
    expect(diaryOf(account).groups).toHaveLength(1);
    expect(account.diary.store.records('attachments')).toHaveLength(40);
  }
});

describe('after a kill', () => {
  async function relaunch({services, transfers}, {keepsFiles}) {
    await transfers.photos.readStored();
    const account = await anAccount({
      storage: createMemoryStorage(new Map(services.storage.values)),
      files: createMemoryFiles(
        new Map(keepsFiles ? services.files.contents : []),
      ),
    });
    await resumeRoll(account, await account.transfers.photos.readStored());
    return account;
  }

  async function halfWritten() {
    const account = await choose(JAPAN.slice(0, 12));
    edit(account, all => changeProposal(all, all[3].key, {ticked: false}));
    edit(account, all => splitProposal(all, all[0].key, 1));
    edit(account, all => changeProposal(all, all[0].key, {words: 'Incense'}));
    changeRoll(account, () => ({groupId: null}));
    return account;
  }

  test.each([
    ['are still there', true],
    ['have to be chosen again', false],
  ])('words and choices are kept, if the files %s', async (_, keepsFiles) => {
    const account = await relaunch(await halfWritten(), {keepsFiles});
    if (!keepsFiles) await choose(JAPAN.slice(0, 12), account);
    await add(account);
    expect(await account.transfers.photos.readStored()).toBeUndefined();
    await leave(account);

    expect(mediaCounts(account)).toEqual([1, 5, 2, 3]);
    expect(diaryOf(account).entries.at(-1).body).toBe('Incense');
    expect(diaryOf(account).groups).toEqual([]);
    expect(onDevice(account).join()).not.toContain('cache/');
  });

  test('words are added though their photo is never chosen again', async () => {
    const account = await relaunch(await halfWritten(), {keepsFiles: false});
    const {receipt} = await add(account);
    expect(diaryOf(account).entries).toMatchObject([{body: 'Incense'}]);
    expect(receipt.leftOut).toMatchObject(
      Array(11).fill({cause: 'It was not chosen again.'}),
    );
  });

  test('in the middle of adding, only the rest is still ticked', async () => {
    const first = await choose(JAPAN);
    first.view.state.subscribe(({entries}) => {
      if (entries.length) void first.transfers.import.cancel();
    });
    await add(first);
    const account = await relaunch(first, {keepsFiles: true});
    await add(account);
    expect(mediaCounts(account)).toEqual([6, 2, 3, 1, 5, 7, 4, 3, 4, 5]);
  });
});
