// Lower case is all that ASCII, basic Cyrillic, kana, Han and Hangul need.
const NEEDS_MORE =
  /[^\0-~\u0430-\u044f\u3001\u3002\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff\uac00-\ud7a3]/;

/** Spellings that Unicode does not count as a plain letter plus an accent. */
const RESPELLINGS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ŧ: 't',
  ς: 'σ',
  "'": '',
  '‘': '',
  '’': '',
  ʻ: '',
  ʼ: '',
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '‐': '-',
  '‒': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '…': '...',
};

// Accents, the vowel points of Hebrew and Arabic, and what has no shape of its
// own. Kana's voicing marks and Indic or Thai vowels make other words, and stay.
const MARKS =
  '\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0655\ufe0f\u00ad\u0640\u200b';
// Accented Latin, Greek and Arabic letters, and ё. Cyrillic й is its own letter.
const ACCENTED =
  '\u00e0-\u024f\u0390\u03ac-\u03b0\u03ca-\u03ce\u0451\u0622-\u0626\u1e00-\u1fff';

const anyOf = (characters: string) => new RegExp(`[${characters}]`, 'g');
const MARK = anyOf(MARKS);
const LETTER = anyOf(ACCENTED + Object.keys(RESPELLINGS).join(''));

function respell(letter: string) {
  const bare = letter.normalize('NFD').replace(MARK, '');
  return RESPELLINGS[bare] ?? bare;
}

/** By character code, filled as each is met. */
const plainForms: string[] = [];
const plain = (letter: string) =>
  (plainForms[letter.charCodeAt(0)] ??= respell(letter));

/** Right for any text, but slow on Hermes, which asks the system to normalise. */
const foldThoroughly = (text: string) =>
  text
    // Korean letters that stand alone are left out, or ㅋㅠ would join into 큐.
    .replace(/[^\u3131-\u318e]+/g, run => run.normalize('NFKC'))
    .toLowerCase()
    .replace(LETTER, plain)
    .replace(MARK, '');

/** The text without case, accents, width or apostrophes: "Łódź’s" is "lodzs". */
export function fold(text: string) {
  // Most English has nothing else to take out, and so needs no pattern to replace.
  const lower = text.toLowerCase().replaceAll("'", '').replaceAll('’', '');
  if (!NEEDS_MORE.test(lower)) return lower;
  const respelled = lower.replace(LETTER, plain);
  return NEEDS_MORE.test(respelled) ? foldThoroughly(lower) : respelled;
}
