// Where two languages use one word for different months, a file's other words decide.
const LANGUAGES =
  'en de fr es it pt nl sv da nb fi pl cs sk hu ro hr sl ru uk bg el tr id ca lt lv et he ar hi th'.split(
    ' ',
  );

const FORMS: Intl.DateTimeFormatOptions[] = [
  {month: 'long'},
  {month: 'short'},
  {month: 'long', day: 'numeric'},
  {month: 'short', day: 'numeric'},
];

const wordsIn = (text: string): string[] =>
  text
    .normalize()
    .toLowerCase()
    .match(/[\p{L}\p{M}]{3,}/gu) ?? [];

const known = new Map<string, Map<string, number>>();

/** The device's own calendar knows them, so that none need be listed here. */
function monthsIn(language: string) {
  let months = known.get(language);
  if (months) return months;
  known.set(language, (months = new Map([['sept', 9]])));
  for (const form of FORMS) {
    const format = new Intl.DateTimeFormat(language, {
      ...form,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    for (let month = 1; month <= 12; month++)
      for (const word of wordsIn(format.format(Date.UTC(2021, month - 1, 15))))
        months.set(word, month);
  }
  return months;
}

/** Finds the month, 1 to 12, in a text in the language that most of these are in. */
export function createMonthFinder(texts: readonly string[]) {
  const findIn = (language: string) => (text: string) =>
    wordsIn(text)
      .map(word => monthsIn(language).get(word))
      .find(Boolean);

  const named = [...new Set(texts.map(text => wordsIn(text).join(' ')))].filter(
    Boolean,
  );
  let best = {language: 'en', count: 0};
  for (const language of LANGUAGES) {
    if (best.count === named.length) break;
    const count = named.filter(findIn(language)).length;
    if (count > best.count) best = {language, count};
  }
  return findIn(best.language);
}
