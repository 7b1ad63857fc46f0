import {sumBy} from '../../lists';

/**
 * Only the phone's WebView knows how wide its fonts are, and it cannot be asked.
 * So these widths, in ems, err on the wide side of the systems' book faces.
 */
const LATIN_EMS = Array.from({length: 128}, (_, code) => {
  const letter = String.fromCharCode(code);
  if (" .,:;'!|".includes(letter)) return 0.27;
  if ('ijlftI()-'.includes(letter)) return 0.34;
  if ('crsz'.includes(letter)) return 0.47;
  if ('mwMW@%'.includes(letter)) return 0.94;
  if (letter === '\t') return 1.1;
  return /[A-Z&]/.test(letter) ? 0.72 : 0.58;
});

const SCRIPT_EMS = [
  {below: 0x300, ems: 0.6}, // Accented Latin
  {below: 0x370, ems: 0}, // Combining marks
  {below: 0x590, ems: 0.64}, // Greek, Cyrillic, Armenian
  {below: 0x900, ems: 0.54}, // Hebrew, Arabic
  {below: 0x2000, ems: 0.72}, // The scripts of South Asia
  {below: 0x2100, ems: 0.6}, // Quotes and dashes
  {below: 0x10000, ems: 1.03}, // Chinese, Japanese, Korean
  {below: Infinity, ems: 1.3}, // Emoji
];

const emsOf = (code: number) =>
  LATIN_EMS[code] ?? SCRIPT_EMS.find(({below}) => code < below)!.ems;

export const measureEms = (text: string) =>
  sumBy([...text], letter => emsOf(letter.codePointAt(0)!));

const [NEW_LINE, SPACE] = [10, 32];

/** Where each line would begin, in a column so many ems wide. */
function wrap(text: string, columnEms: number) {
  const starts = text ? [0] : [];
  let [lineEms, wordEms, wordStart] = [0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    const code = text.codePointAt(at)!;
    const ems = emsOf(code);
    if (code === NEW_LINE || code === SPACE) {
      if (code === NEW_LINE) starts.push(at + 1);
      lineEms = code === SPACE ? lineEms + ems : 0;
      wordEms = 0;
      wordStart = at + 1;
      continue;
    }
    if (lineEms + ems > columnEms) {
      // A word that fills its line is broken.
      if (wordStart === starts[starts.length - 1]) {
        wordEms = 0;
        wordStart = at;
      }
      starts.push(wordStart);
      lineEms = wordEms;
    }
    lineEms += ems;
    wordEms += ems;
    if (code > 0xffff) at++;
  }
  return starts;
}

export const countLines = (text: string, columnEms: number) =>
  wrap(text, columnEms).length;

/** A page may end so many lines short, to end where a paragraph or a sentence does. */
const LINES_GIVEN_UP = 3;

/** The best first. The last keeps an emoji or an accented letter whole. */
const ENDINGS = [
  /^[^]*\n/,
  /^[^]*(?:[.!?…؟।]["'”’»)]* |[。！？][」』]?)/,
  /^[^]*[ 、，]/,
  /^[^]*[^\u200d](?=[^\p{M}\p{Emoji_Modifier}\u200d])/u,
];

/** As much of the text as fits in so many lines, and the rest. */
export function cutText(text: string, columnEms: number, lines: number) {
  const starts = wrap(text, columnEms);
  if (starts.length <= lines) return [text, ''];
  const from = starts[Math.max(0, lines - LINES_GIVEN_UP)];
  const foot = text.slice(from, starts[lines]);
  const kept = ENDINGS.map(ending => ending.exec(foot)?.[0]).find(Boolean);
  const end = from + (kept ?? foot).length;
  return [text.slice(0, end).trimEnd(), text.slice(end).trimStart()];
}
