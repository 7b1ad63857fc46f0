import {liveRecord, type Row} from '@/domain/records/rows';
import type {Version} from '@/domain/records/schemas';

/** Each entry's versions, so that keeping one more costs the same in any diary. */
export class VersionIndex {
  private byEntry = new Map<string, Version[]>();

  of(entryId: string): readonly Version[] {
    return this.byEntry.get(entryId) ?? [];
  }

  /** A damaged row may lack its entry, until the row check removes it. */
  note({before, after}: {before?: Row; after?: Row}) {
    const [gone, added] = [before, after].map(row =>
      liveRecord(row as Row<'versions'>),
    );
    if (gone?.entry)
      this.byEntry.set(
        gone.entry.id,
        this.of(gone.entry.id).filter(({id}) => id !== gone.id),
      );
    if (added?.entry)
      this.byEntry.set(added.entry.id, [...this.of(added.entry.id), added]);
  }
}
