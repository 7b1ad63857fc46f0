import {createFormats} from '@/domain/formats';
import {
  isFiltering,
  NO_FILTER,
  NO_GROUP,
  rangeError,
} from '@/domain/search/filter';
import {fold} from '@/domain/search/fold';
import {Matcher} from '@/domain/search/matcher';
import {listMonths} from '@/domain/search/names';
import {passageOf} from '@/domain/search/passage';
import {Searcher} from '@/domain/search/searcher';
import {termsOf} from '@/domain/search/terms';

import {anEntry} from '../../support/entries';

const groups = [{id: 'g', name: 'Summer Holidays'}];
const {longMonth} = createFormats({locale: 'pt-PT'});

const search = (entries, filter, albums = new Map()) =>
  new Searcher(longMonth)
    .begin({entries, groups, albums}, {...NO_FILTER, ...filter})
    .advance(Infinity).matches;

const finds = (text, fields) => search([anEntry(fields)], {text}).length === 1;

describe('the text', () => {
  const KYOTO = '今天到了京都，JR车站很大。';

  test.each([
    ['京都', KYOTO],
    ['jr', KYOTO],
    ['站', KYOTO],
    ['sao paulo', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['da nang', 'Đà Nẵng'],
    ['istanbul', 'İstanbul'],
    ['strasse', 'Straße'],
    ['москва', 'Москва'],
    ['SÃO', 'sao'],
    ['cafe au', 'cafe\u0301 au lait'],
    ['елка', 'Ёлка'],
    ['ΟΔΟΣ', 'οδός'],
    ['احمد', 'أَحْمَد'],
    ['서울', '서울에서'.normalize('NFD')],
    ['ガイド', 'ｶﾞｲﾄﾞ'],
    ['jr', 'ＪＲ'],
    ['ㅠㅠ', 'ㅋㅋㅠㅠ'],
    ["didn't", 'didn’t'],
    ['❤️', '❤'],
    ['river coffee', 'Coffee by the river'],
    ['iver', 'riverside'],
    ['"old town"', 'the Old\n Town'],
    ['“old town”', 'the old town'],
    ['"old to', 'the old town'],
    ['(a+b)*[', 'so (a+b)*[c]'],
    ['"c:\\maps (1"', 'C:\\maps (1)'],
    ['12"', 'a 12" record'],
    ['(a+b)*', 'so (a+b)*c'],
    ['didnt', 'didn’t'],
    ['didn’t', 'didnt'],
    ['hawaii', 'Hawaiʻi'],
    ['2019-2020', 'the winter of 2019–2020'],
    ['coffee, river', 'Coffee by the river'],
    ['coffee,river?', 'Coffee by the river'],
    ['(river)', 'the river'],
    ['1,000', '1,000 steps'],
    ['old-town', 'the old town'],
    ['"st louis"', 'St. Louis'],
    ['京都、车站', KYOTO],
    [':-)', 'Home :-)'],
    ['#run', 'Wet. #Run!'],
    ['#cafe', '#Café'],
    ['#road-trip,', '#road-trip'],
    ['#ラーメン', '今日は＃ラーメン'],
    ['run', '#running'],
  ])('%j finds %j', (query, body) => expect(finds(query, {body})).toBe(true));

  test.each([
    ['东京', KYOTO],
    ['か', 'が'],
    ['か', 'が'.normalize('NFD')],
    ['가', '강'],
    ['мои', 'мой'],
    ['कम', 'काम'],
    ['river tea', 'Coffee by the river'],
    ['"town old"', 'the old town'],
    ['.*', 'anything'],
    ['"a .*"', 'a day'],
    ['"', 'no quotes'],
    ['12"', '12 records'],
    ['(a+b)*', 'a+b'],
    ['1,000', '1 of 2000'],
    ['":D"', 'a day'],
    ['#run', '#running'],
    ['#run', '#run-club'],
    ['#run', 'a run'],
    ['#top', 'https://example.com/?a=#top'],
  ])('%j does not find %j', (query, body) =>
    expect(finds(query, {body})).toBe(false),
  );

  test('every character folds alike, whatever else is in the text', () => {
    const unlike = Array.from({length: 0x10000}, (_, code) =>
      String.fromCharCode(code),
    ).filter(
      character => fold(`${character} ＪＲ`) !== `${fold(character)} jr`,
    );
    expect(unlike).toEqual([]);
  });

  test('words may lie in different fields, but a phrase lies in one', () => {
    const fields = {title: 'Kites', placeName: 'Seoul', body: 'Windy'};
    expect(finds('windy seoul kites', fields)).toBe(true);
    for (const query of ['"kites seoul"', '"seoul windy"', 'kitesseoul'])
      expect(finds(query, fields)).toBe(false);
  });
});

describe('names that an entry does not spell out', () => {
  const inn = {
    at: '2025-04-12T10:00Z',
    body: 'Ramen in bed',
    placeName: 'The inn',
    city: 'New Kyōto',
    countryCode: 'JP',
    groupId: 'g',
  };

  test.each([
    ['japan', ['Japan']],
    ['jap', ['Japan']],
    ['kyoto', ['New Kyōto']],
    ['"new kyoto"', ['New Kyōto']],
    ['holiday', ['Summer Holidays']],
    ['ramen 2025', ['April 2025']],
    ['ramen april', ['April 2025']],
    ['abril inn japan', ['April 2025', 'Japan']],
  ])('%j finds it, because of %j', (query, reasons) => {
    expect(finds(query, inn)).toBe(true);
    const names = {groups, months: listMonths(longMonth)};
    const {monthAndYear} = createFormats({locale: 'en-GB'});
    expect(
      termsOf(query).flatMap(term =>
        new Matcher(term, names).explain(anEntry(inn), monthAndYear),
      ),
    ).toEqual(reasons);
  });

  test.each(['apan', 'yoto', 'days', 'apr', '202', '04', '2024', '"april"'])(
    '%j does not',
    query => expect(finds(query, inn)).toBe(false),
  );

  test('a country is also known by its short name, and a deleted group by none', () => {
    expect(finds('usa', {countryCode: 'US'})).toBe(true);
    expect(finds('summer', {groupId: 'deleted'})).toBe(false);
  });
});

describe('filters', () => {
  const entries = [
    anEntry({mood: 'happy', weather: 'rainy', at: '2024-03-03T10:00Z'}),
    anEntry({
      mood: 'happy',
      weather: 'sunny',
      at: '2024-03-03T02:00Z',
      zone: 'America/New_York',
    }),
    anEntry({mood: 'sad', weather: 'rainy', at: '2024-03-01T10:00Z'}),
  ];

  test('combine with AND, and their values with OR', () => {
    expect(search(entries, {moods: ['happy'], weathers: ['rainy']})).toEqual([
      entries[0],
    ]);
    expect(
      search(entries, {moods: ['happy', 'sad'], weathers: ['rainy']}),
    ).toEqual([entries[0], entries[2]]);
  });

  test("a range includes both its days, by the entry's own date", () => {
    expect(search(entries, {from: '2024-03-01', to: '2024-03-02'})).toEqual(
      entries.slice(1),
    );
  });

  test.each([
    [{starred: true}, {starred: true}, {}],
    [{noPlace: true}, {lat: null, lng: null, placeName: 'Home'}, {}],
    [{groupIds: [NO_GROUP]}, {groupId: 'deleted'}, {groupId: 'g'}],
    [{tags: ['#run', '#swim']}, {body: '#Run'}, {body: '#running'}],
    [{years: ['2019', '2021']}, {at: '2021-01-01'}, {at: '2020-12-31'}],
    [{withPhotos: true}, {id: 'pictured'}, {id: 'emptied'}],
  ])('%j keeps %j and not %j', (filter, kept, left) => {
    const two = [anEntry(kept), anEntry(left)];
    const albums = new Map([
      ['pictured', [{}]],
      ['emptied', []],
    ]);
    expect(search(two, filter, albums)).toEqual([two[0]]);
  });

  test('only a reversed range is an error', () => {
    expect(rangeError({from: '2024-03-02', to: '2024-03-01'})).toBe(
      'The start date is after the end date.',
    );
    expect(rangeError({from: '2024-03-02', to: '2024-03-02'})).toBeNull();
  });

  test('spaces alone are no filter', () => {
    expect(isFiltering({...NO_FILTER, text: '  '})).toBe(false);
    expect(isFiltering({...NO_FILTER, to: '2024-03-02'})).toBe(true);
  });
});

describe('a passage', () => {
  const shown = (text, query, lines = 2) =>
    passageOf(text, termsOf(query), lines)
      ?.map(({text, marked}) => (marked ? `[${text}]` : text))
      .join('');

  test.each([
    ['Große Straße in Łódź', 'lodz strasse', 'Große [Straße] in [Łódź]'],
    ['cafe\u0301 cafe\u0301s', 'cafe', '[cafe\u0301] [cafe\u0301]s'],
    ['今天到了京都，ＪＲ车站', 'jr 京都', '今天到了[京都]，[ＪＲ]车站'],
    ['the old\n\ntown, old', '"old town"', 'the [old town], old'],
    ['I didn’t see Hawaiʻi', 'didnt hawaii', 'I [didn’t] see [Hawaiʻi]'],
    [
      'St. Louis, 2019–2020',
      '"st louis" 2019-2020',
      '[St. Louis], [2019–2020]',
    ],
    ['#running, #run', '#run', '#running, [#run]'],
    ['banana', 'ana nan', 'b[anana]'],
    ['Well… 👩‍👩‍👧 came', '👧', 'Well… [👩‍👩‍👧] came'],
  ])('of %j for %j is %j', (text, query, expected) =>
    expect(shown(text, query)).toBe(expected),
  );

  test.each(['walking ', 'Straßen ', "o'clock "])(
    'begins at a word shortly before a match that follows a thousand of %j',
    word => {
      const passage = shown(
        `${word.repeat(1000)}river ${word.repeat(200)}`,
        'river',
      );
      expect(passage).toMatch(new RegExp(`^…(${word}){3}\\[river\\] ${word}`));
      expect(passage.length).toBeLessThan(250);
    },
  );

  test('begins later on one line than on two', () => {
    const text = 'First swim of the year in the river';
    expect(shown(text, 'river', 2)).toBe(
      'First swim of the year in the [river]',
    );
    expect(shown(text, 'river', 1)).toBe('…year in the [river]');
  });

  test('is taken from around the longest word', () => {
    expect(
      shown(
        'Up early, and all day on the road until the river came up',
        'up river',
      ),
    ).toBe('…on the road until the [river] came [up]');
  });

  test('is not given for a text without the words', () => {
    expect(passageOf('Kites', termsOf('river'), 1)).toBeNull();
  });
});

test.each([
  ['usa', 'US', 1],
  ['burma', 'MM', 1],
  ['the', 'US', 0],
  ['of', 'US', 0],
])("a country's nicknames: %s in %s finds %i", (text, countryCode, count) => {
  const entry = anEntry({countryCode, body: 'x', placeName: null, city: null});
  expect(search([entry], {text})).toHaveLength(count);
});
