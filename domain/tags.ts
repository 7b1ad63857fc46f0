import {LIMITS} from './limits';
import {fold} from './search/fold';

/** A stretch of a body. The body itself stays plain text. */
type BodyPart = {text: string; kind: 'text' | 'tag' | 'address'};

// The joiners stand inside Persian and Indic words.
const WORD = '[\\p{L}\\p{M}\\p{N}_\\u200c\\u200d]+';
const NAME = `${WORD}(?:-${WORD})*`;

// An address comes first, so that its #fragment is no tag.
const ADDRESS_OR_TAG = new RegExp(
  `([hH]ttps?://[^\\s<>"“”‘’\\u3000-\\u303f\\uff00-\\uff0f\\uff1a-\\uff1f]+)|[#＃]${NAME}`,
  'gu',
);
const NAMES = new RegExp(NAME, 'gu');
const UNFINISHED_TAG = new RegExp(`(?<![\\w&/])[#＃](?:${NAME}-?)?$`, 'u');
const LETTER = /\p{L}/u;

/** Longer than any tag that is worth completing. */
export const TAG_REACH = 60;

// Most bodies have neither, and Hermes runs these far faster than a pattern.
const hasHash = (text: string) => text.includes('#') || text.includes('＃');
const hasAddress = (text: string) => text.includes('://');

const occurrences = (text: string, character: string) =>
  text.split(character).length - 1;

/** Leaves the sentence its full stop, and a bracket that the address did not open. */
function trimAddress(address: string) {
  let unopened = occurrences(address, ')') - occurrences(address, '(');
  let end = address.length;
  while (
    ".,;:!?…'*]".includes(address[end - 1]) ||
    (address[end - 1] === ')' && unopened-- > 0)
  )
    end--;
  return address.slice(0, end);
}

/** A body's tags and web addresses, with the text between them. */
export function splitBody(body: string) {
  const parts: BodyPart[] = [];
  let end = 0;
  function add(kind: BodyPart['kind'], text: string, start: number) {
    if (start > end) parts.push({kind: 'text', text: body.slice(end, start)});
    if (text) parts.push({kind, text});
    end = start + text.length;
  }

  if (hasHash(body) || hasAddress(body))
    for (const {0: text, 1: address, index} of body.matchAll(ADDRESS_OR_TAG)) {
      if (address) add('address', trimAddress(address), index);
      // Not C#m, &#x20; or "room #12", but both of #sun#sea.
      else if (
        (index === end || !/[\w&/]/.test(body[index - 1])) &&
        LETTER.test(text)
      )
        add('tag', text, index);
    }
  add('text', '', body.length);
  return parts;
}

/** As they were written, each with its #. Two that fold alike are one tag. */
export function tagsOf(body: string) {
  if (!hasHash(body)) return [];
  // Tags mostly end a body, so the words before the first # are not read.
  const start = body.includes('＃')
    ? 0
    : body.lastIndexOf(' ', body.indexOf('#')) + 1;
  return splitBody(body.slice(start)).flatMap(({kind, text}) =>
    kind === 'tag' ? text : [],
  );
}

export const isTag = (text: string) => tagsOf(text)[0] === text;

export function hasTag(body: string, tag: string) {
  const key = fold(tag);
  return tagsOf(body).some(other => fold(other) === key);
}

/** "Road trip" is #Road-trip. Null if the words have no letter. */
export function toTag(words: string) {
  const tag = `#${words.replace(/['’]/g, '').match(NAMES)?.join('-') ?? ''}`;
  return isTag(tag) ? tag : null;
}

/** Beside the tags that end the body, or else under it. Null if there is no room. */
export function appendTag(body: string, tag: string) {
  if (hasTag(body, tag)) return body;
  const gap =
    body.trimEnd() !== body || !body
      ? ''
      : splitBody(body).at(-1)?.kind === 'tag'
        ? ' '
        : '\n\n';
  const tagged = body + gap + tag;
  return tagged.length <= LIMITS.body ? tagged : null;
}

/** As much of a tag as stands just before the cursor, if only its #. */
export const tagBefore = (text: string, cursor: number) =>
  UNFINISHED_TAG.exec(
    text.slice(Math.max(0, cursor - TAG_REACH), cursor),
  )?.[0] ?? null;

/** Writes a # at the cursor, apart from the word before it. */
export function beginTag(text: string, cursor: number) {
  const start = text.slice(0, cursor);
  const hash = start.endsWith('#')
    ? ''
    : /\S/.test(start.slice(-1))
      ? ' #'
      : '#';
  return {
    text: start + hash + text.slice(cursor),
    cursor: start.length + hash.length,
  };
}

/** Puts a whole tag and a space in the place of the one before the cursor. */
export function completeTag(text: string, cursor: number, tag: string) {
  const typed = tagBefore(text, cursor) ?? '';
  const before = `${text.slice(0, cursor - typed.length)}${tag} `;
  return {
    text: before + text.slice(cursor).replace(/^ /, ''),
    cursor: before.length,
  };
}
