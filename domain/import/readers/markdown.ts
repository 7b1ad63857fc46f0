import {Marked, type MarkedToken, type Token, type Tokens} from 'marked';

import {splitText} from '../splitText';
import {BULLET, checkbox, tidy} from './plainText';

const ESCAPE = /\\([!-/:-@[-`{-~])/g;
const MARKUP = /[*_`[<~|]|\+\+|==|^[ \t]*[-+#>]/m;
// Day One's own additions: ++underline++ and ==highlight==.
const EMPHASIS = /(^|[^\w\\+=])(\+\+|==)([^\s+=](?:[^\n+=]*[^\s\\+=])?)\2/g;
// Taken for emphasis, 2*3*4 would read 234.
const TIMES = /(\d[a-z]{0,2})\*(?=\d)/g;

// The lexer's time grows with the square of some inputs, so it gets short ones.
const PIECE = 4000;

// A bare address stays text: as a link it would swallow the escapes after it.
const marked = new Marked({tokenizer: {url: () => undefined}});

const join = (tokens: Token[]): string =>
  tokens.map(token => renderToken(token as MarkedToken)).join('');

/** A block, followed by the line ends that followed it in the source. */
const block = (words: string, {raw}: Token) =>
  words.trimEnd() + raw.slice(raw.trimEnd().length);

function listOf({items, ordered, start}: Tokens.List) {
  const lines = items.map((item, index) => {
    const mark = ordered ? `${Number(start) + index}. ` : BULLET;
    const words = join(item.tokens)
      .trim()
      .replace(/\n(?=.)/g, '\n  ');
    return block((item.task ? checkbox(item.checked) : mark) + words, item);
  });
  return lines.join('');
}

function linkOf({tokens, href, raw}: Tokens.Link | Tokens.Image) {
  if (!/^!?\[/.test(raw)) return raw.replace(ESCAPE, '$1');
  const words = join(tokens);
  if (href.startsWith('dayone') || words === href) return words;
  return words ? `${words} (${href})` : href;
}

function renderToken(token: MarkedToken): string {
  switch (token.type) {
    case 'heading':
    case 'paragraph':
    case 'blockquote':
      return block(join(token.tokens), token);
    case 'list':
      return block(listOf(token), token);
    case 'code':
      return block(token.text.replace(ESCAPE, '$1'), token);
    case 'table':
      return block(
        [token.header, ...token.rows]
          .map(row => row.map(cell => join(cell.tokens)).join(' | '))
          .join('\n'),
        token,
      );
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
      return token.tokens ? block(join(token.tokens), token) : token.raw;
    case 'escape':
      return token.text;
    case 'codespan':
      return token.text.replace(/\\\*(?=\d)/g, '*');
    case 'br':
      return '\n';
    case 'checkbox':
      return '';
    default:
      return token.raw.replace(ESCAPE, '$1');
  }
}

function pieceToText(markdown: string) {
  // Most paragraphs are only prose, for which the lexer is many times slower.
  if (!MARKUP.test(markdown.replace(ESCAPE, 'x')))
    return markdown.replace(ESCAPE, '$1');
  return splitText(markdown, PIECE)
    .map(piece => piece.replace(EMPHASIS, '$1$3').replace(TIMES, '$1\\*'))
    .map(piece => join(marked.lexer(piece)))
    .join('');
}

/** Plain text, with its lines, list marks and addresses. */
function markdownToText(markdown: string) {
  const pieces = markdown.includes('```')
    ? [markdown]
    : markdown.split(/\n\n(?=\S)/);
  return tidy(pieces.map(pieceToText).join('\n\n'));
}

/** A leading "# " line is the title. */
export function markdownToWords(markdown: string) {
  const text = tidy(markdown);
  const [heading = '', title] = /^# +(.*)/.exec(text) ?? [];
  return {
    title: (title && markdownToText(title)) || null,
    body: markdownToText(text.slice(heading.length)),
  };
}
