import fc from 'fast-check';

import {NO_FILTER, NO_GROUP} from '@/domain/search/filter';
import {Searcher} from '@/domain/search/searcher';
import {suggestSearches} from '@/domain/search/suggestions';
import {tagsOf} from '@/domain/tags';
import {newestFirst, reviseTimeline} from '@/domain/timeline';

import {anEntry} from '../../support/entries';

// Few pieces, so that texts often match. The reference folds by this table.
const PLAIN = {Á: 'a', á: 'a', ß: 'ss', '’': '', '–': '-', '\n': ' '};
const PIECES = [...Object.keys(PLAIN), ...'absがか.,"# ', '#a', 'may', '2024'];
const plain = text =>
  [...(text ?? '')]
    .map(character => PLAIN[character] ?? character)
    .join('')
    .toLowerCase();

const COUNTRIES = {AW: 'Aruba', SA: 'Saudi Arabia'};
const GROUPS = [
  {id: 'food', name: 'bas Áb'},
  {id: 'travel', name: 'mayb'},
];
const LETTER = /[a-zがか]/;
const loose = text => text.replace(/[ .,-]+/g, ' ');

function plainTerms(query) {
  const terms = [];
  for (let rest = query; (rest = rest.replace(/^(\s|,(?!\d))+/, ''));) {
    const phrase = rest[0] === '"' ? rest.split('"')[1] : '';
    const quoted = phrase.trim() !== '';
    const typed = quoted ? phrase : rest.split(/\s|,(?!\d)/)[0];
    const text = plain(typed).trim();
    const exact = quoted ? !text.includes(' ') : !/[\wがか]/.test(text);
    terms.push({quoted, exact, text: exact ? text : loose(text).trim()});
    rest = rest.slice(typed.length + (quoted ? 2 : 0));
  }
  return terms;
}

