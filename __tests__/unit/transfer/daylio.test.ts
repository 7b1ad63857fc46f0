import {wallTime} from '@/domain/dates';
import {
  applyChoices,
  defaultChoices,
  isSettled,
  listQuestions,
} from '@/domain/import/choices';

import {importFile, planOf} from '../../support/transfer';
import {zipOf} from '../../support/transferFiles';

const HEADER =
  'full_date,date,weekday,time,mood,activities,scales,note_title,note';
const CSV = `${HEADER}
2021-03-14,March 14,Sunday,20:39,rad,"book club | run",Sleep: 8/10 points,Pi day,"Pie, <b>twice</b>.<br>Went #running"
2021-03-02,March 2,Tuesday,08:05,meh,"",,"",""
2021-03-02,March 2,Tuesday,08:05,wobbly,"",,"","I <3 you
so"
`;

const read = (content, choices = {}) =>
  planOf(content, {name: 'export.csv'}).then(plan =>
    applyChoices(plan, {
      ...defaultChoices('2026-01-01'),
      ...choices,
    }).entries.map(({parts}) => parts[0].entry),
  );

describe('the CSV', () => {
  test('keeps the words, the diarist’s own mood and the activities, on the clock it shows', async () => {
    const entries = await read(CSV);
    expect(entries).toMatchObject([
      {mood: null, body: 'I <3 you\nso\n\nFeeling wobbly.'},
      {mood: 'bored', body: 'Feeling meh.', localDate: '2021-03-02'},
      {
        mood: 'excited',
        title: 'Pi day',
        body: 'Pie, twice.\nWent #running\n\nFeeling rad.\nSleep: 8/10 points\n\n#book-club #run',
        lat: null,
      },
    ]);
    expect(wallTime(entries[2])).toBe(Date.parse('2021-03-14T20:39Z'));
  });

  test.each(
    Object.entries({
      rad: 'excited',
      good: 'happy',
      meh: 'bored',
      bad: 'sad',
      awful: 'sad',
      Tired: 'tired',
    }),
  )('%s starts as %s', async (name, mood) => {
    expect(await read(`${HEADER}\n2021-03-14,,,20:39,${name}`)).toMatchObject([
      {mood},
    ]);
  });

  test('moods can be mapped otherwise, and wordless rows left out', async () => {
    const moods = new Map([
      ['wobbly', 'anxious'],
      ['rad', null],
    ]);
    expect(await read(CSV, {moods, declined: ['wordless']})).toMatchObject([
      {mood: 'anxious'},
      {mood: null},
    ]);
  });

  const dated = (late, early) =>
    CSV.replace('2021-03-14', late).replaceAll('2021-03-02', early);
  const partedBy = mark => CSV.replace(/,(?! )/g, mark);

  test.each([
    ['semicolons', partedBy(';')],
    ['tabs', partedBy('\t')],
    [
      'a mark, a title, blank rows and Windows line ends',
      `\ufeffMy moods; all of them\n\n${CSV},,,,\n`.replaceAll('\n', '\r\n'),
    ],
    [
      'a retyped header',
      CSV.replace('full_date', 'Full Date').replace('mood', ' MOOD'),
    ],
    ['German dates', dated('14.03.2021', '02.03.2021')],
    ['American dates', dated('3/14/21', '3/2/21')],
    ['named months', dated('14-Mar-21', '"March 2, 2021"')],
    ['a spreadsheet’s day numbers', dated('44269', '44257')],
    [
      'midnight after each date',
      dated('2021/03/14 00:00', '2021-03-02T00:00:00'),
    ],
    [
      'a twelve-hour clock',
      CSV.replace('20:39', '8:39:00\u202fPM').replaceAll('08:05', '8:05 a.m.'),
    ],
    [
      'the columns of 2017, in French',
      dated('2021', '2021')
        .replace('full_date', 'year')
        .replace(/March (\d+)/g, '$1 mars'),
    ],
  ])('reads the same with %s', async (_, csv) => {
    expect(await read(csv)).toEqual(await read(CSV));
  });

  test('dates that could be swapped must be asked about', async () => {
    const csv = 'full_date,time,mood\n02/03/2021,08:05,meh';
    const questions = listQuestions(await planOf(csv));
    expect(questions.dateOrder).toEqual({
      dayFirst: '2021-03-02',
      monthFirst: '2021-02-03',
    });
    expect(
      isSettled(questions, defaultChoices('2026-01-01'), '2026-01-01'),
    ).toBe(false);
    expect(await read(csv, {monthFirst: true})).toEqual(
      await read(csv.replace('02/03/2021', '2021-02-03')),
    );
  });

  test('the column that names the day settles that by itself', async () => {
    expect(
      await read(`${HEADER}\n03/02/2021,March 2,,08:05,meh`),
    ).toMatchObject([{localDate: '2021-03-02'}]);
  });

  test('a bad row is named, and an open quotation refuses the file', async () => {
    const {skipped} = await planOf(
      CSV.replace('2021-03-14', '2021-02-30').replace('08:05', 'early'),
    );
    expect(skipped).toMatchObject([
      {
        name: expect.stringMatching(/^Entry 2 /),
        cause: expect.stringMatching(/time/),
      },
      {
        name: expect.stringMatching(/^Entry 1 /),
        cause: expect.stringMatching(/date/),
      },
    ]);
    await expect(planOf(CSV.slice(0, -3))).rejects.toThrow(
      /quotation mark in row 3/,
    );
  });
});

