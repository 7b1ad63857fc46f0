import {entropyToMnemonic, validateMnemonic} from '@scure/bip39';
import {wordlist} from '@scure/bip39/wordlists/english.js';

export const WORD_COUNT = 12;
export const SECRET_BYTES = 16;

/** No two words of BIP-39's list begin with the same four letters. */
const UNIQUE_PREFIX_LENGTH = 4;
const MAX_COMPLETIONS = 4;

/** The twelve words, in lower case with one space between them. */
export const secretToWords = (secret: Uint8Array) =>
  entropyToMnemonic(secret, wordlist);

/** Numbers, commas and capitals come with words that are pasted from the sheet. */
export const splitWords = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/\p{L}+/gu) ?? [];

const wordsStarting = (start: string) =>
  wordlist.filter(word => word.startsWith(start));

function findWord(typed: string) {
  if (wordlist.includes(typed)) return typed;
  if (typed.length >= UNIQUE_PREFIX_LENGTH) return wordsStarting(typed).at(0);
}

const LAST_WORD = /\p{L}*$/u;

/** What the word at the end of the text may become. */
export function listCompletions(text: string) {
  const [start] = splitWords(LAST_WORD.exec(text)![0]);
  return start ? wordsStarting(start).slice(0, MAX_COMPLETIONS) : [];
}

export const completeWith = (text: string, word: string) =>
  text.replace(LAST_WORD, `${word} `);

const describeUnknownWord = (typed: string[], index: number) =>
  `Word ${index + 1}, “${typed[index].slice(0, 20)}”, is not one that Inkmile uses. Check its spelling.`;

/** Names a word that is wrong already, while the last may still be unfinished. */
export function findMisspelling(text: string) {
  const typed = splitWords(text).slice(0, WORD_COUNT);
  const index = typed.findIndex(word => !findWord(word));
  const isUnfinished =
    index === typed.length - 1 && listCompletions(text).length > 0;
  return index < 0 || isUnfinished
    ? undefined
    : describeUnknownWord(typed, index);
}

/** With `expected`, a fault names the first word that differs from it. */
export function readWords(
  text: string,
  expected?: string,
): {words: string} | {fault: string} {
  const typed = splitWords(text);
  const found = typed.slice(0, WORD_COUNT).map(findWord);
  if (found.includes(undefined))
    return {fault: describeUnknownWord(typed, found.indexOf(undefined))};
  if (typed.length !== WORD_COUNT)
    return {fault: `Twelve words are needed, and this is ${typed.length}.`};

  const wrong = expected
    ?.split(' ')
    .findIndex((word, at) => word !== found[at]);
  if (wrong !== undefined && wrong >= 0)
    return {
      fault: `Word ${wrong + 1} is not “${found[wrong]}”. Check what you wrote down.`,
    };
  const words = found.join(' ');
  return validateMnemonic(words, wordlist)
    ? {words}
    : {fault: 'One of these words is wrong, or they are out of order.'};
}
