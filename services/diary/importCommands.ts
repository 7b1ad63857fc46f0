import {toChange, tombstoneOf, wasDeletedByHand} from '@/domain/records/rows';
import type {Collection, Records} from '@/domain/records/schemas';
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

    /** Only ever creates. */
    addImported: <C extends Collection>(collection: C, records: Records[C][]) =>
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
              baseRevisions: undone && [revisionOf(undone)],
            });
          }),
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
