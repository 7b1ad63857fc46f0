import {COLLECTIONS, type Collection, type Records} from '@/domain/records';
import {liveRecord, type Change, type Row} from '@/domain/rows';
import {resumeCheckpoint, type Checkpoint} from '@/domain/sync/checkpoint';
import type {ServerDocument} from '@/domain/sync/documents';
import {keptIfLost} from '@/domain/sync/merge';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {PagedTable, type Stored} from '@/services/storage/pagedTable';
import type {Packing} from '@/services/storage/pages';
import {createTurns} from '@/services/turns';

import {ENTRY_PACKING} from './entryPacking';
import {byCollection, UnsyncedIndex} from './unsyncedIndex';

export type Committed = Stored<Row> & {collection: Collection};

type Address = {collection: Collection; id: string};

const pathOf = ({collection, id}: Address) => `${collection}/${id}`;
const checkpointKey = (uid: string) => accountKey(uid, 'checkpoint');

/** One account's records on this device, and how far they follow the server's. */
export class LocalStore {
  readonly unsynced = new UnsyncedIndex();
  checkpoint = resumeCheckpoint(null, []);

  private tables: Record<Collection, PagedTable<Row>>;
  private setAsideTable: PagedTable<ServerDocument>;
  private listeners = new Set<(changes: Committed[]) => void>();
  private inTurn = createTurns();
  private needsRepair = false;
  private closed = false;

  private constructor(
    private storage: KeyValueStore,
    readonly uid: string,
    readonly now: () => number,
  ) {
    const table = <T>(
      name: string,
      idOf: (row: T) => string,
      packing?: Packing<T>,
    ) => new PagedTable(storage, accountKey(uid, `${name}/`), idOf, packing);
    this.tables = byCollection(name =>
      table<Row>(
        name,
        row => row.record.id,
        name === 'entries' ? ENTRY_PACKING : undefined,
      ),
    );
    this.setAsideTable = table<ServerDocument>('unreadable', pathOf);
  }

  static async open(storage: KeyValueStore, uid: string, now = Date.now) {
    const store = new LocalStore(storage, uid, now);
    const keys = await storage.getAllKeys();
    for (const collection of COLLECTIONS)
      for (const row of (await store.tables[collection].load(keys)).all())
        if (row.syncState !== 'synced')
          store.unsynced.note(collection, row.record.id, row);
    await store.setAsideTable.load(keys);

    const {damagedPages} = store;
    const json = await storage.getItem(checkpointKey(uid));
    store.checkpoint = resumeCheckpoint(json, damagedPages);
    const rewound = store.checkpoint.damaged === damagedPages;
    store.needsRepair = rewound || store.tables.entries.shadowed.length > 0;
    // A full disk must not keep the diary shut. The next write tries again.
    await store.repair().catch(() => {});
    return store;
  }

  get damagedPages() {
    return [...Object.values(this.tables), this.setAsideTable].flatMap(
      table => table.damaged,
    );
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

  /** What came from the server and did not parse. A later app may read it. */
  unreadable() {
    return this.setAsideTable.all();
  }

  isUnreadable(address: Address) {
    return this.setAsideTable.get(pathOf(address)) !== undefined;
  }

  /**
   * Commits run one at a time, and `plan` runs when its turn comes, so it
   * decides on the rows as they then are. Collections are written in order.
   */
  commit(plan: () => Change[]) {
    return this.writing(() => this.write(plan()));
  }

  saveCheckpoint(fields: Partial<Checkpoint>) {
    return this.writing(() => this.writeCheckpoint(fields));
  }

  setAside(unreadable: ServerDocument[], readable: Address[]) {
    const changes = new Map<string, ServerDocument | null>();
    for (const address of readable)
      if (this.isUnreadable(address)) changes.set(pathOf(address), null);
    for (const document of unreadable) changes.set(pathOf(document), document);
    return this.writing(() => this.setAsideTable.write(changes));
  }

  subscribe(listener: (changes: Committed[]) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Resolves once nothing more will be written. */
  close() {
    this.closed = true;
    this.listeners.clear();
    return this.inTurn(() => {});
  }

  private writing(task: () => Promise<void>) {
    return this.inTurn(async () => {
      if (this.closed) throw new Error('The diary is closed.');
      await this.repair();
      await task();
    });
  }

  /**
   * Comes before any other write, which would outdate a damaged page without
   * the cursor knowing, or tidy away a hidden row with unsynced words in it.
   */
  private async repair() {
    if (!this.needsRepair) return;
    await this.writeCheckpoint({});
    const {entries} = this.tables;
    await this.write(
      entries.shadowed.flatMap(row => {
        const entry =
          row.origin === 'edit' && liveRecord(row as Row<'entries'>);
        return entry ? keptIfLost(this, entry, entries.get(entry.id)) : [];
      }),
    );
    await entries.write(new Map());
    this.needsRepair = false;
  }

  private async writeCheckpoint(fields: Partial<Checkpoint>) {
    const next = {...this.checkpoint, ...fields};
    await this.storage.setItem(checkpointKey(this.uid), JSON.stringify(next));
    this.checkpoint = next;
  }

  private async write(changes: Change[]) {
    const committed: Committed[] = [];
    try {
      for (const collection of COLLECTIONS) {
        const rows = changes.filter(change => change.collection === collection);
        if (!rows.length) continue;
        await this.tables[collection].write(
          new Map(rows.map(({id, row}) => [id, row])),
          stored => {
            this.unsynced.note(collection, stored.id, stored.after);
            committed.push({collection, ...stored});
          },
        );
      }
    } finally {
      if (committed.length)
        this.listeners.forEach(listener => listener(committed));
    }
  }
}
