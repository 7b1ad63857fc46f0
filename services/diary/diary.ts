import type {
  Attachment,
  Collection,
  Entry,
  Records,
  Tombstone,
  Version,
} from '@/domain/records';
import {liveRecord, type Change, type Row} from '@/domain/rows';
import type {KeyValueStore} from '@/services/storage/keys';

import {LocalStore} from './localStore';

export type DiaryEnvironment = {
  storage: KeyValueStore;
  now: () => number;
  newId: () => string;
};

/** Every way in which this device changes a diary. */
export class Diary {
  private constructor(
    readonly store: LocalStore,
    private environment: DiaryEnvironment,
  ) {}

  static async open(uid: string, environment: DiaryEnvironment) {
    return new Diary(
      await LocalStore.open(environment.storage, uid),
      environment,
    );
  }

  /** `opened` is the entry as the editor found it, or null for a new one. */
  saveEntry(
    entry: Entry,
    opened: Entry | null,
    attachments: Attachment[] = [],
  ) {
    return this.store.commit(() => {
      const stored = liveRecord(this.store.row('entries', entry.id));
      const changedMeanwhile = stored && stored.updatedAt !== opened?.updatedAt;
      return [
        ...(changedMeanwhile ? [this.kept(stored, 'conflict')] : []),
        ...attachments.map(attachment =>
          this.edited('attachments', attachment),
        ),
        this.edited('entries', entry),
      ];
    });
  }

  /** Moves the entry to Recently deleted. */
  deleteEntry(id: string) {
    return this.store.commit(() => {
      const stored = liveRecord(this.store.row('entries', id));
      return stored
        ? [
            this.kept(stored, 'deleted'),
            this.edited('entries', this.tombstone(id)),
          ]
        : [];
    });
  }

  /** The diarist's own new or changed records. */
  put<C extends Collection>(collection: C, records: Records[C][]) {
    return this.store.commit(() =>
      records.map(record => this.edited(collection, record)),
    );
  }

  /** Deletes for good. */
  remove(collection: Collection, ids: string[]) {
    return this.store.commit(() =>
      ids.map(id => this.edited(collection, this.tombstone(id))),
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
          ? pending(
              collection,
              {...record, ...fields},
              row?.origin ?? 'automatic',
            )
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
        .map(record => pending(collection, record, 'import')),
    );
  }

  /** Removes those of the records whose updatedAt is still the import's. */
  undoImported(collection: Collection, ids: string[], importedAt: number) {
    return this.store.commit(() =>
      ids
        .filter(
          id =>
            liveRecord(this.store.row(collection, id))?.updatedAt ===
            importedAt,
        )
        .map(id =>
          pending(
            collection,
            {...this.tombstone(id), updatedAt: importedAt, undone: true},
            'automatic',
          ),
        ),
    );
  }

  private edited(collection: Collection, record: Row['record']) {
    const stored = this.store.row(collection, record.id)?.record;
    // A slow clock must not date an edit before the one that it replaces.
    const updatedAt = Math.max(
      this.environment.now(),
      (stored?.updatedAt ?? 0) + 1,
    );
    return pending(collection, {...record, updatedAt}, 'edit');
  }

  private kept(entry: Entry, reason: Version['reason']) {
    const keptAt = this.environment.now();
    return this.edited('versions', {
      id: this.environment.newId(),
      userId: this.store.uid,
      updatedAt: keptAt,
      deleted: false,
      reason,
      keptAt,
      entry,
    });
  }

  private tombstone(id: string): Tombstone {
    return {id, userId: this.store.uid, updatedAt: 0, deleted: true};
  }
}

const pending = (
  collection: Collection,
  record: Row['record'],
  origin: Row['origin'],
): Change => ({
  collection,
  id: record.id,
  row: {record, syncState: 'pending', origin},
});
