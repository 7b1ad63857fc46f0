import * as v from 'valibot';

import {MARKER, MEDIA_LISTS, mediaOf} from './dayOneMedia';
import {
  parseOrRefuse,
  maybe,
  maybeList,
  maybeNumber,
  maybeText,
  placeNameOf,
  pointOf,
  weatherOf,
} from './fields';
import {markdownToWords} from './markdown';
import {richTextToWords} from './richText';
import {parseTime, whenOf} from './time';
import {nameOf, withoutExtension} from '../../transfer/member';
import {idFrom, type Intake} from '../found';

const EntrySchema = v.object({
  uuid: maybeText,
  creationDate: v.string(),
  timeZone: maybeText,
  text: v.nullish(v.string(), ''),
  richText: v.optional(v.unknown()),
  tags: maybeList(v.string()),
  location: maybe(
    v.object({
      latitude: maybeNumber,
      longitude: maybeNumber,
      userLabel: maybeText,
      placeName: maybeText,
      localityName: maybeText,
      country: maybeText,
    }),
  ),
  weather: maybe(v.object({weatherCode: maybeText})),
  ...MEDIA_LISTS,
});

/** Returns the reader for one journal's entries, which become a group. */
export function openJournal(intake: Intake) {
  // A Mac writes accents in file names as separate marks.
  const name = withoutExtension(nameOf(intake.document.path)).normalize();
  const groupId = idFrom('dayone', 'journal', name.toLowerCase());
  intake.group({id: groupId, name: name.trim() || 'Day One'});

  return (item: unknown) =>
    intake.entry(() => {
      const entry = parseOrRefuse(EntrySchema, item);
      const {uuid, creationDate, text, location: place = {}} = entry;
      const point = pointOf(place.latitude, place.longitude);
      return {
        id: uuid
          ? idFrom('dayone', uuid.toUpperCase())
          : idFrom('dayone', creationDate, text),
        when: whenOf(
          parseTime(creationDate).ms,
          entry.timeZone,
          point,
          intake.deviceZone,
        ),
        fields: {
          ...(text.trim()
            ? markdownToWords(text.replace(MARKER, ''))
            : richTextToWords(entry.richText)),
          ...point,
          placeName: placeNameOf(
            place.userLabel || place.placeName,
            place.localityName,
            place.country,
          ),
          city: (point && place.localityName) || null,
          weather: weatherOf(entry.weather?.weatherCode),
          groupId,
        },
        tags: entry.tags,
        media: mediaOf(entry, text, intake),
      };
    });
}
