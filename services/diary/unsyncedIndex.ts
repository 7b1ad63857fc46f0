import type {Row} from '@/domain/records/rows';
import {COLLECTIONS, type Collection} from '@/domain/records/schemas';

export const byCollection = <T>(make: (collection: Collection) => T) =>
  Object.fromEntries(
    COLLECTIONS.map(collection => [collection, make(collection)]),
  ) as Record<Collection, T>;

/** The rows that the server lacks, so that nothing scans the diary for them. */
export class UnsyncedIndex {
  readonly pending = byCollection(() => new Map<string, Row>());
  readonly error = byCollection(() => new Map<string, Row>());

  note(collection: Collection, id: string, row?: Row) {
    this.pending[collection].delete(id);
    this.error[collection].delete(id);
    if (row?.syncState === 'pending' || row?.syncState === 'error')
      this[row.syncState][collection].set(id, row);
  }

  counts() {
    return byCollection(
      collection => this.pending[collection].size + this.error[collection].size,
    );
  }
}
