import {chunk} from '@/domain/lists';
import {fileName, remotePathOf, VARIANTS} from '@/domain/media/names';
import {toChange} from '@/domain/records/rows';

import {UID} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {anAccount} from '../../support/nodeAccount';

const COUNT = 5000;

jest.useFakeTimers();

/** Its records call every photo backed up, and the device has none of their files. */
async function aDiaryOfPhotos(list) {
  const records = Array.from({length: COUNT}, (_, at) => {
    const record = anAttachment({entryId: `entry${at}`});
    return {...record, remotePath: remotePathOf(UID, record, 'full')};
  });
  const account = await anAccount({
    mediaStore: {
      list: async (_, onPage) =>
        chunk(await list(records), 999).forEach(onPage),
    },
  });
  await account.diary.store.commit(() =>
    records.map(record =>
      toChange('attachments', {record, syncState: 'synced'}),
    ),
  );
  return account;
}

/** What the check does between one chance for the screen to draw and the next. */
async function checkByFrames({diary, media, services}) {
  const frames = [{looks: 0, written: 0}];
  services.files.size = async () => (frames.at(-1).looks++, null);
  diary.store.subscribe(({length}) => (frames.at(-1).written += length));
  let ended = false;
  void media
    .checkFiles()
    .then(media.countUnsent)
    .then(() => (ended = true));
  while (!ended) {
    await new Promise(jest.requireActual('node:timers').setImmediate);
    frames.push({looks: 0, written: 0});
    jest.advanceTimersByTime(1);
  }
  const most = name => Math.max(...frames.map(frame => frame[name]));
  return {looks: most('looks'), written: most('written')};
}

test('a bucket that has lost every file is put right a little at a time', async () => {
  const account = await aDiaryOfPhotos(() => []);
  const most = await checkByFrames(account);
  expect(most.looks).toBeLessThanOrEqual(100);
  expect(most.written).toBeLessThanOrEqual(500);
  expect(account.diary.store.unsynced.counts().attachments).toBe(COUNT);
});

test.each([
  [
    'has every file',
    records =>
      records.flatMap(record =>
        VARIANTS.map(each => ({name: fileName(record, each), bytes: 1})),
      ),
  ],
  ['has not been set up', () => Promise.reject(new Error('No server.'))],
])(
  'a bucket that %s costs no write and no look at the disk',
  async (_, list) => {
    const most = await checkByFrames(await aDiaryOfPhotos(list));
    expect(most).toEqual({looks: 0, written: 0});
  },
);
