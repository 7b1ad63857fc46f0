import pLimit from 'p-limit';

import type {PlacedEntry} from '@/domain/entry';
import type {MapWindow} from '@/domain/map/camera';
import {createUnclusteredFinder} from '@/domain/map/unclustered';
import type {Attachment} from '@/domain/records/schemas';
import {
  chooseCoverPhotos,
  type AttachmentsByEntry,
} from '@/domain/story/covers';
import {inSlices} from '@/services/slices';

/** Mapbox frees no image for as long as a map lives. */
const MAX_PHOTOS = 200;

export type PhotoPin = {entryId: string; image: string; uri: string};

/** Keeps the pictures of one map's pins. Where one cannot be had, the plain pin stays. */
export function createPhotoPins(
  makeSquare: (photo: Attachment) => Promise<string>,
) {
  const squares = new Map<string, Promise<unknown>>();
  const uris = new Map<string, string>();
  const limit = pLimit(2);

  function load(photo: Attachment) {
    if (!squares.has(photo.id) && squares.size < MAX_PHOTOS)
      squares.set(
        photo.id,
        limit(makeSquare, photo).then(
          uri => uris.set(photo.id, uri),
          () => squares.delete(photo.id),
        ),
      );
    return squares.get(photo.id);
  }

  const pictured = new Set<string>();

  /** Those that were found before, and any more that are now in view. */
  return async function findPhotoPins(
    entries: readonly PlacedEntry[],
    attachments: AttachmentsByEntry,
    window: MapWindow,
    isWanted: () => boolean,
  ): Promise<PhotoPin[]> {
    const unclustered = createUnclusteredFinder<PlacedEntry>(window);
    const known: PlacedEntry[] = [];
    function look(entry: PlacedEntry) {
      unclustered.add(entry);
      if (pictured.has(entry.id)) known.push(entry);
    }
    if (!(await inSlices(entries, look, isWanted))) return [];

    const photos = [...new Set([...known, ...unclustered.list()])].flatMap(
      entry => chooseCoverPhotos([entry], attachments, 1),
    );
    await Promise.all(photos.map(load));
    return photos.flatMap(({id: image, entryId}) => {
      const uri = uris.get(image);
      if (uri) pictured.add(entryId);
      return uri ? {entryId, image, uri} : [];
    });
  };
}
