import * as v from 'valibot';

import {MARKER, MEDIA_LISTS, mediaOf, PlaceSchema} from './dayOneMedia';
import {createDetailNamer} from './details';
import {
  parseOrRefuse,
  maybe,
  maybeFlag,
  maybeList,
  maybeNumber,
  maybeText,
  placeNameOf,
} from './fields';
import {markdownToWords} from './markdown';
import {richTextToWords} from './richText';
import {weatherOf} from './weather';
import {pointOf} from '../../geo';
import {nameOf, withoutExtension} from '../../transfer/paths';
import {parseTime, whenOf} from '../../zones';
import type {Document} from '../document';
import {idFrom, type FoundEntry} from '../found';
import {hasKey, readJson} from '../json';
import type {Intake, Reader} from '../reader';

const EntrySchema = v.object({
  uuid: maybeText,
  creationDate: v.string(),
  timeZone: maybeText,
  text: v.nullish(v.string(), ''),
  richText: v.optional(v.unknown()),
  starred: maybeFlag,
  tags: maybeList(v.string()),
  location: PlaceSchema,
  weather: maybe(
    v.object({
      weatherCode: maybeText,
      conditionsDescription: maybeText,
      temperatureCelsius: maybeNumber,
    }),
  ),
  ...MEDIA_LISTS,
});

const detailsOf = createDetailNamer(Object.keys(EntrySchema.entries), {
  activity: /^userActivity$/,
  'all-day mark': /^isAllDay$/,
  'pinned mark': /^isPinned$/,
  device: /^(creation(Device|OS)|lastEditingDevice|sourceString)/,
  'editing times': /^(modifiedDate|editingTime|duration)$/,
});

function entryOf(
  item: unknown,
  groupId: string,
  document: Document,
  {bundle, deviceZone}: Intake,
): FoundEntry {
  const entry = parseOrRefuse(EntrySchema, item);
  const {uuid, creationDate, text, weather: sky = {}} = entry;
  const place =
    [entry, ...entry.photos, ...entry.videos]
      .map(({location}) => location)
      .find(location => pointOf(location?.latitude, location?.longitude)) ??
    entry.location ??
    {};
  const point = pointOf(place.latitude, place.longitude);
  // The code only chooses an icon: a mostly clear night has a cloudy one.
  const weather =
    weatherOf(sky.conditionsDescription) ?? weatherOf(sky.weatherCode);
  const {title, body} = text.trim()
    ? markdownToWords(text.replace(MARKER, ''))
    : richTextToWords(entry.richText);

  const details = detailsOf(item);
  if (sky.temperatureCelsius !== undefined) details.push('temperature');
  if (!weather && (sky.conditionsDescription || sky.weatherCode))
    details.push('other weather');

  return {
    id: uuid
      ? idFrom('dayone', uuid.toUpperCase())
      : idFrom('dayone', creationDate, text),
    when: whenOf(parseTime(creationDate).ms, entry.timeZone, point, deviceZone),
    fields: {
      title,
      body,
      lat: point?.lat ?? null,
      lng: point?.lng ?? null,
      placeName: placeNameOf(
        place.userLabel || place.placeName,
        place.localityName,
        place.country,
      ),
      city: (point && place.localityName) || null,
      weather,
      starred: entry.starred,
      groupId,
    },
    tags: entry.tags,
    media: mediaOf(entry, text, stem => bundle.beside(document, stem)),
    details,
  };
}

/** Each document is a journal, which becomes a group. */
export const dayOne: Reader = {
  source: 'Day One',
  extensions: ['json'],
  entryMark: '"creationDate"',
  recognises: document =>
    hasKey(document, 'entries') && hasKey(document, 'creationDate', 'metadata'),

  open: intake => ({
    read(document) {
      // A Mac writes accents in file names as separate marks.
      const name = withoutExtension(nameOf(document.path)).normalize();
      const id = idFrom('dayone', 'journal', name.toLowerCase());
      intake.group({id, name: name.trim() || 'Day One'});
      return readJson(document.texts, (item, key) => {
        if (key === 'entries')
          intake.entry(document.path, () =>
            entryOf(item, id, document, intake),
          );
      });
    },
  }),
};
