const HALF_A_PAIR =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Firestore changes half an emoji, after which devices would disagree. */
export const wellFormed = (text: string) => text.replace(HALF_A_PAIR, '\ufffd');

/** All but spaces and what draws nothing: joiners, direction marks, fillers. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

export const isBlank = (text: string) => !VISIBLE.test(text);

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** "Lisbon · 3 nights", from the parts that are there. */
export const joinWithDots = (...parts: (string | null | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const EXCERPT_LENGTH = 200;

/** The start of a text on one line: all that a card has room to lay out. */
export const excerpt = (text: string) =>
  text
    .trimStart()
    .slice(0, EXCERPT_LENGTH)
    .replace(HALF_A_PAIR, '')
    .replace(/\s+/g, ' ');

/** A line, or else a first sentence, that is short enough for a heading. */
const HEADLINE = /^(?:.{0,60}(?=[\r\n]|$)|.{12,60}?(?:[.!?…](?= )|[。！？]))/;

/** What heads an untitled entry's card, and the rest of its body. Null if its opening runs on. */
export function splitHeadline(body: string) {
  const text = body.trimStart();
  const found = HEADLINE.exec(text);
  return (
    found && {headline: found[0], rest: text.slice(found[0].length).trimStart()}
  );
}
