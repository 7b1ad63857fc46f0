import {
  changedAttachments,
  checkDraft,
  finishEntry,
  isChanged,
  moveDate,
  redate,
  suggestWords,
} from '@/domain/draft';
import {nightsOf} from '@/domain/entry';
import {groupNameError} from '@/domain/groups';
import {applyUsualName, findUsualName} from '@/domain/places/ownNames';
import {splitHeadline} from '@/domain/text';

import {anEntry} from '../../support/entries';

const NOW = Date.parse('2025-01-01T00:00Z');

function aDraft(fields = {}, rest = {}) {
  const entry = anEntry(fields);
  return {
    entry,
    attachments: [],
    isNew: true,
    opened: {entry, attachments: []},
    ...rest,
  };
}

test.each([
  ['only white space', {body: ' \n\t\u00a0'}, 'body'],
  ['one zero-width space', {body: '\u200b'}, 'body'],
  [
    'only joiners, marks and fillers',
    {body: '\u200d\u200f\u2060\u3164\ufe0f'},
    'body',
  ],
  ['a body over 10,000 characters', {body: 'a'.repeat(10_001)}, 'body'],
  ['a title over 100 characters', {title: 'a'.repeat(101)}, 'title'],
  ['no pin', {lat: null, lng: null}, 'placeName'],
  ['a latitude off the map', {lat: 90.1}, 'placeName'],
  ['a time in the future', {at: '2025-01-01T00:01Z'}, 'when'],
  [
    'a stay that ends before it begins',
    {kind: 'stay', lastDate: '2020-01-01'},
    'when',
  ],
  [
    'no words, and a route left over from being a walk',
    {body: '', route: '_p~iF'},
    'body',
  ],
])('a draft with %s is refused', (_, fields, field) => {
  expect(Object.keys(checkDraft(aDraft(fields), NOW))).toEqual([field]);
});

test.each([
  [
    'text at both limits',
    aDraft({title: 'a'.repeat(100), body: 'a'.repeat(10_000)}),
  ],
  ['a photo and no words', aDraft({body: ''}, {attachments: [{id: 'photo'}]})],
  ['a route and no words', aDraft({body: '', kind: 'walk', route: '_p~iF'})],
  [
    'no body, as it was imported',
    aDraft({body: '', title: 'Day 3'}, {isNew: false}),
  ],
  [
    'a stay that ends next week',
    aDraft({kind: 'stay', at: '2024-12-31T18:00Z', lastDate: '2025-01-07'}),
  ],
  [
    'no place, as it was imported',
    aDraft({lat: null, lng: null}, {isNew: false}),
  ],
  [
    'a future date that it already had',
    aDraft({at: '2031-04-05T14:30Z'}, {isNew: false}),
  ],
])('a draft with %s can be saved', (_, draft) => {
  expect(checkDraft(draft, NOW)).toEqual({});
});

test('blank names become null, and half an emoji is mended', () => {
  const draft = aDraft({title: '  ', placeName: ' Home ', body: ' 🌊 \ud83c'});
  expect(finishEntry(draft)).toMatchObject({
    title: null,
    placeName: 'Home',
    body: ' 🌊 \ufffd',
  });
});

test('a save writes only the attachments that were added, moved or taken off', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id, order) => ({
    id,
    order,
    removedAt: null,
  }));
  const added = {id: 'd', order: 0, removedAt: null};
  const draft = aDraft(
    {},
    {attachments: [a, c, added], opened: {attachments: [a, b, c]}},
  );
  expect(changedAttachments(draft, NOW)).toEqual([
    {...c, order: 1},
    {...added, order: 2},
    {...b, removedAt: NOW},
  ]);
});

test('an entry that had words cannot be emptied', () => {
  const draft = aDraft({}, {isNew: false});
  const emptied = {...draft, entry: {...draft.entry, body: ''}};
  expect(checkDraft(emptied, NOW)).toHaveProperty('body');
});

test('a group name of one zero-width space is refused as empty', () => {
  expect(groupNameError('\u200b', [])).toBe('Give the group a name.');
});

test('a stay of 4 nights that is moved back a year is still 4 nights', () => {
  const draft = aDraft({
    kind: 'stay',
    at: '2024-05-04T18:00Z',
    lastDate: '2024-05-08',
  });
  const when = redate(draft, Date.parse('2023-05-04T18:00Z'), 'UTC');
  const moved = {...draft.entry, ...moveDate(draft.entry, when)};
  expect(moved.localDate).toBe('2023-05-04');
  expect(nightsOf(moved)).toBe(4);
});

test("a new entry that a photo has put on Tokyo's clock stays on it", () => {
  const draft = aDraft({zone: 'Asia/Tokyo'});
  expect(redate(draft, NOW, 'Europe/Lisbon').tzOffsetMin).toBe(540);
});

test.each([
  [{mood: 'calm'}, 'Feeling calm.'],
  [{kind: 'stay', placeName: 'Hotel Lis'}, 'Stayed at Hotel Lis.'],
  [
    {kind: 'stay', placeName: 'Porto', autoNamed: true, mood: 'tired'},
    'Stayed in Porto. Feeling tired.',
  ],
  [{placeName: 'Porto'}, ''],
])('an entry with only %j is offered the words "%s"', (fields, words) => {
  expect(suggestWords(anEntry({body: '', ...fields}))).toBe(words);
});

describe('the usual name of a spot', () => {
  const north = metres => ({lat: 41.1406 + metres / 111_195});
  const home = (fields = {}) => anEntry({placeName: 'Home', ...fields});
  const apply = (draft, name) => ({...draft, ...applyUsualName(draft, name)});

  test.each([
    ['twice within 50 m', [home(), home(north(45))], 'Home'],
    ['only once', [home(), home({placeName: 'The roof'})], null],
    ['once here and once 60 m away', [home(), home(north(60))], null],
    [
      'only by the lookup',
      [home({autoNamed: true}), home({autoNamed: true})],
      null,
    ],
  ])('given %s', (_, near, name) => {
    expect(findUsualName(anEntry(), near)).toBe(name);
  });

  test('is no change to ask about, and leaves with the pin', () => {
    const named = apply(
      aDraft({placeName: 'Porto', autoNamed: true, lookedUp: true}),
      'Home',
    );
    expect(named.entry).toMatchObject({placeName: 'Home', autoNamed: false});
    expect(isChanged(named)).toBe(false);
    expect(apply(named, null).entry).toMatchObject({
      placeName: null,
      lookedUp: false,
    });
  });

  test('never replaces a name that was typed', () => {
    expect(apply(aDraft({placeName: 'The roof'}), 'Home').entry.placeName).toBe(
      'The roof',
    );
  });
});

test.each([
  ['\n Low tide\r\n\r\nMud and gulls.', 'Low tide', 'Mud and gulls.'],
  ['Short. And sweet.', 'Short. And sweet.', ''],
  [
    `Down to the river. ${'And on. '.repeat(9)}`,
    'Down to the river.',
    'And on. '.repeat(9),
  ],
  ['', '', ''],
])(
  'an untitled card of %j is headed by its first line',
  (body, headline, rest) => {
    expect(splitHeadline(body)).toEqual({headline, rest});
  },
);

test('an opening that runs on is no headline', () => {
  expect(splitHeadline(`${'on '.repeat(30)}\nThe end`)).toBeNull();
});
