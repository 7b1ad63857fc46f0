import * as v from 'valibot';

import {createDetailNamer} from './details';
import {
  parseOrRefuse,
  maybe,
  maybeFlag,
  maybeList,
  maybeNumber,
  maybeText,
} from './fields';
import {htmlToWords} from './html';
import {markdownToWords} from './markdown';
import {weatherOf} from './weather';
import {pointOf} from '../../geo';
import {type Member} from '../../transfer/member';
import {folderOf, withoutExtension} from '../../transfer/paths';
import {Unreadable} from '../../transfer/unreadable';
import {parseTime, whenOf} from '../../zones';
import type {Document} from '../document';
import {idFrom, mediaNamed, type FoundEntry} from '../found';
import {hasKey, readJson} from '../json';
import type {Intake, Reader} from '../reader';

const EntrySchema = v.object({
  id: maybeText,
  date_journal: maybeNumber,
  date_modified: maybeNumber,
  dateOfJournal: maybeText,
  timezone: maybeText,
  type: maybeText,
  text: v.nullish(v.string(), ''),
  favourite: maybeFlag,
  lat: maybeNumber,
  lon: maybeNumber,
  location: maybe(v.object({lat: maybeNumber, lng: maybeNumber})),
  address: maybeText,
  weather: maybe(v.object({icon: maybeText, degree_c: maybeNumber})),
  tags: maybeList(v.string()),
  photos: maybeList(v.string()),
  attachments: maybeList(v.string()),
});

const detailsOf = createDetailNamer(
  [...Object.keys(EntrySchema.entries), 'preview_text', 'schemaVersion'],
  {music: /^music/, 'editing times': /^(created|updated)At$/},
);

/** For no temperature, Journey writes the largest number there is. */
const HOTTEST = 100;

const secondsAt = (year: number) => Date.UTC(year, 0) / 1000;

/**
 * Journey counts milliseconds, but a converter may write seconds. Only a file
 * that shows milliseconds elsewhere can mean a day within weeks of 1 January
 * 1970, and not even that one if the number, in seconds, is of our own time.
 */
function millisecondsOf(time: number, modified = 0) {
  const isSmall = (number: number) => Math.abs(number) < secondsAt(2050);
  const inSeconds =
    isSmall(time) && (isSmall(modified) || time >= secondsAt(2000));
  return inSeconds ? time * 1000 : time;
}

function entryOf(
  root: object,
  document: Document,
  neighbours: Member[],
  {bundle, deviceZone}: Intake,
): FoundEntry {
  const {id, text, location, ...entry} = parseOrRefuse(EntrySchema, root);
  const point =
    pointOf(entry.lat, entry.lon) ?? pointOf(location?.lat, location?.lng);
  const time = entry.date_journal
    ? millisecondsOf(entry.date_journal, entry.date_modified)
    : parseTime(entry.dateOfJournal ?? '').ms;
  const isHtml = /html/i.test(entry.type ?? '') || /^<p\b/.test(text);
  const listed = [...entry.photos, ...entry.attachments];
  const details = detailsOf(root);
  if (Number(entry.weather?.degree_c) < HOTTEST) details.push('temperature');

  return {
    id: id ? idFrom('journey', id) : idFrom('journey', time, text),
    when: whenOf(time, entry.timezone, point, deviceZone),
    fields: {
      ...(isHtml ? htmlToWords(text) : markdownToWords(text)),
      ...point,
      placeName: entry.address || null,
      weather: weatherOf(entry.weather?.icon),
      starred: entry.favourite,
    },
    tags: entry.tags,
    // The newer backup may list no files: each entry has a folder of its own.
    media:
      entry.dateOfJournal && !listed.length
        ? neighbours.map(file => mediaNamed(file.path, file))
        : listed.map(name =>
            mediaNamed(name, bundle.beside(document, withoutExtension(name))),
          ),
    details,
  };
}

/** Journey writes a document for each entry. */
export const journey: Reader = {
  source: 'Journey',
  extensions: ['json'],
  recognises: document => hasKey(document, 'date_journal', 'dateOfJournal'),

  open(intake) {
    const folders = intake.bundle.indexBy(path =>
      path.endsWith('.json') ? undefined : folderOf(path),
    );
    return {
      async read(document) {
        const root = await readJson(document.texts);
        if (v.parse(maybeFlag, root.encrypted))
          throw new Unreadable(
            'The Journey backup is encrypted. Export it again without end-to-end encryption.',
          );
        const near = folders.get(folderOf(document.path).toLowerCase()) ?? [];
        intake.entry(document.path, () =>
          entryOf(root, document, near, intake),
        );
      },
    };
  },
};