describe('the backup', () => {
  const at = (time, fields) => ({
    datetime: Date.parse(time),
    timeZoneOffset: 9 * 3_600_000,
    hour: -1,
    minute: -1,
    ...fields,
  });
  const backup = {
    version: 15,
    customMoods: [
      {id: 1, custom_name: '', predefined_name_id: 1, mood_group_id: 1},
      {id: 9, custom_name: 'wobbly', predefined_name_id: -1, mood_group_id: 4},
    ],
    tags: [{id: 3, name: 'book club'}],
    assets: [
      {id: 1, checksum: 'ab', type: 1},
      {id: 2, checksum: 'cd', type: 2},
    ],
    goals: [{name: 'Sleep'}],
    dayEntries: [
      at('2021-03-14T20:39:12+09:00', {
        id: 1,
        mood: 1,
        note: '<i>京都</i>',
        tags: [3],
        assets: [1, 2],
        isFavorite: true,
      }),
      at('2020-01-01T00:30+09:00', {id: 1, mood: 9}),
    ],
  };
  const zip = zipOf({
    'backup.daylio': Buffer.from(JSON.stringify(backup))
      .toString('base64')
      .replace(/.{76}/g, '$&\n'),
    'assets/photos/2021/3/ab': 'pie',
    'assets/audio/2021/3/cd': 'song',
  });

  test('brings zones, stars and photos, and names the rest', async () => {
    const {entries, filesOf, receipt} = await importFile(zip);
    expect(entries).toMatchObject([
      {
        localDate: '2020-01-01',
        tzOffsetMin: 540,
        mood: 'sad',
        body: 'Feeling wobbly.',
      },
      {
        mood: 'excited',
        starred: true,
        body: '京都\n\nFeeling rad.\n\n#book-club',
      },
    ]);
    expect(filesOf(entries[1])).toEqual(['pie']);
    expect(receipt.leftOut).toMatchObject([
      {name: 'Daylio’s goals'},
      {kind: 'audio'},
    ]);
  });

  test('after the CSV, adds only what that lacked', async () => {
    const {diary} = await importFile(CSV);
    expect((await importFile(zip, {diary})).receipt).toMatchObject({
      imported: 1,
      alreadyHere: 1,
      photos: 1,
      amendments: [{part: 'starred'}],
    });
  });
});