function holds(entry, groups, {quoted, exact, text}) {
  const {title, body, placeName, city, countryCode, groupId, localDate} = entry;
  if (!quoted && /^#[\wがか][\wがか ]*$/.test(text) && LETTER.test(text))
    return tagsOf(body).some(tag => loose(plain(tag)) === text);

  const read = field => (exact ? plain(field) : loose(plain(field)));
  const opensWord = name =>
    [...name].some(
      (_, at) =>
        name.startsWith(text, at) && !/[\wがか]/.test(name[at - 1] ?? ''),
    );
  const group = groups.find(({id}) => id === groupId);
  return (
    [title, body, placeName].some(field => read(field).includes(text)) ||
    [city, COUNTRIES[countryCode], group?.name].map(read).some(opensWord) ||
    (!quoted && text === localDate.slice(0, 4)) ||
    (!quoted && text === 'may' && localDate.slice(5, 7) === '05')
  );
}

const admits = (chosen, ...values) =>
  !chosen.length || values.some(value => chosen.includes(value));

const reference = (entries, {groups, albums}, filter) =>
  entries
    .filter(
      entry =>
        plainTerms(filter.text).every(term => holds(entry, groups, term)) &&
        admits(filter.moods, entry.mood) &&
        admits(filter.weathers, entry.weather) &&
        admits(filter.kinds, entry.kind) &&
        admits(
          filter.groupIds,
          groups.find(({id}) => id === entry.groupId)?.id ?? NO_GROUP,
        ) &&
        admits(filter.tags, ...tagsOf(entry.body).map(plain)) &&
        admits(filter.years, entry.localDate.slice(0, 4)) &&
        entry.localDate >= (filter.from ?? '') &&
        entry.localDate <= (filter.to ?? '9') &&
        (!filter.starred || entry.starred) &&
        (!filter.noPlace || entry.lat === null) &&
        (!filter.withPhotos || albums.has(entry.id)),
    )
    .sort(newestFirst);

const VALUES = {
  moods: ['happy', 'sad'],
  weathers: ['sunny', 'rainy'],
  kinds: ['moment', 'walk'],
  groupIds: ['food', 'travel', NO_GROUP],
  tags: ['#a', '#b'],
  years: ['2023', '2024'],
};
const character = fc.constantFrom(...PIECES);
const words = maxLength => fc.string({unit: character, maxLength, size: 'max'});
const date = fc.constantFrom('2023-05-31', '2024-01-01', '2024-05-02');
const id = fc.nat(14).map(String);

const entry = fc
  .record({
    id,
    at: date,
    title: fc.option(words(5)),
    placeName: fc.option(words(2)),
    city: fc.option(words(5)),
    countryCode: fc.constantFrom(null, ...Object.keys(COUNTRIES)),
    lat: fc.constantFrom(null, 41),
    body: fc.oneof(words(4), words(60)),
    starred: fc.boolean(),
    mood: fc.constantFrom(null, ...VALUES.moods),
    weather: fc.constantFrom(null, ...VALUES.weathers),
    kind: fc.constantFrom(...VALUES.kinds),
    groupId: fc.constantFrom(null, 'food', 'travel'),
  })
  .map(anEntry);

const facet = fc.oneof(
  ...Object.entries(VALUES).map(([name, values]) =>
    fc.record({[name]: fc.subarray(values)}),
  ),
  ...['starred', 'noPlace', 'withPhotos'].map(name =>
    fc.record({[name]: fc.boolean()}),
  ),
  fc.record({from: fc.option(date), to: fc.option(date)}),
  {arbitrary: fc.constant(NO_FILTER), weight: 5},
);

const step = fc.oneof(
  {arbitrary: fc.record({typed: character}), weight: 5},
  fc.constant({erased: 1}),
  {
    arbitrary: fc.record({
      patch: fc.record({
        text: fc.oneof(words(3), fc.constantFrom('"a ', '"s a', '')),
      }),
    }),
    weight: 2,
  },
  fc.record({patch: facet}),
  fc.record({groups: fc.subarray(GROUPS), pictured: fc.array(id)}),
  // An edit, a delete, and a pull that brings several of each.
  fc.record({saved: fc.tuple(entry)}),
  fc.record({deleted: fc.tuple(id)}),
  fc.record({saved: fc.array(entry), deleted: fc.array(id, {maxLength: 3})}),
);

test('search equals a plain filter through typing, edits, deletes and pulls', () => {
  const steps = fc.array(fc.tuple(step, fc.nat(6)), {
    minLength: 30,
    maxLength: 60,
  });
  fc.assert(
    fc.property(fc.array(entry, {minLength: 10}), steps, (first, rest) => {
      const searcher = new Searcher();
      const byId = new Map();
      let source = {entries: [], groups: GROUPS, albums: new Map()};
      let filter = NO_FILTER;

      for (const [change, stride] of [[{saved: first}, 1], ...rest]) {
        const {
          typed = '',
          erased = 0,
          patch,
          saved = [],
          deleted = [],
          groups,
          pictured,
        } = change;
        saved.forEach(record => byId.set(record.id, record));
        deleted.forEach(key => byId.delete(key));
        const entries = [...byId.values()];
        const timeline = source.entries;
        if (saved.length || deleted.length) {
          const gone = timeline.filter(old => !entries.includes(old));
          const added = entries.filter(fresh => !timeline.includes(fresh));
          source = {...source, entries: reviseTimeline(timeline, gone, added)};
        }
        if (groups) {
          const albums = new Map(pictured.map(key => [key, [{}]]));
          source = {...source, groups, albums};
        }
        filter = {
          ...filter,
          text: filter.text.slice(0, filter.text.length - erased) + typed,
          ...patch,
        };

        // A piece is typed a letter at a time.
        if (typed.length > 1)
          searcher
            .begin(source, {...filter, text: filter.text.slice(0, -1)})
            .advance(Infinity);

        const scan = searcher.begin(source, filter).advance(2);
        // The next keystroke may come before a scan has ended.
        if (!stride) continue;
        while (!scan.isDone) scan.advance(stride);
        expect(scan.matches).toEqual(reference(entries, source, filter));

        // This also fills the vocabulary, which later scans then rely on.
        if (scan.matches.length || stride < 5) continue;
        for (const offer of [...suggestSearches(searcher, source, filter)].at(
          -1,
        ))
          expect(reference(entries, source, offer.filter)).toHaveLength(
            offer.count,
          );
      }
    }),
    {seed: 4, numRuns: 200},
  );
});
