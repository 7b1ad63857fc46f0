import fc from 'fast-check';
import {DomUtils, parseDocument} from 'htmlparser2';

import {composeBook} from '@/domain/export/book/composeBook';
import {createFormats} from '@/domain/formats';
import {encodeRoute} from '@/domain/walks/route';
import {createJob} from '@/services/slices';

import {anEntry} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';

const aPicture = async () => ({base64: 'AAAA', aspect: 1.5, durationSec: null});

async function bookOf(
  entries,
  {title = '2024', groups = [], photos = 0, picture = aPicture} = {},
) {
  const {html, omissions} = await composeBook(
    {
      title,
      entries,
      groups: new Map(groups.map(group => [group.id, group])),
      attachments: new Map(
        entries.map(({id}) => [
          id,
          Array.from({length: photos}, () => anAttachment()),
        ]),
      ),
      formats: createFormats({locale: 'en-GB'}),
    },
    {job: createJob(), picture},
  );
  const page = parseDocument(html);
  const elements = DomUtils.findAll(() => true, page.children);
  const count = tag => elements.filter(({name}) => name === tag).length;
  return {omissions, elements, count, text: DomUtils.textContent(page)};
}

test('a book has a cover, months, dates, places, moods, photos and routes', async () => {
  const line = [
    {lat: -16.8, lng: 179.99},
    {lat: -16.8, lng: -179.99},
  ];
  const {text, count, elements} = await bookOf(
    [
      anEntry({placeName: 'Ribeira', mood: 'calm', weather: 'sunny'}),
      anEntry({
        at: '2024-06-01T10:00:00Z',
        kind: 'walk',
        ...line[0],
        ...encodeRoute([line]),
      }),
    ],
    {photos: 2},
  );
  for (const words of [
    '4 May 2024 – 1 June 2024',
    '2 entries',
    'Calm · Ribeira · Sunny',
    'Walk · 2.1 km',
  ])
    expect(text).toContain(words);
  expect(['h1', 'h2', 'img'].map(count)).toEqual([1, 2, 4]);
  // From west to east across the date line, which is the short way.
  expect(elements.find(({name}) => name === 'polyline').attribs.points).toBe(
    '14.0,75.0 322.0,75.0',
  );
});

test('markup in an entry stays text in the book', async () => {
  const bookSaying = words =>
    bookOf(
      [
        anEntry({
          title: words,
          body: words,
          placeName: words,
          groupId: 'group',
        }),
      ],
      {
        title: words,
        groups: [{id: 'group', name: words}],
      },
    );
  const shapeOf = ({elements}) =>
    elements.map(({name, attribs}) => [name, attribs]);
  const plain = shapeOf(await bookSaying('plain'));
  const unit = fc.constantFrom(
    '<script>',
    '</p>',
    '</title>',
    '<img src=x onerror=y>',
    '<!--',
    '&amp;',
    '&#60',
    '"',
    "'",
    '$&',
    '<',
    'a',
  );

  await fc.assert(
    fc.asyncProperty(fc.string({unit}), async markup => {
      const words = `«${markup}»`;
      const book = await bookSaying(words);
      expect(shapeOf(book)).toEqual(plain);
      expect(book.text.split(words).length - 1).toBe(6);
    }),
    {seed: 8, numRuns: 60},
  );
});

test('a photo that cannot be had is listed', async () => {
  const picture = () => Promise.reject(new Error('No connection'));
  const {omissions, count} = await bookOf([anEntry()], {photos: 1, picture});
  expect([count('article'), count('img')]).toEqual([1, 0]);
  expect(omissions).toMatchObject([{kind: 'photo', cause: 'No connection.'}]);
});

test('past the limit of pictures, every entry keeps its first ones and the rest are listed', async () => {
  const {omissions, count} = await bookOf(
    Array.from({length: 300}, () => anEntry()),
    {photos: 4},
  );
  expect([count('img'), omissions.length]).toEqual([900, 300]);
});

test('too many entries for a book are refused', async () => {
  await expect(bookOf(Array(3001).fill(anEntry()))).rejects.toThrow(
    /up to 3,000 entries/,
  );
});
