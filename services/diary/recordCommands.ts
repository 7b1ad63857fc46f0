import {liveRecord} from '@/domain/records/rows';
import type {Collection, Records} from '@/domain/records/schemas';
import {planAutomatic, planEdit, planRemoval} from '@/domain/sync/changes';

import type {LocalStore} from './localStore';

/** Writes to any collection, for the engines. Screens use the named commands. */
export const createRecordCommands = (store: LocalStore) => ({
  /** The diarist's own new or changed records. */
  put: <C extends Collection>(collection: C, records: Records[C][]) =>
    store.commit(() =>
      records.map(record => planEdit(store, collection, record)),
    ),

  /** Deletes for good. */
  remove: (collection: Collection, ids: readonly string[]) =>
    store.commit(() => planRemoval(store, collection, ids)),

  /**
   * An automatic write, such as a late place name. It leaves updatedAt alone,
   * so it never beats an edit. `patch` sees the record as it is by then.
   */
  amend: <C extends Collection>(
    collection: C,
    ids: readonly string[],
    patch: (record: Records[C]) => Partial<Records[C]> | null,
  ) =>
    store.commit(() =>
      ids.flatMap(id => {
        const row = store.row(collection, id);
        const record = liveRecord(row);
        const fields = record && patch(record);
        return row && fields
          ? planAutomatic(collection, row, {...record, ...fields})
          : [];
      }),
    ),
});
