import {dequal} from 'dequal';

import type {Attachment, Entry} from '../records/schemas';

/** What wins or loses a merge as one. Any field not listed below is its own. */
export type Part = string;

const TOGETHER = new Map<Part, (keyof Entry | keyof Attachment)[]>([
  ['words', ['title', 'body']],
  [
    'place',
    ['lat', 'lng', 'placeName', 'city', 'countryCode', 'lookedUp', 'autoNamed'],
  ],
  ['time', ['occurredAt', 'tzOffsetMin', 'localDate']],
  ['kind', ['kind', 'lastDate', 'route', 'distanceM', 'riddenM', 'rides']],
  ['file', ['remotePath', 'bytes']],
]);

const PART_OF = new Map<string, Part>(
  [...TOGETHER].flatMap(([part, fields]) => fields.map(name => [name, part])),
);

const BOOKKEEPING = ['id', 'userId', 'updatedAt', 'deleted'];

type Fields = Record<string, unknown>;

const fieldsOf = (part: Part): string[] => TOGETHER.get(part) ?? [part];

const partsWith = (fields: string[]) => [
  ...new Set(
    fields
      .filter(name => !BOOKKEEPING.includes(name))
      .map(name => PART_OF.get(name) ?? name),
  ),
];

export const partsOf = (record: Fields) => partsWith(Object.keys(record));

export const valuesOf = (record: Fields, part: Part) =>
  fieldsOf(part).map(name => record[name]);

export const differingParts = (record: Fields, other: Fields) =>
  partsWith(
    Object.keys(record).filter(name => !dequal(record[name], other[name])),
  );

/** A copy of the record, with these parts as `source` has them. */
export function takeParts<R extends Fields>(
  record: R,
  source: R,
  parts: Part[],
) {
  const result: Fields = {...record};
  for (const name of parts.flatMap(fieldsOf)) result[name] = source[name];
  return result as R;
}
