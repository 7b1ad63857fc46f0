import pLimit from 'p-limit';

import {salvageRow} from '@/domain/records/damage';
import {
  liveRecord,
  type Change,
  type Row,
  type RowChange,
} from '@/domain/records/rows';
import {
  COLLECTIONS,
  type Collection,
  type Records,
} from '@/domain/records/schemas';
import {
  parseCheckpoint,
  rewindForDamage,
  type Checkpoint,
} from '@/domain/sync/checkpoint';
import type {ServerDocument} from '@/domain/sync/documents';
import {keepHidden} from '@/domain/sync/merge';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {PagedTable, type Stored} from '@/services/storage/pagedTable';
import type {Packing} from '@/services/storage/pages';

import {packingOf} from './rowPacking';
import {byCollection, UnsyncedIndex} from './unsyncedIndex';
import {VersionIndex} from './versionIndex';

export type Committed = Stored<Row> & {collection: Collection};

export type StoreOptions = {
  storage: KeyValueStore;
  now(): number;
  newId(): string;
  onListenerError?(error: unknown): void;
};

type Address = {collection: Collection; id: string};
type DamagedRow = {key: string; row: unknown};

const pathOf = ({collection, id}: Address) => `${collection}/${id}`;
const checkpointKey = (uid: string) => accountKey(uid, 'checkpoint');

/**
 * One account's records on this device, and how far they follow the server's.
 * Until it has loaded it reads as empty, and writes wait.
 */
export class LocalStore {
  readonly loaded: Promise<void>;
  readonly now: () => number;
  readonly newId: () => string;
  readonly unsynced = new UnsyncedIndex();
  checkpoint = parseCheckpoint(null);

  private tables: Record<Collection, PagedTable<Row>>;
  private quarantined: PagedTable<ServerDocument>;
  /** As they were found, for recovery by hand. */
  private damagedRows: PagedTable<DamagedRow>;
  private versions = new VersionIndex();
  private listeners = new Set<(changes: Committed[]) => void>();
  private queue = pLimit(1);
  private needsRepair = false;
  private closed = false;

  constructor(
    readonly uid: string,
    private options: StoreOptions,
  ) {
    const createTable = <T>(
      name: string,
      idOf: (row: T) => string,
      packing?: Packing<T>,
    ) =>
      new PagedTable(
        options.storage,
        accountKey(uid, `${name}/`),
        idOf,
        packing,
      );
    this.tables = byCollection(name =>
      createTable<Row>(name, row => row.record.id, packingOf(name, uid)),
    );
    this.quarantined = createTable<ServerDocument>('unreadable', pathOf);
    this.damagedRows = createTable<DamagedRow>('damagedRows', ({key}) => key);
    this.now = options.now;
    this.newId = options.newId;
    this.loaded = this.load();
  }

  get serverTime() {
    return this.checkpoint.serverTime;
  }

  get damagedPages() {
    return this.allTables.flatMap(table => table.damaged);
  }

  /** Names each page and row that could not be read. */
  get damage() {
    return [
      ...this.damagedPages,
      ...this.damagedRows.all().map(({key}) => key),
    ];
  }

  row<C extends Collection>(collection: C, id: string) {
    return this.tables[collection].get(id) as Row<C> | undefined;
  }

  rows<C extends Collection>(collection: C) {
    return this.tables[collection].all() as Row<C>[];
  }

  /** Undefined for a tombstone too. */
  record<C extends Collection>(collection: C, id: string) {
    return liveRecord(this.row(collection, id));
  }

  /** Every record but the tombstones. */
  records<C extends Collection>(collection: C) {
    return this.rows(collection)
      .map(liveRecord)
      .filter(Boolean) as Records[C][];
  }

  versionsOf(entryId: string) {
    return this.versions.of(entryId);
  }

  /** What came from the server and did not parse. A later app may read it. */
  unreadable() {
    return this.quarantined.all();
  }

  findUnreadable(address: Address) {
    return this.quarantined.get(pathOf(address));
  }

  isUnreadable(address: Address) {
    return this.findUnreadable(address) !== undefined;
  }

  /**
   * Commits run one at a time, and `plan` runs when its turn comes, so it
   * decides on the rows as they then are. Collections are written in order.
   */
  commit(plan: () => Change[] | Promise<Change[]>) {
    return this.enqueueWrite(async () => this.write(await plan()));
  }

