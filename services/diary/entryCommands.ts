import {dequal} from 'dequal';

import {tombstoneOf} from '@/domain/records/rows';
import type {Attachment, Entry} from '@/domain/records/schemas';
import {keepAsVersion, planEdit} from '@/domain/sync/changes';
import {planSave} from '@/domain/sync/save';

import type {LocalStore} from './localStore';
import {planInPieces} from './planInPieces';

/** The same fields for every entry, or those for one as it is by then. */
type EntryPatch = Partial<Entry> | ((entry: Entry) => Partial<Entry>);

export function createEntryCommands(store: LocalStore) {
  const findEntries = (ids: readonly string[]) =>
    ids.flatMap(id => store.record('entries', id) ?? []);

  return {
    /** `opened` is the entry as the editor found it, or null for a new one. */
    saveEntry: (
      entry: Entry,
      opened: Entry | null,
      attachments: Attachment[] = [],
    ) => store.commit(() => planSave(store, entry, opened, attachments)),

    changeEntries: (ids: readonly string[], patch: EntryPatch) =>
      store.commit(() =>
        planInPieces(findEntries(ids), entry => {
          const fields = typeof patch === 'function' ? patch(entry) : patch;
          const next = {...entry, ...fields};
          return dequal(next, entry) ? [] : planEdit(store, 'entries', next);
        }),
      ),

    /** Moves them to Recently deleted, where their attachments wait with them. */
    deleteEntries: (ids: readonly string[]) =>
      store.commit(() =>
        planInPieces(findEntries(ids), entry => [
          ...keepAsVersion(store, entry, 'deleted'),
          planEdit(store, 'entries', tombstoneOf(entry)),
        ]),
      ),
  };
}
