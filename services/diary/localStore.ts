import {COLLECTIONS, type Collection, type Records} from '@/domain/records';
import {liveRecord, type Change, type Row} from '@/domain/rows';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {PagedTable, type Stored} from '@/services/storage/pagedTable';

export type Committed = Stored<Row> & {collection: Collection};

/** One account's records on this device. */
export class LocalStore {
  private tables = {} as Record<Collection, PagedTable<Row>>;
  private listeners = new Set<(changes: Committed[]) => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(readonly uid: string) {}

  static async open(storage: KeyValueStore, uid: string) {
    const store = new LocalStore(uid);
    const keys = await storage.getAllKeys();
    for (const collection of COLLECTIONS) {
      const prefix = accountKey(uid, `${collection}/`);
      store.tables[collection] = await new PagedTable<Row>(
        storage,
        prefix,
        row => row.record.id,
      ).load(keys);
    }
    return store;
  }

  get damagedPages() {
    return COLLECTIONS.flatMap(collection => this.tables[collection].damaged);
  }

  row<C extends Collection>(collection: C, id: string) {
    return this.tables[collection].get(id) as Row<C> | undefined;
  }

  rows<C extends Collection>(collection: C) {
    return this.tables[collection].all() as Row<C>[];
  }

  /** Every record but the tombstones. */
  records<C extends Collection>(collection: C) {
    return this.rows(collection)
      .map(liveRecord)
      .filter(Boolean) as Records[C][];
  }

  /**
   * Commits run one at a time, and `plan` runs when its turn comes, so it
   * decides on the rows as they then are. Collections are written in order.
   */
  commit(plan: () => Change[]) {
    const turn = this.queue.then(() => {
      if (this.closed) throw new Error('The diary is closed.');
      return this.write(plan());
    });
    this.queue = turn.catch(() => {});
    return turn;
  }

  subscribe(listener: (changes: Committed[]) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Resolves once nothing more will be written. */
  async close() {
    this.closed = true;
    this.listeners.clear();
    await this.queue;
  }

  private async write(changes: Change[]) {
    const committed: Committed[] = [];
    try {
      for (const collection of COLLECTIONS) {
        const rows = changes.filter(change => change.collection === collection);
        if (!rows.length) continue;
        await this.tables[collection].write(
          new Map(rows.map(({id, row}) => [id, row])),
          stored => committed.push({collection, ...stored}),
        );
      }
    } finally {
      if (committed.length)
        this.listeners.forEach(listener => listener(committed));
    }
  }
}
