import * as v from 'valibot';

import {
  parseOrRefuse,
  maybe,
  maybeList,
  maybeNumber,
  maybeText,
  pointOf,
  weatherOf,
} from './fields';
import {htmlToWords} from './html';
import {markdownToWords} from './markdown';
import {parseTime, whenOf} from './time';
import {folderOf, withoutExtension} from '../../transfer/member';
import {Unreadable} from '../../transfer/unreadable';
import {idFrom, mediaNamed, type Intake} from '../found';

const EntrySchema = v.object({
  id: maybeText,
  date_journal: maybeNumber,
  date_modified: maybeNumber,
  dateOfJournal: maybeText,
  timezone: maybeText,
  type: maybeText,
  text: v.nullish(v.string(), ''),
  lat: maybeNumber,
  lon: maybeNumber,
  location: maybe(v.object({lat: maybeNumber, lng: maybeNumber})),
  address: maybeText,
  weather: maybe(v.object({icon: maybeText})),
  tags: maybeList(v.string()),
  photos: maybeList(v.string()),
  attachments: maybeList(v.string()),
});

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

export const isJourney = (root: object) =>
  'date_journal' in root || 'dateOfJournal' in root;

/** Journey writes a document for each entry. */
export function readJourney(root: Record<string, unknown>, intake: Intake) {
  if (root.encrypted)
    throw new Unreadable(
      'The Journey backup is encrypted. Export it again without end-to-end encryption.',
    );
  const {bundle, document} = intake;

  intake.entry(() => {
    const {id, text, location, ...entry} = parseOrRefuse(EntrySchema, root);
    const point =
      pointOf(entry.lat, entry.lon) ?? pointOf(location?.lat, location?.lng);
    const time = entry.date_journal
      ? millisecondsOf(entry.date_journal, entry.date_modified)
      : parseTime(entry.dateOfJournal ?? '').ms;
    const isHtml = /html/i.test(entry.type ?? '') || /^<p\b/.test(text);
    const listed = [...entry.photos, ...entry.attachments];
    // The newer backup may list no files: each entry has a folder of its own.
    const ownFolder =
      entry.dateOfJournal &&
      !listed.length &&
      bundle.folders.get(folderOf(document.path).toLowerCase());

    return {
      id: id ? idFrom('journey', id) : idFrom('journey', time, text),
      when: whenOf(time, entry.timezone, point, intake.deviceZone),
      fields: {
        ...(isHtml ? htmlToWords(text) : markdownToWords(text)),
        ...point,
        placeName: entry.address || null,
        weather: weatherOf(entry.weather?.icon),
      },
      tags: entry.tags,
      media: ownFolder
        ? ownFolder.map(file => mediaNamed(file.path, file))
        : listed.map(name =>
            mediaNamed(name, bundle.beside(document, withoutExtension(name))),
          ),
    };
  });
}
