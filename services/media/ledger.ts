import pLimit from 'p-limit';

import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {PagedTable} from '@/services/storage/pagedTable';

/** Stores the rows, and drops those that are null. */
type Write<Row> = (rows: [id: string, row: Row | null][]) => Promise<void>;

/** A list of the files in a folder, which is quicker to load than to list them. */
export async function openLedger<Row extends {id: string}>(
  storage: KeyValueStore,
  uid: string,
  name: string,
) {
  const table = await new PagedTable<Row>(
    storage,
    accountKey(uid, `media/${name}/`),
    row => row.id,
  ).load(await storage.getAllKeys());
  const queue = pLimit(1);
  let closed = false;

  return {
    get: (id: string) => table.get(id),
    all: () => table.all(),
    /** Changes run one at a time, so a row and its files move together. */
    change: (work: (write: Write<Row>) => Promise<void>) =>
      queue(() => {
        if (closed) throw new Error('The diary is closed.');
        return work(rows => table.write(new Map(rows)));
      }),
    /** Resolves once nothing more will be written. */
    close() {
      closed = true;
      return queue(() => {});
    },
  };
}