  saveCheckpoint(fields: Partial<Checkpoint>) {
    return this.enqueueWrite(() => this.writeCheckpoint(fields));
  }

  quarantine(unreadable: ServerDocument[], readable: Address[]) {
    const changes = new Map<string, ServerDocument | null>();
    for (const address of readable)
      if (this.isUnreadable(address)) changes.set(pathOf(address), null);
    for (const document of unreadable) changes.set(pathOf(document), document);
    return this.enqueueWrite(() => this.quarantined.write(changes));
  }

  /** They join `damage` before they go, so the next sync fetches them again. */
  removeDamagedRows(found: RowChange[]) {
    return this.enqueueWrite(async () => {
      const owner = {userId: this.uid, now: this.now()};
      const copies = new Map<string, DamagedRow>();
      const changes: Change[] = [];
      for (const {collection, id, row} of found) {
        if (this.row(collection, id)?.record !== row.record) continue;
        const key = `${pathOf({collection, id})}@${owner.now}`;
        copies.set(key, {key, row});
        changes.push({collection, id, row: salvageRow(collection, row, owner)});
      }
      await this.damagedRows.write(copies);
      await this.write(changes);
    });
  }

  subscribe(listener: (changes: Committed[]) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Resolves once nothing more will be written. */
  async close() {
    this.closed = true;
    this.listeners.clear();
    await this.queue(() => this.loaded).catch(() => {});
  }

  private get allTables() {
    return [...Object.values(this.tables), this.quarantined, this.damagedRows];
  }

  private get pageNames() {
    const prefixLength = accountKey(this.uid).length;
    return this.allTables.flatMap(({pageKeys}) =>
      [...pageKeys].map(key => key.slice(prefixLength)),
    );
  }

  private async load() {
    const {storage} = this.options;
    const [present, json] = await Promise.all([
      storage.getAllKeys(),
      storage.getItem(checkpointKey(this.uid)),
    ]);
    const stored = parseCheckpoint(json);
    // A page that is listed and gone is read all the same, and so counts as damaged.
    const listed = stored.pages.map(name => accountKey(this.uid, name));
    const keys = [...new Set([...present, ...listed])];
    for (const table of this.allTables) await table.load(keys);
    for (const collection of COLLECTIONS)
      for (const row of this.rows(collection))
        if (row.syncState !== 'synced')
          this.unsynced.note(collection, row.record.id, row);
    for (const after of this.rows('versions')) this.versions.note({after});

    const rewound = rewindForDamage(stored, this.damage);
    this.checkpoint = {...stored, ...rewound};
    this.needsRepair = !!rewound || this.tables.entries.shadowed.length > 0;
    // A full disk must not keep the diary shut. The next write tries again.
    await this.repair().catch(() => {});
  }

  private enqueueWrite(task: () => Promise<void>) {
    return this.queue(async () => {
      await this.loaded;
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
      entries.shadowed.flatMap(row =>
        keepHidden(this, row, entries.get(row.record.id)!),
      ),
    );
    await entries.write(new Map());
    this.needsRepair = false;
  }

  private async writeCheckpoint(fields: Partial<Checkpoint>) {
    const next = {...this.checkpoint, ...fields, pages: this.pageNames};
    await this.options.storage.setItem(
      checkpointKey(this.uid),
      JSON.stringify(next),
    );
    this.checkpoint = next;
  }

  private async write(changes: Change[]) {
    const committed: Committed[] = [];
    let newPages = 0;
    try {
      for (const collection of COLLECTIONS) {
        const rows = changes.filter(change => change.collection === collection);
        if (!rows.length) continue;
        const table = this.tables[collection];
        const pagesBefore = table.pageKeys.size;
        await table.write(
          new Map(rows.map(({id, row}) => [id, row])),
          stored => {
            this.unsynced.note(collection, stored.id, stored.after);
            if (collection === 'versions') this.versions.note(stored);
            committed.push({collection, ...stored});
          },
        );
        newPages += table.pageKeys.size - pagesBefore;
      }
    } finally {
      if (committed.length) this.publish(committed);
    }
    // The rows are stored whatever becomes of this, and any later checkpoint lists them.
    if (newPages) await this.writeCheckpoint({}).catch(() => {});
  }

  /** The rows are on the disk, so a listener's fault is no failure to save. */
  private publish(committed: Committed[]) {
    for (const listener of this.listeners) {
      try {
        listener(committed);
      } catch (error) {
        this.options.onListenerError?.(error);
      }
    }
  }
}
