import {toChange, tombstoneOf} from '@/domain/records/rows';
import type {Collection, Records} from '@/domain/records/schemas';

import type {LocalStore} from './localStore';

export function createImportCommands(store: LocalStore) {
  /** False if the id is here already, or was deleted other than by an undo. */
  function canImport(collection: Collection, id: string) {
    const record = store.row(collection, id)?.record;
    return !record || (record.deleted && record.undone === true);
  }

  return {
    canImport,

    /** Only ever creates. */
    addImported: <C extends Collection>(collection: C, records: Records[C][]) =>
      store.commit(() =>
        records
          .filter(record => canImport(collection, record.id))
          .map(record =>
            toChange(collection, {
              record,
              syncState: 'pending',
              origin: 'import',
              imported: true,
            }),
          ),
      ),

    /** Removes those of the records that this import added and nobody has edited. */
    undoImported: (collection: Collection, ids: string[], importedAt: number) =>
      store.commit(() =>
        ids.flatMap(id => {
          const row = store.row(collection, id);
          return row?.imported && row.record.updatedAt === importedAt
            ? toChange(collection, {
                record: {
                  ...tombstoneOf(row.record),
                  undone: true,
                  ...('remotePath' in row.record &&
                    row.record.remotePath && {removedAt: store.now()}),
                },
                syncState: 'pending',
                origin: 'automatic',
              })
            : [];
        }),
      ),
  };
}
