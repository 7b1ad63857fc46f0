import {changedAttachments, checkDraft, finishEntry} from '@/domain/draft';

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
  ['a body over 10,000 characters', {body: 'a'.repeat(10_001)}, 'body'],
  ['a title over 100 characters', {title: 'a'.repeat(101)}, 'title'],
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
  ['no place', aDraft({lat: null, lng: null})],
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
