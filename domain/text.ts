const HALF_A_PAIR =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Firestore changes half an emoji, after which devices would disagree. */
export const wellFormed = (text: string) => text.replace(HALF_A_PAIR, '\ufffd');

/** All but spaces and what draws nothing: joiners, direction marks, fillers. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

export const isBlank = (text: string) => !VISIBLE.test(text);

const EXCERPT_LENGTH = 200;

/** The start of a text on one line: all that a card has room to lay out. */
export const excerpt = (text: string) =>
  text
    .trimStart()
    .slice(0, EXCERPT_LENGTH)
    .replace(HALF_A_PAIR, '')
    .replace(/\s+/g, ' ');
