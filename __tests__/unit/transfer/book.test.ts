import fc from 'fast-check';
import {DomUtils, parseDocument} from 'htmlparser2';

import {drawCoverPages} from '@/domain/export/book/coverPages';
import {drawEntryPage} from '@/domain/export/book/entryPage';
import {columnOf, SPACE} from '@/domain/export/book/paper';
import {listPictures} from '@/domain/export/book/planBook';
import {toDocument} from '@/domain/export/book/styles';
import {drawSummaryPages} from '@/domain/export/book/summaryPages';
import {cutText} from '@/domain/export/book/textFit';
import {divideIntoVolumes} from '@/domain/export/book/volumes';
import {createFormats} from '@/domain/formats';
import {encodeRoute} from '@/domain/walks/route';

import {
  aBook,
  PANORAMA,
  sentences,
  UPRIGHT,
  WALK,
  WIDE,
} from '../../support/books';

function read(book) {
  const [volume] = divideIntoVolumes([{pages: book.pages, bytes: 1, file: ''}]);
  const picture = () => 'AAAA';
  const page = parseDocument(
    toDocument(book.title, book.paper, [
      drawCoverPages(book, volume, picture),
      drawSummaryPages(book, volume),
      ...book.pages.map(one => drawEntryPage(book, one, picture)),
    ]),
  );
  const elements = DomUtils.findAll(() => true, page.children);
  const withClass = name => elements.filter(one => one.attribs.class === name);
  return {
    elements,
    withClass,
    text: DomUtils.textContent(page),
    textOf: name => withClass(name).map(one => DomUtils.textContent(one)),
  };
}

const heightOf = ({pieces}) =>
  pieces.reduce(
    (sum, {textHeight, collage}) =>
      sum +
      SPACE.betweenEntries +
      textHeight +
      (collage ? SPACE.abovePictures + collage.height : 0),
    -SPACE.betweenEntries,
  );

test('a trip’s book has a cover, a map of named stops, totals, and contents by day', () => {
  const {textOf, withClass} = read(
    aBook(
      [
        {title: 'Low tide', mood: 'calm', weather: 'sunny', photos: [UPRIGHT]},
        {city: 'Lisbon', lat: 38.72, lng: -9.14, photos: [UPRIGHT]},
      ],
      {title: 'Portugal', set: 'trip:2025-01-01:2025-01-02'},
    ),
  );
  expect(textOf('cover')[0]).toContain('Portugal1–2 January 2025');
  expect(withClass('land')[0].attribs.d.length).toBeGreaterThan(500);
  expect(textOf('map')[0]).toBe('PortoLisbon');
  expect(textOf('figures')).toEqual([
    '2days2cities273 kmtravelled2photos2entries',
  ]);
  expect(textOf('contents')[0]).toMatch(
    /Day 1.*1 JanuaryPorto · Low tide1Day 2.*Lisbon2$/,
  );
  expect(textOf('facts')[0]).toBe('Calm · Ribeira · Sunny');
});

test('a longer book goes by months, each listed at the page where it begins', () => {
  const book = aBook(Array(70).fill({photos: [UPRIGHT]}));
  expect(read(book).textOf('contents')).toEqual([
    'Contents.JanuaryPorto1FebruaryPorto32MarchPorto60',
  ]);
});

test('a walk has its start, end, length and scale, and takes the short way over the date line', () => {
  const line = [
    {lat: -16.8, lng: 179.99},
    {lat: -16.8, lng: -179.99},
  ];
  const {textOf, withClass} = read(
    aBook([{kind: 'walk', ...line[0], ...encodeRoute([line])}]),
  );
  const [start, end] = ['start', 'end'].map(
    name => withClass(name)[0].attribs.cx,
  );
  const [, scale] = /h([\d.]+)/.exec(withClass('scale')[0].attribs.d);

  expect(textOf('walk')[0].replace(/\n/g, '')).toBe(
    'StartEnd2.1 km walked500 m',
  );
  expect(((end - start) / scale) * 500).toBeCloseTo(2130, -1);
});

test.each([
  [90, '200 ft'],
  [900, '0.5 mi'],
  [4000, '2 mi'],
])('in miles, a scale of up to %d m is %s', (metres, words) => {
  const formats = createFormats({locale: 'en-US', miles: true});
  expect(formats.distance(formats.roundDistance(metres))).toBe(words);
});

