import type {Attachment, Entry} from '../records/schemas';
import type {Timeline} from '../timeline';

export type AttachmentsByEntry = {
  get(entryId: string): readonly Attachment[] | undefined;
};

/** So many of the items, evenly spaced and in order. */
const spread = <T>(items: T[], count: number) =>
  items.length <= count
    ? items
    : Array.from(
        {length: count},
        (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)],
      );

/**
 * The photos that stand for some entries: starred entries' first, then others
 * from all through. A "Don't resurface" entry gives none.
 */
export function chooseCoverPhotos(
  entries: Timeline,
  attachments: AttachmentsByEntry,
  count: number,
) {
  const isPhoto = ({kind}: Attachment) => kind === 'photo';
  const pictured = entries
    .filter(
      ({id, resurface}) => resurface && attachments.get(id)?.some(isPhoto),
    )
    .reverse();
  const pick = (test: (entry: Entry) => boolean) =>
    spread(pictured.filter(test), count);
  const albums = [
    ...pick(entry => entry.starred),
    ...pick(entry => !entry.starred),
  ].map(({id}) => attachments.get(id)!.filter(isPhoto));
  return [
    ...albums.map(([first]) => first),
    ...albums.flatMap(album => album.slice(1)),
  ].slice(0, count);
}

/** The wanted photo while it is among the entries' own, and else one that stands for them. */
export const chooseCover = (
  entries: Timeline,
  attachments: AttachmentsByEntry,
  wanted?: Attachment,
) =>
  (wanted && entries.some(({id}) => id === wanted.entryId)
    ? attachments.get(wanted.entryId)?.find(({id}) => id === wanted.id)
    : undefined) ?? chooseCoverPhotos(entries, attachments, 1).at(0);
