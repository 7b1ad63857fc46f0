import {fold} from '../search/fold';

const SHORT_FORMS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** A name without its case, accents and punctuation: "St. John's" is st johns. */
export const splitName = (text: string) =>
  fold(text)
    .replace(/['.]/g, '')
    .split(/[\s,;:/()"·・、–—-]+/)
    .filter(Boolean);

export const isSameName = (a: string, b: string) =>
  splitName(a).join() === splitName(b).join();

/** The words as they stand, and with "St" and the like spelled out. */
export const spellingsOf = (words: string[]) => [
  ...new Set([
    words.join(' '),
    words.map(word => SHORT_FORMS.get(word) ?? word).join(' '),
  ]),
];
