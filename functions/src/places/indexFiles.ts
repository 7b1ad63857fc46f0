import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {FoundPlace} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';

/** One named thing in the index. */
export type Site = Point & {
  kind: Exclude<FoundPlace['kind'], 'point' | 'diary'>;
  name: string;
  /** The city that it is, is part of or serves. */
  city: string | null;
  region: string;
  /** As people write it: IL, NSW. */
  regionCode: string;
  countryCode: string;
  /** How far from its centre it is thought to reach. */
  radiusKm: number;
};

const FIELDS = [
  'kind',
  'name',
  'city',
  'region',
  'regionCode',
  'countryCode',
  'lat',
  'lng',
  'radiusKm',
] as const satisfies (keyof Site)[];

export const encodeSite = (site: Site) =>
  JSON.stringify(FIELDS.map(field => site[field]));

function decodeSite(text: string) {
  const values = JSON.parse(text);
  const site: Record<string, unknown> = {};
  FIELDS.forEach((field, index) => (site[field] = values[index]));
  return site as Site;
}

/** Strings end to end, and where each starts, so that opening parses nothing. */
export function packStrings(name: string, strings: string[]) {
  const starts = new Uint32Array(strings.length + 1);
  strings.forEach((text, index) => {
    starts[index + 1] = starts[index] + Buffer.byteLength(text);
  });
  return {[`${name}.text`]: strings.join(''), [`${name}.starts`]: starts};
}

export function readNumbers(folder: string, name: string) {
  const file = readFileSync(path.join(folder, name));
  return new Uint32Array(file.buffer, file.byteOffset, file.length / 4);
}

export function readStrings(folder: string, name: string) {
  const text = readFileSync(path.join(folder, `${name}.text`));
  const starts = readNumbers(folder, `${name}.starts`);
  return {
    length: starts.length - 1,
    at: (index: number) =>
      text.toString('utf8', starts[index], starts[index + 1]),
  };
}

export function readSites(folder: string) {
  const sites = readStrings(folder, 'sites');
  return (id: number) => decodeSite(sites.at(id));
}
