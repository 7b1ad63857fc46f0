import {listQuestions} from '@/domain/import/choices';

import {importFile, planOf} from '../../support/transfer';
import {zipOf} from '../../support/transferFiles';

const read = async files => (await importFile(zipOf(files))).entries;

test('a vault brings its daily notes with their pictures, tags and places, and names the rest', async () => {
  const {entries, filesOf, receipt} = await importFile(
    zipOf({
      'Vault/Daily/2021-03-14.md': `---
tags: [book club, travel]
location: ["35.01", "135.77"]
mood: calm
time: 20:39
steps: 9000
---
# 2021-03-14
Tea with [[People/Aiko|Aiko]] at [[Gion]].
![[tea.JPG|300]]![A gate](../Files/red%20gate.png)![[lost.png]]`,
      'Vault/Daily/2021-03-15.md': '\n',
      'Vault/Ideas.md': 'Undated',
      'Vault/Files/tea.jpg': 'tea',
      'Vault/Files/red gate.png': 'gate',
      'Vault/Files/plan.canvas': '{}',
      'Vault/.obsidian/app.json': '{}',
    }),
  );
  expect(entries).toMatchObject([
    {
      title: null,
      body: 'Tea with Aiko at Gion.\nA gate\n\nFeeling calm.\n\n#book-club #travel',
      mood: 'calm',
      lat: 35.01,
      occurredAt: Date.parse('2021-03-14T20:39+09:00'),
    },
  ]);
  expect(filesOf(entries[0])).toEqual(['tea', 'gate']);
  expect(receipt.skipped).toMatchObject([
    {
      name: 'Vault/Daily/2021-03-15.md',
      cause: expect.stringMatching(/no words/),
    },
    {name: 'Vault/Ideas.md', cause: expect.stringMatching(/no date/)},
  ]);
  expect(receipt.leftOut).toMatchObject([
    {name: 'Vault/Files/plan.canvas'},
    {kind: 'photo', cause: 'Missing from the file.'},
    {details: ['steps']},
  ]);
});

test.each([
  ['20210314.md', null],
  ['2021_03_14 - Pi day.md', 'Pi day'],
  ['Day 12 2021-03-14.md', 'Day 12'],
  ['14.03.2021.txt', null],
  ['03-14-2021.md', null],
  ['March 14th, 2021.md', null],
  ['14. März 2021.markdown', null],
  ['2021年3月14日.md', null],
  ['Diary/2021/03/14.md', null],
])('the note %s is of 14 March 2021', async (path, title) => {
  expect(await read({[path]: 'Pie'})).toMatchObject([
    {localDate: '2021-03-14', title, body: 'Pie'},
  ]);
});

test.each([
  ['date: 2021-03-14', '2021-03-14T12:00-05:00'],
  ['Created: 14 Mar 2021 8:39 PM', '2021-03-14T20:39-05:00'],
  ['date: 2021-03-14T23:30:00+09:00', '2021-03-14T23:30+09:00'],
])('the front matter %j dates a note', async (line, time) => {
  expect(
    await read({'Pi day.md': `---\r\n${line}\r\n---\r\nPie`}),
  ).toMatchObject([
    {title: 'Pi day', localDate: '2021-03-14', occurredAt: Date.parse(time)},
  ]);
});

test('day and month are asked about only where no other note shows their order', async () => {
  const asked = async files =>
    listQuestions(await planOf(zipOf(files))).dateOrder;
  const files = {'01-02-2021.md': 'a', '01-13-2021.md': 'b'};
  expect(await asked({'01-02-2021.md': 'a'})).toEqual({
    dayFirst: '2021-02-01',
    monthFirst: '2021-01-02',
  });
  expect(await asked(files)).toBeUndefined();
  expect((await read(files))[0].localDate).toBe('2021-01-02');
});

test('plain text, and front matter that is not YAML, stay as typed', async () => {
  const [plain, odd] = ['# 1\n*so* - tired', '---\nfelt: [odd\n---\nToday'];
  expect(
    await read({'2021-01-01.txt': plain, '2021-01-02.md': odd}),
  ).toMatchObject([{body: plain}, {body: odd}]);
});

test('a note with a table of moods is not taken for Daylio’s CSV', async () => {
  expect(await read({'2021-01-01.md': '| year | mood |'})).toMatchObject([
    {body: 'year | mood'},
  ]);
});
