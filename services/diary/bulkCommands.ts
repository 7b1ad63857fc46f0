import {dequal} from 'dequal';

import {
  setFields,
  type BulkEdit,
  type EntryChange,
  type Obstacle,
} from '@/domain/bulkEdits';
import type {Change} from '@/domain/records/rows';
import type {Entry} from '@/domain/records/schemas';
import {planEdit, planRemoval} from '@/domain/sync/changes';
import {lastWritten} from '@/domain/sync/recentlyDeleted';

import {createEntryCommands} from './entryCommands';
import type {LocalStore} from './localStore';
import {planInPieces} from './planInPieces';
import {createRestoreCommands} from './restoreCommands';

export type BulkOutcome = {
  /** How many entries are now as asked. */
  count: number;
  skipped: {id: string; obstacle: Obstacle}[];
  /** Absent if nothing changed. */
  undo?(): Promise<BulkOutcome>;
};

/** Changes to many entries, each of which can be taken back. */
export function createBulkCommands(store: LocalStore) {
  const {deleteEntries} = createEntryCommands(store);
  const {listDeleted, restoreVersions} = createRestoreCommands(store);

  /** `begin` names the entries, and any other change to commit with theirs. */
  async function commitEach(
    begin: () => {ids: readonly string[]; also?: Change[]},
    change: EntryChange,
  ) {
    const before = new Map<string, Entry>();
    const skipped: BulkOutcome['skipped'] = [];
    let count = 0;
    function planOne(id: string) {
      const entry = store.record('entries', id);
      const fields = entry ? change(entry) : 'deleted';
      if (typeof fields === 'string') skipped.push({id, obstacle: fields});
      if (!entry || typeof fields === 'string') return [];
      count++;
      const next = {...entry, ...fields};
      if (dequal(next, entry)) return [];
      before.set(id, entry);
      return planEdit(store, 'entries', next);
    }
    await store.commit(async () => {
      const {ids, also = []} = begin();
      return [...also, ...(await planInPieces(ids, planOne))];
    });
    return {before, count, skipped};
  }

  const revert = (
    edit: BulkEdit,
    before: Map<string, Entry>,
    planAlso?: () => Change[],
  ) =>
    commitEach(
      () => ({ids: [...before.keys()], also: planAlso?.()}),
      entry => edit.revert(entry, before.get(entry.id)!),
    );

  return {
    async editSeveral(
      ids: readonly string[],
      edit: BulkEdit,
    ): Promise<BulkOutcome> {
      const {before, ...outcome} = await commitEach(() => ({ids}), edit.apply);
      return before.size
        ? {...outcome, undo: () => revert(edit, before)}
        : outcome;
    },

    async deleteSeveral(ids: readonly string[]): Promise<BulkOutcome> {
      const deleted = new Set(ids.filter(id => store.record('entries', id)));
      await deleteEntries(ids);
      async function undo() {
        const versions = listDeleted().flatMap(item =>
          !item.attachment && deleted.has(item.id)
            ? lastWritten(item.versions).id
            : [],
        );
        await restoreVersions(versions);
        return {count: versions.length, skipped: []};
      }
      return {count: ids.length, skipped: [], ...(deleted.size > 0 && {undo})};
    },

    /** Moves a group's entries into another, and deletes it. */
    async mergeGroup(id: string, intoId: string): Promise<BulkOutcome> {
      const group = store.record('groups', id);
      const move = setFields({groupId: intoId});
      const {before, ...outcome} = await commitEach(() => {
        if (!group || !store.record('groups', intoId))
          throw new Error('One of them has been deleted.');
        return {
          ids: store
            .records('entries')
            .flatMap(entry => (entry.groupId === id ? entry.id : [])),
        };
      }, move.apply);
      // Only now, so that a merge which is cut short leaves no entry without a group.
      await store.commit(() => planRemoval(store, 'groups', [id]));
      return {
        ...outcome,
        undo: () =>
          revert(move, before, () => [planEdit(store, 'groups', group!)]),
      };
    },
  };
}
