import fc from 'fast-check';

import {htmlToWords} from '@/domain/import/readers/html';
import {markdownToWords} from '@/domain/import/readers/markdown';

test.each([
  ['1999. We **met**\n2004. We married', '1999. We met\n2004. We married'],
  ['3. Mai\nIm *Zug*\n\n7. Mai', '3. Mai\nIm Zug\n\n7. Mai'],
  ['~~~ A dream ~~~\nI *flew*', '~~~ A dream ~~~\nI flew'],
  ['```A dream\n- *kept*\n```\n*Awake*', 'A dream\n- *kept*\nAwake'],
  ['| a | b |\n|---|---|\n| 1 | **2** | 3 |', 'a | b\n1 | 2 | 3'],
  ['She said:\n> Go *on*\n> - now', 'She said:\n> Go on\n> • now'],
  ['[Inn](http://a.b "Our room")', 'Inn (Our room, http://a.b)'],
  ['## Noon\n* a*b\n* c*d\n* * *', 'Noon\n• a*b\n• c*d\n* * *'],
])('the Markdown %j reads as %j', (markdown, body) => {
  expect(markdownToWords(markdown).body).toBe(body);
});

test.each(['>', '> ', '- ', '*', '[', '*a '])(
  '2,000 times %j loses no word',
  mark => {
    const line = `${mark.repeat(2000)}deep`;
    const {body} = markdownToWords(line);
    expect(body).toMatch(/deep$/);
    if (mark.startsWith('>')) expect(body).toBe(line);
  },
);

test('HTML keeps a quotation’s mark, and the number that a list starts at', () => {
  expect(
    htmlToWords(
      '<blockquote><p>Go on</p></blockquote><ol start="1999"><li>We met</li></ol>',
    ).body,
  ).toBe('> Go on\n1999. We met');
});

describe('no letter or digit of the prose is lost', () => {
  const lettersOf = text => text.replace(/[^\p{L}\p{N}]/gu, '');
  const check = (toWords, marks, proseOf) =>
    fc.assert(
      fc.property(
        fc.array(
          fc.constantFrom(
            'Mai',
            '京',
            '1999',
            '7',
            ' ',
            '\n',
            '\n\n',
            ...marks,
          ),
          {size: 'medium'},
        ),
        pieces => {
          const source = pieces.join('');
          const {title, body} = toWords(source);
          expect(lettersOf((title ?? '') + body)).toBe(
            lettersOf(proseOf(source)),
          );
        },
      ),
      {seed: 20, numRuns: 1500},
    );

  test('from Markdown', () =>
    check(
      markdownToWords,
      [
        ...'*_`~>|[]()!<\\#-+=:',
        '# ',
        '- ',
        '. ',
        '**',
        '~~~',
        '```',
        '\n|-|\n',
        '    ',
        ']: ',
        '](',
      ],
      // A link that shows its own address says it once.
      source => source.replace(/\[([^\]]+)\]\(\1\)/g, '$1'),
    ));

  test('from HTML', () =>
    check(
      htmlToWords,
      ['p', 'b', 'h1', 'ul', 'li', 'pre', 'blockquote', 'td', 'br'].flatMap(
        tag => [`<${tag}>`, `</${tag}>`],
      ),
      source => source.replace(/<.*?>/g, ''),
    ));
});
