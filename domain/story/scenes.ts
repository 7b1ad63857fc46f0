import type {Attachment, Entry} from '../records/schemas';
import {excerpt} from '../text';
import {oldestFirst, type Timeline} from '../timeline';
import {chooseCoverPhotos, type AttachmentsByEntry} from './covers';
import {stopsOf} from './stops';

const PHOTOS_PER_ENTRY = 3;
export const FLIGHT_MS = 1600;
const PHOTO_MS = 2400;
const MS_PER_CHARACTER = 25;

export type Scene = {entry: Entry; photo?: Attachment; opensEntry: boolean};

/** What Play shows: each entry that may resurface, with a few of its photos. */
export function listScenes(entries: Timeline, attachments: AttachmentsByEntry) {
  const shown = entries.filter(entry => entry.resurface);
  const scenes = oldestFirst(shown).flatMap((entry): Scene[] => {
    const [first, ...more] = chooseCoverPhotos(
      [entry],
      attachments,
      PHOTOS_PER_ENTRY,
    );
    return [
      {entry, photo: first, opensEntry: true},
      ...more.map(photo => ({entry, photo, opensEntry: false})),
    ];
  });
  return {scenes, stops: stopsOf(shown)};
}

/** An entry's first scene leaves time to arrive, and to read its opening words. */
export const durationOf = ({entry, opensEntry}: Scene) =>
  PHOTO_MS +
  (opensEntry ? FLIGHT_MS + excerpt(entry.body).length * MS_PER_CHARACTER : 0);
