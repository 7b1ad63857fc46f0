import {LIMITS} from '@/domain/limits';
import {completionsOf, countTags} from '@/domain/search/tagCounts';
import {
  appendTag,
  beginTag,
  completeTag,
  splitBody,
  tagBefore,
  toTag,
} from '@/domain/tags';

test.each([
  'Wet. [#run], [#Road-trip]- [#día_2]!',
  '[#sun][#sea]',
  '今日は[＃ラーメン]。[#여행] [#यात्रा] [#سفر] [#поход]',
  'C#m, room #12, &#x20; # and ##',
  'See <https://example.com/a?b=#top>. [#read]',
  '(<http://example.com/Porto_(city)>), <Https://example.com>…',
  '地図は<https://example.com/京都>、です',
  'javascript:alert(1) ftp://example.com file:///a inkmile://entry/1',
])('tags and addresses are told from text: %s', marked => {
  const parts = splitBody(marked.replace(/[[\]<>]/g, ''));
  const shown = parts.map(
    ({kind, text}) => ({text, tag: `[${text}]`, address: `<${text}>`})[kind],
  );
  expect(shown.join('')).toBe(marked);
});

test('tags are counted by entry, whatever their case, and complete from their start', () => {
  const bodies = ['#Café #run', '#cafe #cafe', '#running #cafe', 'None'];
  const tags = [...countTags(bodies.map(body => ({body})))].at(-1);
  expect(tags.map(({tag, count}) => `${tag} ${count}`)).toEqual([
    '#Café 3',
    '#run 1',
    '#running 1',
  ]);
  expect(completionsOf(tags, '#RUN')).toMatchObject([{tag: '#running'}]);
});

test.each([
  ['Lunch #fo|', '#fo', 'Lunch #food |'],
  ['#| later', '#', '#food |later'],
  ['A #f|good day', '#f', 'A #food |good day'],
  ['#done |', null, '#done #food |'],
])('in %j the tag being typed is %j', (marked, typed, completed) => {
  const [text, at] = [marked.replace('|', ''), marked.indexOf('|')];
  expect(tagBefore(text, at)).toBe(typed);
  expect(completeTag(text, at, '#food')).toEqual({
    text: completed.replace('|', ''),
    cursor: completed.indexOf('|'),
  });
});

test.each([
  ['', '#'],
  ['Lunch', 'Lunch #'],
  ['Lunch\n', 'Lunch\n#'],
  ['Lunch #', 'Lunch #'],
])('a tag begun after %j gives %j', (before, text) =>
  expect(beginTag(before, before.length)).toEqual({text, cursor: text.length}),
);

test.each([
  ['', '#food'],
  ['Lunch.', 'Lunch.\n\n#food'],
  ['Lunch. #work', 'Lunch. #work #food'],
  ['Good #Food here', 'Good #Food here'],
  ['#foodie', '#foodie #food'],
  ['x'.repeat(LIMITS.body - 6), null],
])('adding a tag keeps every word (%#)', (body, tagged) =>
  expect(appendTag(body, '#food')).toBe(tagged),
);

test.each([
  ['food', '#food'],
  [' #Mum’s 60th! ', '#Mums-60th'],
  ['2025', null],
  ['', null],
])('%j as a tag is %j', (words, tag) => expect(toTag(words)).toBe(tag));
