import type {Attachment, Collection, Entry, Records} from '@/domain/records';
import {liveRecord, located, tombstoneOf} from '@/domain/rows';
import {edited, kept} from '@/domain/sync/changes';
import {saved} from '@/domain/sync/save';
import type {KeyValueStore} from '@/services/storage/keys';

import {LocalStore} from './localStore';

type Environment = {
  storage: KeyValueStore;
  now: () => number;
};

/** How this device writes to a diary. Restoring is in ./restore. */
export class Diary {
  private constructor(readonly store: LocalStore) {}

  static async open(uid: string, {storage, now}: Environment) {
    return new Diary(await LocalStore.open(storage, uid, now));
  }

  /** `opened` is the entry as the editor found it, or null for a new one. */
  saveEntry(
    entry: Entry,
    opened: Entry | null,
    attachments: Attachment[] = [],
  ) {
    return this.store.commit(() =>
      saved(this.store, entry, opened, attachments),
    );
  }

  /** Moves the entry to Recently deleted, where its attachments wait with it. */
  deleteEntry(id: string) {
    const {store} = this;
    return store.commit(() => {
      const stored = liveRecord(store.row('entries', id));
      return stored
        ? [
            ...kept(store, stored, 'deleted'),
            edited(store, 'entries', tombstoneOf(stored)),
          ]
        : [];
    });
  }

  /** The diarist's own new or changed records. */
  put<C extends Collection>(collection: C, records: Records[C][]) {
    return this.store.commit(() =>
      records.map(record => edited(this.store, collection, record)),
    );
  }

  /** Deletes for good. */
  remove(collection: Collection, ids: string[]) {
    return this.store.commit(() =>
      ids.flatMap(id => {
        const record = liveRecord(this.store.row(collection, id));
        if (!record) return [];
        const {row} = edited(this.store, collection, tombstoneOf(record));
        // Not dated now, so that it loses to a restore that has yet to arrive.
        if (collection === 'attachments')
          row.record.updatedAt = record.updatedAt + 1;
        return located(collection, row);
      }),
    );
  }

  /**
   * An automatic write, such as a late place name. It leaves updatedAt alone,
   * so it never beats an edit. `patch` sees the record as it is by then.
   */
  amend<C extends Collection>(
    collection: C,
    ids: string[],
    patch: (record: Records[C]) => Partial<Records[C]> | null,
  ) {
    return this.store.commit(() =>
      ids.flatMap(id => {
        const row = this.store.row(collection, id);
        const record = liveRecord(row);
        const fields = record && patch(record);
        return fields
          ? located(collection, {
              origin: 'automatic',
              ...row,
              record: {...record, ...fields},
              syncState: 'pending',
            })
          : [];
      }),
    );
  }

  /** False if the id is here already, or was deleted other than by an undo. */
  canImport(collection: Collection, id: string) {
    const record = this.store.row(collection, id)?.record;
    return !record || (record.deleted && record.undone === true);
  }

  /** Only ever creates. */
  addImported<C extends Collection>(collection: C, records: Records[C][]) {
    return this.store.commit(() =>
      records
        .filter(record => this.canImport(collection, record.id))
        .map(record =>
          located(collection, {
            record,
            syncState: 'pending',
            origin: 'import',
            imported: true,
          }),
        ),
    );
  }

  /** Removes those of the records that this import added and nobody has edited. */
  undoImported(collection: Collection, ids: string[], importedAt: number) {
    return this.store.commit(() =>
      ids.flatMap(id => {
        const row = this.store.row(collection, id);
        return row?.imported && row.record.updatedAt === importedAt
          ? located(collection, {
              record: {
                ...tombstoneOf(row.record),
                undone: true,
                ...('remotePath' in row.record &&
                  row.record.remotePath && {removedAt: this.store.now()}),
              },
              syncState: 'pending',
              origin: 'automatic',
            })
          : [];
      }),
    );
  }
}
