import fc from 'fast-check';

import {NO_FILTER} from '@/domain/search/filter';
import {Searcher} from '@/domain/search/searcher';
import {newestFirst, reviseTimeline} from '@/domain/timeline';

import {anEntry} from '../../support/entries';

// Few characters, so that texts often match. The reference folds by this table.
const PLAIN = {
  a: 'a',
  Á: 'a',
  b: 'b',
  s: 's',
  ß: 'ss',
  が: 'が',
  か: 'か',
  '.': '.',
  '"': '"',
  ' ': ' ',
  '\n': ' ',
};
const plain = text =>
  [...(text ?? '')]
    .map(character => PLAIN[character])
    .join('')
    .replace(/ +/g, ' ');

function plainTerms(query) {
  const terms = [];
  for (let rest = plain(query).trim(); rest; rest = rest.trim()) {
    const quoted = rest[0] === '"' ? rest.split('"')[1] : '';
    const term = quoted.trim() || rest.split(' ')[0];
    terms.push(term);
    rest = rest.slice(quoted.trim() ? quoted.length + 2 : term.length);
  }
  return terms;
}

const reference = (
  entries,
  {text, moods, weathers, kinds, groupIds, from, to},
) =>
  entries
    .filter(entry =>
      plainTerms(text).every(term =>
        [entry.title, entry.body, entry.placeName].some(field =>
          plain(field).includes(term),
        ),
      ),
    )
    .filter(({mood}) => !moods.length || moods.includes(mood))
    .filter(({weather}) => !weathers.length || weathers.includes(weather))
    .filter(({kind}) => !kinds.length || kinds.includes(kind))
    .filter(({groupId}) => !groupIds.length || groupIds.includes(groupId))
    .filter(
      ({localDate}) => localDate >= (from ?? '') && localDate <= (to ?? '9'),
    )
    .sort(newestFirst);

const VALUES = {
  moods: ['happy', 'sad'],
  weathers: ['sunny', 'rainy'],
  kinds: ['moment', 'walk'],
  groupIds: ['food', 'travel'],
};
const character = fc.constantFrom(...Object.keys(PLAIN));
const words = maxLength => fc.string({unit: character, maxLength, size: 'max'});
const date = fc.constantFrom('2023-12-31', '2024-01-01', '2024-01-02');
const id = fc.nat(14).map(String);

const entry = fc
  .record({
    id,
    at: date,
    title: fc.option(words(5)),
    placeName: fc.option(words(5)),
    body: words(60),
    mood: fc.constantFrom(null, ...VALUES.moods),
    weather: fc.constantFrom(null, ...VALUES.weathers),
    kind: fc.constantFrom(...VALUES.kinds),
    groupId: fc.constantFrom(null, ...VALUES.groupIds),
  })
  .map(anEntry);

const facet = fc.oneof(
  ...Object.entries(VALUES).map(([name, values]) =>
    fc.record({[name]: fc.subarray(values)}),
  ),
  fc.record({from: fc.option(date), to: fc.option(date)}),
  fc.constant(NO_FILTER),
);

const step = fc.oneof(
  {arbitrary: fc.record({typed: character}), weight: 5},
  fc.constant({erased: 1}),
  {
    arbitrary: fc.record({
      patch: fc.record({
        text: fc.oneof(words(3), fc.constantFrom('"a ', '"s a')),
      }),
    }),
    weight: 2,
  },
  fc.record({patch: facet}),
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
      let timeline = [];
      let filter = NO_FILTER;

      for (const [change, stride] of [[{saved: first}, 1], ...rest]) {
        const {
          typed = '',
          erased = 0,
          patch,
          saved = [],
          deleted = [],
        } = change;
        saved.forEach(record => byId.set(record.id, record));
        deleted.forEach(key => byId.delete(key));
        const entries = [...byId.values()];
        if (saved.length || deleted.length)
          timeline = reviseTimeline(
            timeline,
            timeline.filter(old => !entries.includes(old)),
            entries.filter(fresh => !timeline.includes(fresh)),
          );
        filter = {
          ...filter,
          text: filter.text.slice(0, filter.text.length - erased) + typed,
          ...patch,
        };

        const scan = searcher.begin(timeline, filter).advance(2);
        // The next keystroke may come before a scan has ended.
        if (!stride) continue;
        while (!scan.isDone) scan.advance(stride);
        expect(scan.matches).toEqual(reference(entries, filter));
      }
    }),
    {seed: 4, numRuns: 200},
  );
});