test('whatever the entries, each word and picture is laid out once, under its date, sharp, uncropped and within its page', () => {
  const day = fc.record({
    body: fc.oneof(
      fc.nat(12).map(count => sentences(count)),
      fc.nat(140).map(count => sentences(count)),
      fc.nat(400).map(count => '鴨川を歩いた。👨‍👩‍👧\n'.repeat(count)),
    ),
    title: fc.constantFrom(null, 'Tea', '長'.repeat(100)),
    route: fc.constantFrom(null, null, WALK.route),
    photos: fc.array(
      fc.constantFrom(WIDE, UPRIGHT, PANORAMA, {width: 200, height: 2048}),
      {maxLength: 10},
    ),
  });
  const papers = fc.constantFrom('a5', 'a4', 'letter');

  fc.assert(
    fc.property(fc.array(day, {minLength: 1}), papers, (days, paper) => {
      const book = aBook(days, {paper});
      const column = columnOf(book.paper);
      const longEdges = new Map(
        listPictures(book).map(one => [one.attachment, one.longEdge]),
      );
      expect(Math.max(...book.pages.map(heightOf))).toBeLessThan(
        column.height + 0.01,
      );

      for (const entry of book.entries) {
        const pieces = book.pages
          .flatMap(page => page.pieces)
          .filter(one => one.entry === entry);
        const pictures = pieces.flatMap(({collage}) => collage?.pictures ?? []);
        const printed = pieces.map(({words}) => words).join('');
        expect(printed.replace(/\s/g, '')).toBe(entry.body.replace(/\s/g, ''));
        expect(pictures.map(one => one.attachment)).toEqual([
          ...book.attachments.get(entry.id),
          ...(entry.route ? [undefined] : []),
        ]);
        for (const {heading} of pieces)
          expect(heading.date).toContain(
            book.formats.fullDate(entry.localDate),
          );
        for (const {attachment, x, width, height} of pictures) {
          expect(Math.min(width, height)).toBeGreaterThan(0);
          expect(x + width).toBeLessThan(column.width + 0.01);
          if (!attachment) continue;
          const inches = (Math.max(width, height) * book.paper.scale) / 72;
          expect(width / height).toBeCloseTo(
            attachment.width / attachment.height,
          );
          expect(longEdges.get(attachment) / inches).toBeGreaterThan(200);
        }
      }
    }),
    {seed: 19, numRuns: 60},
  );
});

test('an entry that fits a page is never split', () => {
  const days = Array.from({length: 60}, (_, at) => ({
    body: sentences(1 + ((at * 5) % 14)),
    photos: Array(at % 3).fill(WIDE),
  }));
  expect(aBook(days).pages.flatMap(page => page.pieces)).toHaveLength(60);
});

test('one to ten photos, upright or wide, leave no page half empty and are sharp from their stored files', () => {
  const photos = fc.array(fc.constantFrom(WIDE, UPRIGHT), {
    minLength: 1,
    maxLength: 10,
  });
  fc.assert(
    fc.property(
      photos,
      fc.constantFrom('a5', 'a4', 'letter'),
      (photos, paper) => {
        const book = aBook([{title: 'A day', photos}], {paper});
        const {height} = columnOf(book.paper);
        expect(Math.min(...book.pages.map(heightOf))).toBeGreaterThan(
          height / 2,
        );
        for (const {longEdge} of listPictures(book))
          expect((longEdge / 220) * 200).toBeLessThan(2048);
      },
    ),
    {seed: 19, numRuns: 300},
  );
});

test('a wide and an upright photo with a page to themselves stand in one column', () => {
  const [{pieces}] = aBook([{photos: [WIDE, UPRIGHT]}]).pages;
  const [upper, lower] = pieces[0].collage.pictures;
  expect(lower.x).toBe(upper.x);
  expect(lower.width).toBeCloseTo(upper.width);
});

test.each(['a5', 'a4', 'letter'])(
  'a wide photo on a cover of %s is cropped no further than to 200 ppi',
  paper => {
    for (const photo of [WIDE, {width: 2048, height: 1152}, PANORAMA]) {
      const book = aBook([{photos: [photo]}], {paper});
      const [[cover]] = book.attachments.values();
      const [{longEdge}] = listPictures({...book, cover});
      expect(Math.floor((longEdge / 220) * 200)).toBeLessThanOrEqual(2048);
    }
  },
);

test('a page ends with a sentence if it can, and never inside an emoji', () => {
  expect(cutText('One two three. Four five six seven eight', 6, 2)).toEqual([
    'One two three.',
    'Four five six seven eight',
  ]);
  expect(cutText('👨‍👩‍👧'.repeat(40), 8, 4)[0]).toMatch(/^(👨‍👩‍👧)+$/u);
});

test('markup in an entry stays text in the book', () => {
  const bookSaying = words =>
    read(
      aBook(
        [
          {
            title: words,
            body: words,
            placeName: words,
            city: words,
            groupId: 'group',
          },
        ],
        {
          title: words,
          groups: [{id: 'group', name: words}],
        },
      ),
    );
  const shapeOf = ({elements}) =>
    new Set(
      elements
        .map(({name, attribs}) => `${name} ${Object.keys(attribs)}`)
        .filter(one => !one.startsWith('text')),
    );
  const plain = shapeOf(bookSaying('plain'));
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

  fc.assert(
    fc.property(fc.string({unit}), markup => {
      const words = `«${markup}»`;
      const book = bookSaying(words);
      expect(shapeOf(book)).toEqual(plain);
      expect(book.textOf('words')).toEqual([words]);
      expect(book.textOf('facts')).toEqual([`${words} · ${words}`]);
      expect(book.textOf('cover')[0]).toContain(words);
    }),
    {seed: 8, numRuns: 40},
  );
});
