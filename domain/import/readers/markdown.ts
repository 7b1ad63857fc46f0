import {Marked, type MarkedToken, type Token, type Tokens} from 'marked';

import {splitText} from '../splitText';
import {BULLET, checkbox, tidy} from './plainText';

const ESCAPE = /\\([!-/:-@[-`{-~])/g;
const BACKSLASH = /\\(?=[!-/:-@[-`{-~])/g;
const ANY_MARKUP = /[*_`[<~+=#|]|\\\n|-[ \t]/;
const INLINE_MARKUP = /[*_`[<~]|\+\+|==|\\$/m;
const BLOCK_MARKUP = /^[ \t>]*(?:[-+*#|=]|```|~~~)/m;
// Day One's own additions: ++underline++ and ==highlight==.
const EMPHASIS = /(^|[^\w\\+=])(\+\+|==)([^\s+=](?:[^\n+=]*[^\s\\+=])?)\2/g;
// Taken for emphasis, 2*3*4 would read 234.
const TIMES = /(\d[a-z]{0,2})\*(?=\d)/g;

// The lexer's time and depth grow steeply with some inputs, so it gets short ones.
const PIECE = 4000;

// A bare address stays text: as a link it would swallow the escapes after it.
const marked = new Marked({tokenizer: {url: () => undefined}});

// Day One escapes every full stop, and removing is much quicker than replacing.
const unescape = (text: string) =>
  text.includes('\\\\')
    ? text.replace(ESCAPE, '$1')
    : text.replace(BACKSLASH, '');

const join = (tokens: Token[]): string =>
  tokens.map(token => renderToken(token as MarkedToken)).join('');

function linkOf({tokens, href, title, raw}: Tokens.Link | Tokens.Image) {
  if (!/^!?\[/.test(raw)) return unescape(raw);
  const words = join(tokens);
  const address = href.startsWith('dayone') || words === href ? '' : href;
  const aside = [title, address].filter(Boolean).join(', ');
  return words && aside ? `${words} (${aside})` : words || aside;
}

function renderToken(token: MarkedToken): string {
  switch (token.type) {
    case 'strong':
    case 'em':
      return join(token.tokens);
    case 'del':
      // A single tilde is more often "about" than a strike.
      return token.raw.startsWith('~~')
        ? join(token.tokens)
        : `~${join(token.tokens)}~`;
    case 'link':
    case 'image':
      return linkOf(token);
    case 'text':
      return token.raw;
    case 'codespan':
      return token.text.replace(/\\\*(?=\d)/g, '*');
    case 'br':
      return '\n';
    default:
      return unescape(token.raw);
  }
}

function inlineToText(markdown: string) {
  // Most paragraphs are only prose, for which the lexer is many times slower.
  if (!INLINE_MARKUP.test(markdown)) return unescape(markdown);
  return splitText(markdown, PIECE)
    .map(piece => piece.replace(EMPHASIS, '$1$3').replace(TIMES, '$1\\*'))
    .map(piece => join(marked.Lexer.lexInline(piece, marked.defaults)))
    .join('');
}

/**
 * A line loses only its mark. Parsed as blocks, a diary's "1999. We met" would be
 * renumbered, "~~~ A dream ~~~" would open code, and a table would drop extra cells.
 */
const LINE_MARKS: [RegExp, string][] = [
  [/^([ \t>]*)#{1,6}[ \t]+/gm, '$1'],
  [/^([ \t>]*)[-+*][ \t]+\[ \][ \t]+/gm, `$1${checkbox(false)}`],
  [/^([ \t>]*)[-+*][ \t]+\[x\][ \t]+/gim, `$1${checkbox(true)}`],
  [/^([ \t>]*)[-+*](?![-* \t]*$)[ \t]+/gm, `$1${BULLET}`],
  // What underlines a table's header, and the edges of its rows.
  [/\n\|[-:| \t]+$/gm, ''],
  [/^\| ?(.*?) ?\|$/gm, '$1'],
];

/** Emphasis ends with its paragraph or list item. */
const BLOCK_START = /(?=\n\n|\n[ \t>]{0,20}(?:[•☐☑]|\d{1,9}[.)] ))/;

function proseToText(markdown: string) {
  if (!ANY_MARKUP.test(markdown)) return unescape(markdown);
  const lines = BLOCK_MARKUP.test(markdown)
    ? LINE_MARKS.reduce((text, [mark, to]) => text.replace(mark, to), markdown)
    : markdown;
  return INLINE_MARKUP.test(lines)
    ? lines.split(BLOCK_START).map(inlineToText).join('')
    : unescape(lines);
}

/** Words on a fence's own line stay. */
const FENCE = /^[ \t]*`{3,9}(?![^\n]*`)[ \t]*\n?/m;

/** Plain text, with its lines, list and quotation marks, and addresses. */
const markdownToText = (markdown: string) =>
  (markdown.includes('```') ? markdown.split(FENCE) : [markdown])
    .map((piece, index) => (index % 2 ? unescape(piece) : proseToText(piece)))
    .join('')
    .trim();

/** A leading "# " line is the title. */
export function markdownToWords(markdown: string) {
  const text = tidy(markdown);
  const [heading = '', title] = /^# +(.*)/.exec(text) ?? [];
  return {
    title: (title && inlineToText(title).trim()) || null,
    body: markdownToText(text.slice(heading.length)),
  };
}
