import type {Attachment, Entry} from '../records/schemas';
import type {AttachmentsByEntry} from '../story/covers';
import type {Timeline} from '../timeline';

export type PhotoCell = {entry: Entry; attachment: Attachment};

export type PhotoRow = {
  cells: PhotoCell[];
  opensMonth: boolean;
  closesMonth: boolean;
};

/** The entries that have photos or videos, and how many of those there are. */
export function findPictured(timeline: Timeline, albums: AttachmentsByEntry) {
  let count = 0;
  const entries = timeline.filter(({id}) => {
    const own = albums.get(id)?.length ?? 0;
    count += own;
    return own > 0;
  });
  return {entries, count};
}

/** Each month begins a row. */
export function layOutPhotos(
  timeline: Timeline,
  albums: AttachmentsByEntry,
  columns: number,
) {
  const rows: PhotoRow[] = [];
  for (const entry of timeline) {
    const month = entry.localDate.slice(0, 7);
    for (const attachment of albums.get(entry.id) ?? []) {
      let row = rows.at(-1);
      const opensMonth = !row?.cells[0].entry.localDate.startsWith(month);
      if (!row || opensMonth || row.cells.length === columns) {
        if (row) row.closesMonth = opensMonth;
        rows.push((row = {cells: [], opensMonth, closesMonth: true}));
      }
      row.cells.push({entry, attachment});
    }
  }
  return rows;
}
