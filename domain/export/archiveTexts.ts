import * as v from 'valibot';

import {MOOD_LOOKS} from '@/constants/looks';

import {hasPlace} from '../entry';
import {attachmentsOf, dateLine, factsOf, type Selection} from './selection';
import type {Entry} from '../records/schemas';
import {oneLine} from '../text';
import {
  ARCHIVE,
  ArchivedAttachmentSchema,
  ArchivedEntrySchema,
  ArchivedGroupSchema,
} from '../transfer/archiveFormat';
import {decodeRoute, linesOf} from '../walks/route';
import {thinLine} from '../walks/thinning';

/** One of the archive's text files: what stands before, for and after each entry. */
export type Layout = {
  head: string;
  entry(entry: Entry): string;
  between: string;
  tail: string;
};

/** Where each attachment lies in the archive, by its id. */
type Paths = ReadonlyMap<string, string>;

/** Picks and does not check, so that no odd record can hold up an export. */
const fieldsOf = (
  schema: {entries: v.ObjectEntries},
  record: Record<string, unknown>,
) =>
  Object.fromEntries(
    Object.keys(schema.entries).map(key => [key, record[key]]),
  );

/** Leaves the object open at a last field, which is a list. */
const openList = (fields: object, list: string) =>
  `${JSON.stringify(fields).slice(0, -1)},"${list}":[\n`;

const LIST = {between: ',\n', tail: '\n]}\n'};

export const asJson = (selection: Selection, paths: Paths): Layout => ({
  ...LIST,
  head: openList(
    {
      ...ARCHIVE,
      groups: [...selection.groups.values()].map(group =>
        fieldsOf(ArchivedGroupSchema, group),
      ),
    },
    'entries',
  ),
  entry: entry =>
    JSON.stringify({
      ...fieldsOf(ArchivedEntrySchema, entry),
      attachments: attachmentsOf(selection, entry).map(attachment =>
        fieldsOf(ArchivedAttachmentSchema, {
          ...attachment,
          file: paths.get(attachment.id) ?? null,
        }),
      ),
    }),
});

/** Routes are stored no finer. Their other points would be most of the archive's text. */
const ROUTE_PRECISION_M = 1;

function geometryOf(entry: Entry) {
  const coordinates = linesOf(
    decodeRoute(entry.route).map(line => thinLine(line, ROUTE_PRECISION_M)),
  );
  if (coordinates.length) return {type: 'MultiLineString', coordinates};
  return hasPlace(entry)
    ? {type: 'Point', coordinates: [entry.lng, entry.lat]}
    : null;
}

export const asGeoJson = ({groups}: Selection): Layout => ({
  ...LIST,
  head: openList({type: 'FeatureCollection'}, 'features'),
  entry(entry) {
    const {id, kind, title, body, placeName, localDate, mood, weather} = entry;
    return JSON.stringify({
      type: 'Feature',
      id,
      geometry: geometryOf(entry),
      properties: {
        kind,
        title,
        body,
        placeName,
        localDate,
        time: new Date(entry.occurredAt).toISOString(),
        mood,
        weather,
        distanceM: entry.distanceM,
        group: groups.get(entry.groupId)?.name ?? null,
      },
    });
  },
});

/** The diarist's words, which a Markdown reader must not take for markup. */
const escapeMarkdown = (text: string) =>
  text
    .replace(/[\\`*_[\]<>~|#]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^[ \t]+/gm, '')
    .replace(/^[-+=]/gm, '\\$&')
    .replace(/^(\d+)([.)])/gm, '$1\\$2');

const escapeLine = (text: string) => escapeMarkdown(oneLine(text));

export const asMarkdown = (
  selection: Selection,
  paths: Paths,
  year: string,
): Layout => ({
  head: `# ${year}\n\n`,
  between: '\n\n',
  tail: '\n',
  entry(entry) {
    const {title, body, mood} = entry;
    const facts = [
      title && dateLine(selection, entry),
      ...factsOf(selection, entry),
      mood && MOOD_LOOKS[mood].label,
    ].filter(Boolean);
    const media = attachmentsOf(selection, entry).map(
      ({id, kind}) =>
        paths.has(id) &&
        `${kind === 'photo' ? '![Photo]' : '[Video]'}(../${paths.get(id)})`,
    );
    return [
      `## ${escapeLine(title || dateLine(selection, entry))}`,
      facts.length && `*${escapeLine(facts.join(' · '))}*`,
      // Two spaces keep a line break.
      escapeMarkdown(body.trim()).replace(/(.)\n(?=.)/g, '$1  \n'),
      ...media,
    ]
      .filter(Boolean)
      .join('\n\n');
  },
});
