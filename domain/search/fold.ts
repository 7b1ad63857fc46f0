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
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '‐': '-',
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
const NOT_PLAIN = anyOf(MARKS + ACCENTED + Object.keys(RESPELLINGS).join(''));

/** By character code, filled as each is met. */
const plainForms: string[] = [];
const plain = (character: string) =>
  (plainForms[character.charCodeAt(0)] ??=
    RESPELLINGS[character] ?? character.normalize('NFD').replace(MARK, ''));

// Korean letters that stand alone are left out, or ㅋㅠ would join into 큐.
const composed = (text: string) =>
  text.replace(/[^\u3131-\u318e]+/g, run => run.normalize('NFKC'));

/** The text without case, accents or width: "Łódź" is "lodz". */
export function fold(text: string) {
  const lower = text.toLowerCase();
  if (!NEEDS_MORE.test(lower)) return lower;
  const normal = composed(lower);
  // Capitals can come out of it: ℃ is °C.
  return (normal === lower ? lower : normal.toLowerCase()).replace(
    NOT_PLAIN,
    plain,
  );
}
