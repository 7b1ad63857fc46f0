import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {marked} from 'marked';
import {createHash} from 'node:crypto';

import {atOffset, shiftDate} from '@/domain/dates';
import {LIMITS} from '@/domain/limits';
import {GROUP_COLORS, MOODS, WEATHERS} from '@/domain/records';
import {Cancelled, createJob} from '@/domain/transfer/job';
import {encodeRoute} from '@/domain/walks/route';
import {deletedElsewhere} from '@/services/transfer/deletedElsewhere';

import {aDiary, anEntry, UID} from '../../support/entries';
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

test('export then import gives the same diary', () => {
  const words = limit =>
    fc.oneof(
      fc.string({unit: 'binary', maxLength: Math.min(limit / 2, 200)}),
      fc.constantFrom(' \r\n# *a* \\. <b>\u200b\n\n\n', '가'.repeat(limit)),
    );
  const degrees = most =>
    fc.integer({min: -most * 1e5, max: most * 1e5}).map(value => value / 1e5);
  const point = fc.record({lat: degrees(90), lng: degrees(180)});
  const group = fc.record({
    name: words(LIMITS.groupName).filter(Boolean),
    color: fc.constantFrom(...Object.values(GROUP_COLORS)),
  });
  const entry = fc.record({
    when: fc
      .tuple(
        fc.integer({min: -4e12, max: 8e12}),
        fc.integer({min: -720, max: 840}),
      )
      .map(([instant, offset]) => atOffset(instant, offset)),
    place: fc.oneof(
      point,
      fc.constantFrom({lat: null, lng: null}, {lat: 0, lng: 0}),
    ),
    kind: fc.constantFrom('moment', 'stay', 'walk', 'city'),
    line: fc.array(fc.array(point, {maxLength: 4}), {maxLength: 3}),
    files: fc.array(fc.uint8Array({minLength: 1}), {maxLength: 3}),
    title: fc.option(words(LIMITS.title)),
    body: words(LIMITS.body),
    placeName: fc.option(words(LIMITS.placeName)),
    city: fc.option(words(LIMITS.placeName)),
    countryCode: fc.constantFrom('PT', null),
    mood: fc.constantFrom(...MOODS, null),
    weather: fc.constantFrom(...WEATHERS, null),
    groupId: fc.constantFrom('group-0', 'group-1', null),
    lookedUp: fc.boolean(),
    autoNamed: fc.boolean(),
    resurface: fc.boolean(),
  });
  const contentOf = ({store}) =>
    ['entries', 'groups', 'attachments'].map(collection =>
      Object.fromEntries(
        store
          .records(collection)
          .map(({userId, updatedAt, ...record}) => [record.id, record]),
      ),
    );

  return fc.assert(
    fc.asyncProperty(
      fc.array(entry, {maxLength: 6}),
      fc.array(group, {maxLength: 3}),
      async (entries, groups) => {
        const diary = await aDiary();
        const media = new Map();
        await diary.put(
          'groups',
          groups.map((fields, order) => ({
            ...fields,
            id: `group-${order}`,
            userId: UID,
            deleted: false,
            order,
          })),
        );
        for (const {when, place, line, files, ...fields} of entries) {
          const saved = anEntry({
            ...fields,
            ...when,
            ...place,
            ...(fields.kind === 'walk' && encodeRoute(line)),
            ...(fields.kind === 'stay' && {
              lastDate: shiftDate(when.localDate, 3),
            }),
          });
          const attachments = files.map((bytes, order) =>
            anAttachment({entryId: saved.id, bytes: bytes.length, order}),
          );
          attachments.forEach(({id, order}) =>
            media.set(id, Buffer.from(files[order])),
          );
          await diary.saveEntry(saved, null, attachments);
        }

        const {zip, omissions} = await exportArchive(diary, media);
        const back = await importFile(zip, {
          diary: await aDiary({uid: 'another'}),
        });
        expect([omissions, back.receipt.skipped, back.receipt.leftOut]).toEqual(
          [[], [], []],
        );
        expect(contentOf(back.diary)).toEqual(contentOf(diary));
        expect(back.media).toEqual(media);
      },
    ),
    {seed: 8, numRuns: 40},
  );
});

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
    const deleted = await deletedElsewhere(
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
