import {seededTypos} from '@/bench/lib/typos';
import {variedEntries} from '@/bench/lib/variedEntries';
import {NO_FILTER} from '@/domain/search/filter';
import {Searcher} from '@/domain/search/searcher';
import {suggestSearches} from '@/domain/search/suggestions';
import {newestFirst} from '@/domain/timeline';

import {anEntry} from '../../support/entries';

function searching(entries, groups = []) {
  const searcher = new Searcher();
  const source = {entries, groups, albums: new Map()};
  return {
    search: filter =>
      searcher.begin(source, {...NO_FILTER, ...filter}).advance(Infinity)
        .matches,
    suggest: filter =>
      [...suggestSearches(searcher, source, {...NO_FILTER, ...filter})].at(-1),
  };
}

describe('a search with no matches', () => {
  const {search, suggest} = searching(
    [
      {body: 'Ramen at a tiny restaurant. #running', countryCode: 'JP'},
      {body: 'More ramen, and no Wi-Fi.', mood: 'happy', groupId: 'g'},
      {body: 'A Roman wall in Gdańsk, built in 1250.', city: 'Lisbon'},
      {body: 'A good place. 今天到了京都车站 도서관에서'},
      {body: 'The same place, with its lighthouses.'},
      {body: 'No place like it.'},
    ].map(anEntry),
    [{id: 'g', name: 'Honeymoon'}],
  );

  test.each([
    ['raman', {ramen: 2, roman: 1}],
    ['ramne', {ramen: 2}],
    ['resturant', {restaurant: 1}],
    ['ramen place', {ramen: 2, place: 3}],
    ['Tiny raman', {'Tiny ramen': 1, Tiny: 1}],
    ['raman resturant', {'ramen restaurant': 1}],
    ['best ramen place', {ramen: 2, place: 3}],
    ['gdanks', {gdańsk: 1}],
    ['ligthouse', {lighthouses: 1}],
    ['wifi', {'wi-fi': 1}],
    ['japna', {japan: 1}],
    ['lisbin', {lisbon: 1}],
    ['honymoon', {honeymoon: 1}],
    ['#runing', {'#running': 1}],
    ['"tiny restaurant" place', {'"tiny restaurant"': 1}],
    ['"raman"', {}],
    ['1520', {}],
    ['京都車站', {}],
    ['도서관에사', {}],
    ['xylophone', {}],
  ])('%j is offered %j', (text, offered) => {
    expect(search({text})).toEqual([]);
    expect(
      suggest({text}).map(({filter, count}) => [filter.text, count]),
    ).toEqual(Object.entries(offered));
  });

  test('keeps its facets, and is offered without them if they are the cause', () => {
    const facets = {...NO_FILTER, moods: ['happy']};
    expect(suggest({...facets, text: 'raman'})).toEqual([
      {filter: {...facets, text: 'ramen'}, count: 1},
    ]);
    expect(suggest({...facets, text: 'place'})).toEqual([
      {filter: {...NO_FILTER, text: 'place'}, count: 3},
    ]);
  });
});

test('95% of 500 typos are offered a search that finds their entry, each with its true count', () => {
  const entries = variedEntries(600, 18).sort(newestFirst);
  const {search, suggest} = searching(entries);
  const typos = seededTypos(entries, 500, 18, text => search({text}).length);

  const corrected = typos.filter(({query, entry}) =>
    suggest({text: query})
      .flatMap(({filter, count}) => {
        const matches = search(filter);
        expect(matches).toHaveLength(count);
        return matches;
      })
      .includes(entry),
  );
  expect(corrected.length).toBeGreaterThanOrEqual(475);
});
