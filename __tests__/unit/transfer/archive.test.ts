import {strFromU8, unzipSync} from 'fflate';
import {marked} from 'marked';
import {createHash} from 'node:crypto';

import {Cancelled} from '@/domain/transfer/job';
import {encodeRoute} from '@/domain/walks/route';
import {findDeletedElsewhere} from '@/services/import/deletedElsewhere';
import {createJob} from '@/services/slices';

import {aDiary, anEntry} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {syncInTurn, twoDevices} from '../../support/sync/devices';
import {
  entriesOf,
  exportArchive,
  importFile,
  planOf,
} from '../../support/transfer';

const textsIn = zip =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [
      path,
      strFromU8(bytes),
    ]),
  );

async function diaryWith(entry, attachments = []) {
  const diary = await aDiary();
  await diary.saveEntry(anEntry({id: 'entry', ...entry}), null, attachments);
  return diary;
}

test('the archive holds JSON, GeoJSON, a Markdown file for each year, and the media', async () => {
  const diary = await diaryWith(
    {
      title: 'By the river',
      body: 'One\nTwo',
      placeName: 'Ribeira',
      mood: 'calm',
      weather: 'sunny',
    },
    [anAttachment({id: 'photo'})],
  );
  const line = [
    {lat: 1, lng: 2},
    {lat: 1.01, lng: 2},
  ];
  await diary.put('entries', [
    anEntry({at: '2022-01-01T00:00:00Z', lat: null, lng: null}),
    anEntry({at: '2022-02-01T00:00:00Z', kind: 'walk', ...encodeRoute([line])}),
  ]);
  const files = textsIn(
    (await exportArchive(diary, new Map([['photo', Buffer.from('pixels')]])))
      .zip,
  );

  expect(Object.keys(files).sort()).toEqual([
    'diary.geojson',
    'diary.json',
    'markdown/2022.md',
    'markdown/2024.md',
    'media/2024-05-04-photo.jpg',
  ]);
  expect(files['markdown/2024.md']).toMatch(
    /^# 2024\n\n## By the river\n\n\*Saturday,? 4 May 2024 · 0?9:30 · Ribeira · Sunny · Calm\*\n\nOne {2}\nTwo\n\n!\[Photo\]\(..\/media\/2024-05-04-photo.jpg\)\n$/,
  );
  expect(
    JSON.parse(files['diary.geojson']).features.map(({geometry}) => geometry),
  ).toEqual([
    null,
    {
      type: 'MultiLineString',
      coordinates: [line.map(({lat, lng}) => [lng, lat])],
    },
    {type: 'Point', coordinates: [-8.611, 41.1406]},
  ]);
});

test('markup in an entry stays text in the Markdown', async () => {
  const words = '<img src=x> [a](b) *c* `d`\r# e\n- f\n1. g\n\n    h\n===\n> i';
  const {zip} = await exportArchive(
    await diaryWith({title: words, body: words, placeName: words}),
  );
  const tags = marked.parse(textsIn(zip)['markdown/2024.md']).match(/<\w+/g);
  expect([...new Set(tags)]).toEqual(['<h1', '<h2', '<p', '<em', '<br']);
});

test('a photo that cannot be fetched is listed, and the rest goes out', async () => {
  const {zip, omissions} = await exportArchive(
    await diaryWith({}, [anAttachment()]),
  );
  expect(omissions).toHaveLength(1);
  expect(textsIn(zip)['not-included.txt']).toBe(
    '2024-05-04 · A quiet morning. (photo): The media server did not send the file.\n',
  );
  expect((await importFile(zip)).receipt).toMatchObject({
    imported: 1,
    leftOut: [{kind: 'photo'}],
  });
});

test('a diary of many chunks comes back unchanged', async () => {
  const diary = await aDiary();
  const noise = index =>
    createHash('shake256', {outputLength: 500})
      .update(String(index))
      .digest('hex');
  await diary.put(
    'entries',
    Array.from({length: 3000}, (_, index) =>
      anEntry({id: `e${index}`, body: noise(index)}),
    ),
  );
  const {entries} = await importFile((await exportArchive(diary)).zip);
  expect(entries.map(({body}) => body)).toEqual(
    entriesOf(diary).map(({body}) => body),
  );
});

test('a full disk fails the export', async () => {
  const write = () => Promise.reject(new Error('ENOSPC'));
  await expect(
    exportArchive(await diaryWith({}), new Map(), {write}),
  ).rejects.toThrow('ENOSPC');
});

test('Cancel does not wait for a download that hangs', async () => {
  const job = createJob();
  const open = () => new Promise(() => setTimeout(job.cancel));
  const diary = await diaryWith({}, [anAttachment()]);
  await expect(
    exportArchive(diary, new Map(), {job, open}),
  ).rejects.toBeInstanceOf(Cancelled);
});

test('Cancel ends the export in the middle of a file', async () => {
  const job = createJob();
  const diary = await diaryWith({}, [anAttachment({id: 'photo'})]);
  const media = new Map([['photo', Buffer.alloc(2_000_000)]]);
  await expect(
    exportArchive(diary, media, {job, write: async () => job.cancel()}),
  ).rejects.toBeInstanceOf(Cancelled);
});

describe('an archive imported into the diary that it came from', () => {
  async function afterDeletingForGood() {
    const {a, b, server} = await twoDevices();
    await a.diary.saveEntry(anEntry({id: 'other', body: 'Old words'}), null);
    const {zip} = await exportArchive(a.diary);
    await a.edit('other', {body: 'New words'});
    await a.diary.remove('entries', ['entry']);
    await syncInTurn(a, b);
    return {a, b, server, zip};
  }
  const bodies = ({diary}) => entriesOf(diary).map(({body}) => body);

  test('adds nothing, undoes no edit and revives nothing', async () => {
    const {a, server, zip} = await afterDeletingForGood();
    const deleted = await findDeletedElsewhere(
      await planOf(zip),
      a.diary,
      server,
      createJob(),
    );
    const {receipt} = await importFile(zip, {diary: a.diary, deleted});
    expect(receipt).toMatchObject({found: 2, imported: 0, alreadyHere: 2});
    expect(bodies(a)).toEqual(['New words']);
  });

  test('offline, loses to the deletion at the next sync', async () => {
    const {a, b, zip} = await afterDeletingForGood();
    await importFile(zip, {diary: a.diary});
    await syncInTurn(a, b);
    expect([a, b].map(bodies)).toEqual([['New words'], ['New words']]);
  });
});
