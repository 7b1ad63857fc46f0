import * as v from 'valibot';

import type {FoundMedia} from '../found';
import {maybe, maybeList, maybeNumber, maybeText} from './fields';

export const MARKER =
  /!\[[^\][\n]*\]\(dayone-\w+:\/(photo|video|audio|pdf)?(?:Attachment)?\/([\w-]+)\)/g;

export const PlaceSchema = maybe(
  v.object({
    latitude: maybeNumber,
    longitude: maybeNumber,
    userLabel: maybeText,
    placeName: maybeText,
    localityName: maybeText,
    country: maybeText,
  }),
);

const listed = maybeList(
  v.object({
    identifier: maybeText,
    md5: maybeText,
    orderInEntry: maybeNumber,
    duration: maybeNumber,
    title: maybeText,
    pdfName: maybeText,
    location: PlaceSchema,
  }),
);

export const MEDIA_LISTS = {
  photos: listed,
  videos: listed,
  audios: listed,
  pdfAttachments: listed,
};

type Lists = Record<keyof typeof MEDIA_LISTS, v.InferOutput<typeof listed>>;

const KINDS = [
  ['photos', 'photo'],
  ['videos', 'video'],
  ['audios', 'audio'],
  ['pdfAttachments', 'pdf'],
] as const;

/** What the entry lists, in its order, and then what only its text points at. */
export function mediaOf(
  lists: Lists,
  text: string,
  findFile: (stem: string) => FoundMedia['file'],
) {
  if (!text.includes('](') && KINDS.every(([list]) => !lists[list].length))
    return [];
  const fileOf = (kind: string, stem?: string) =>
    stem ? findFile(`${kind}s/${stem}`) : undefined;

  const items = KINDS.flatMap(([list, kind]) =>
    lists[list].map(item => ({...item, kind})),
  ).sort((a, b) => (a.orderInEntry ?? 0) - (b.orderInEntry ?? 0));
  const media = items.map(({kind, identifier, md5, ...item}): FoundMedia => ({
    kind,
    name: item.title || item.pdfName || md5 || identifier || kind,
    file: fileOf(kind, md5) ?? fileOf(kind, identifier),
    durationSec: item.duration,
  }));

  const seen = new Set(items.map(({identifier}) => identifier));
  for (const [, marked = 'photo', name] of text.matchAll(MARKER)) {
    const kind = marked as FoundMedia['kind'];
    if (!seen.has(name)) media.push({kind, name, file: fileOf(kind, name)});
    seen.add(name);
  }
  return media;
}
