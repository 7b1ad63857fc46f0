import {clockAfterDate, createDayReader, readClock} from './days';
import {splitFrontMatter} from './frontMatter';
import {markdownToWords} from './markdown';
import {guessMood, moodLine} from './moods';
import {createFileFinder, resolveLinks} from './noteLinks';
import {tidy} from './plainText';
import {weatherOf} from './weather';
import {NOON_MS, startOf, wallInZone} from '../../dates';
import {pointOf} from '../../geo';
import {extensionOf, nameOf} from '../../transfer/paths';
import {parseTime, whenOf, zoneOf} from '../../zones';
import {readWholeText} from '../document';
import {idFrom, type FoundEntry} from '../found';
import type {Intake, Reader} from '../reader';

const NOTE = /\.(md|markdown|txt)$/i;

const UNDATED = 'The note has no date in its name or front matter.';

const DAY = '\\d\\d?(?:st|nd|rd|th|\\.)?';
const MONTH = '\\p{L}{3,}\\.?';
/** The surest first, so that "Day 12 2021-03-14" is not read as "Day 12 2021". */
const DATES_IN_NAMES = [
  '\\d{4}[-._ 年]\\d\\d?[-._ 月]\\d\\d?日?',
  '\\d\\d?[-._ ]\\d\\d?[-._ ]\\d{4}',
  '(?:19|20)\\d{6}',
  `\\d{4}[-_ ]${MONTH}[-_ ]${DAY}`,
  `${DAY}[-_ ](?:de )?${MONTH},?[-_ ](?:de )?\\d{4}`,
  `${MONTH}[-_ ]${DAY},?[-_ ]\\d{4}`,
].map(form => new RegExp(`(?<!\\d)${form}(?!\\d)`, 'u'));
const DATE_IN_FOLDERS =
  /(?<=^|\/)\d{4}\/(?:\d\d?|\p{L}{3,})[/-]\d\d?(?=\.\w+$)/u;

/** As Obsidian's Map View writes a place in the text. */
const GEO_LINK = /\]\(geo:(-?[\d.]+), ?(-?[\d.]+)/;

/** The date that a note's path holds, and what else its name says. */
function splitName(path: string) {
  const name = nameOf(path).replace(NOTE, '').normalize();
  const date = DATES_IN_NAMES.find(form => form.test(name))?.exec(name)?.[0];
  if (date)
    return {
      name,
      date,
      rest: name.replace(date, '').replace(/^[\s,_–-]+|[\s,_–-]+$/g, ''),
    };
  const inFolders = DATE_IN_FOLDERS.exec(path)?.[0];
  return {name, date: inFolders ?? '', rest: inFolders ? '' : name};
}

type Note = ReturnType<typeof splitFrontMatter>;

function createNoteReader({bundle, today, deviceZone}: Intake) {
  const findFile = createFileFinder(bundle);
  const readDays = createDayReader(
    bundle.documents(notes.extensions).map(({path}) => splitName(path).date),
    today,
  );

  /** By its name if that is clear: a daily note is often made on a later day. */
  function whensOf(path: string, note: Note, zone: string) {
    const stamps = [note.date ?? '', note.created ?? ''];
    const readings = [splitName(path).date, ...stamps].map(readDays);
    const days = readings.find(({length}) => length) ?? [];
    const shown = readings.find(([day, other]) => !other && days.includes(day));

    return (shown ?? days).map(day => {
      const stamp = stamps.find(text => readDays(text).includes(day)) ?? '';
      const {ms, zoned} = parseTime(stamp);
      const offset = /[+-]\d\d:?\d\d$/.exec(stamp);
      if (zoned && ms)
        return whenOf(ms, offset ? `UTC${offset}` : zone, undefined, zone);
      const clock = [readClock(note.time ?? ''), clockAfterDate(stamp)].find(
        Number.isFinite,
      );
      return wallInZone(startOf(day) + (clock ?? NOON_MS), zone);
    });
  }

  /** The entry, or why there is none. */
  return (path: string, whole: string): FoundEntry | string => {
    const note = splitFrontMatter(whole);
    const [, lat, lng] = GEO_LINK.exec(note.text) ?? [];
    const point = note.point ?? pointOf(Number(lat), Number(lng));
    const zone = zoneOf(point, deviceZone);
    const [when, monthFirst] = whensOf(path, note, zone);
    if (!when) return UNDATED;

    const {text, media} = resolveLinks(note.text, link => findFile(path, link));
    const words =
      extensionOf(path) === 'txt'
        ? {title: null, body: tidy(text)}
        : markdownToWords(text);
    const {name, date, rest} = splitName(path);
    // A heading that only repeats the date is no title.
    const heading = words.title === (rest ? date : name) ? null : words.title;
    const [title = null, ...subtitles] = new Set(
      [note.title, heading, rest].filter(Boolean),
    );
    const mood = note.mood ?? '';
    const weather = weatherOf(note.weather);
    const body = [...subtitles, words.body, moodLine(mood)]
      .filter(Boolean)
      .join('\n\n');
    if (!title && !body && !media.length && !note.tags.length && !point)
      return 'The note has no words or pictures.';

    const id = idFrom('notes', path.normalize().toLowerCase());
    return {
      id,
      when,
      ifMonthFirst: monthFirst && {id, when: monthFirst},
      fields: {
        title,
        body,
        ...point,
        placeName: note.placeName?.replace(/\[\[|\]\]/g, '') || null,
        mood: guessMood(mood),
        weather,
        starred: note.starred || note.favorite,
      },
      moodName: mood || undefined,
      tags: note.tags,
      media,
      details:
        note.weather && !weather
          ? [...note.details, 'other weather']
          : note.details,
    };
  };
}

export const notes: Reader = {
  source: 'Notes',
  extensions: ['md', 'markdown', 'txt'],
  recognises({path, head}) {
    if (!NOTE.test(path)) return false;
    if (splitName(path).date) return true;
    const {date, created} = splitFrontMatter(head);
    return Boolean(date || created);
  },

  open(intake) {
    const {bundle} = intake;
    const readNote = createNoteReader(intake);
    const skip = (name: string, cause: string) =>
      intake.omit({kind: 'entry', name, cause});

    return {
      async read(document) {
        const found = readNote(document.path, await readWholeText(document));
        if (typeof found === 'string') skip(document.path, found);
        else intake.entry(document.path, () => found);
      },

      finish() {
        for (const note of bundle
          .unused()
          .filter(({path}) => NOTE.test(path))) {
          bundle.use(note);
          skip(note.path, UNDATED);
        }
      },
    };
  },
};
