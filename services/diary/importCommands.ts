import {toChange, tombstoneOf, wasDeletedByHand} from '@/domain/records/rows';
import type {Collection, Entry, Records} from '@/domain/records/schemas';
import {planArchived} from '@/domain/sync/archived';
import {planEdit} from '@/domain/sync/changes';
import {revisionOf} from '@/domain/sync/revisions';
import {isUndone} from '@/domain/sync/undo';

import type {LocalStore} from './localStore';

export function createImportCommands(store: LocalStore) {
  /** False if the record is in the diary, or the diarist has deleted it. */
  function canImport(collection: Collection, id: string) {
    const record = store.row(collection, id)?.record;
    if (!record) return true;
    if (record.deleted) return !wasDeletedByHand(record);
    return (
      'entryId' in record && isUndone(store.row('entries', record.entryId))
    );
  }

  return {
    canImport,

    /** Only ever creates. Our own archive knows when each record was last `edited`. */
    addImported: <C extends Collection>(
      collection: C,
      records: Records[C][],
      edited?: ReadonlyMap<string, number>,
    ) =>
      store.commit(() =>
        records
          .filter(record => canImport(collection, record.id))
          .map(record => {
            const undone = store.record(collection, record.id);
            return toChange(collection, {
              record,
              syncState: 'pending',
              origin: 'import',
              imported: true,
              editTimes: edited?.get(record.id)?.toString(),
              baseRevisions: undone && [revisionOf(undone)],
            });
          }),
      ),

    /** Merges an archive's entries into the diary's, and writes anew any that is gone. */
    takeArchived: (entries: Entry[]) =>
      store.commit(() =>
        entries.flatMap(entry =>
          store.record('entries', entry.id)
            ? planArchived(store, entry)
            : planEdit(store, 'entries', entry),
        ),
      ),

    /** Removes those of the records that this import added and nobody has edited. */
    undoImported: (collection: Collection, ids: string[], importedAt: number) =>
      store.commit(() =>
        ids.flatMap(id => {
          const row = store.row(collection, id);
          return row?.imported && row.record.updatedAt === importedAt
            ? toChange(collection, {
                record: {...tombstoneOf(row.record), undone: true},
                syncState: 'pending',
                origin: 'automatic',
              })
            : [];
        }),
      ),
  };
}
