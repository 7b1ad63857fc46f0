import {LIMITS} from '@/domain/limits';
import {toChange} from '@/domain/records/rows';
import type {Attachment} from '@/domain/records/schemas';
import {planEdit, planRemoval} from '@/domain/sync/changes';
import {recentlyDeleted, type DeletedItem} from '@/domain/sync/recentlyDeleted';
import {restorePlanner} from '@/domain/sync/save';

import type {LocalStore} from './localStore';
import {planInPieces} from './planInPieces';

const GONE = 'It has already been restored, or deleted for good.';

const idOf = ({id}: {id: string}) => id;

/** Earlier versions and Recently deleted. */
export function createRestoreCommands(store: LocalStore) {
  const isGone = (entryId: string) => !store.record('entries', entryId);

  const attachmentsOn = (entryIds: Set<string>) =>
    store
      .records('attachments')
      .filter(
        ({entryId, removedAt}) => entryIds.has(entryId) && removedAt === null,
      );

  /** Written anew, so that it stands against a deletion made without knowing. */
  function planReturn(attachment: Attachment) {
    const {row} = planEdit(store, 'attachments', attachment);
    return toChange('attachments', {...row, restored: true});
  }

  const deleteVersions = (ids: readonly string[]) =>
    store.commit(() => planRemoval(store, 'versions', ids));

  return {
    deleteVersions,

    listDeleted: () =>
      recentlyDeleted(
        store.records('versions').filter(({entry}) => isGone(entry.id)),
        store.records('attachments'),
      ),

    /** At most one version of each entry. */
    async restoreVersions(ids: readonly string[]) {
      await store.commit(async () => {
        const entries = ids.flatMap(
          id => store.record('versions', id)?.entry ?? [],
        );
        if (!entries.length) throw new Error(GONE);
        const returning = new Set(entries.map(idOf).filter(isGone));
        return [
          ...attachmentsOn(returning).map(planReturn),
          ...(await planInPieces(entries, restorePlanner(store))),
        ];
      });
      // Only now, so that a crash leaves the words in two places and not in none.
      await deleteVersions(ids);
    },

    /** Puts a removed photo or video back, at the end of its entry. */
    restoreAttachment: (id: string) =>
      store.commit(() => {
        const attachment = store.record('attachments', id);
        if (!attachment?.removedAt) throw new Error(GONE);
        const {entryId} = attachment;
        if (isGone(entryId))
          throw new Error('Its entry is deleted too. Restore that first.');

        const orders = attachmentsOn(new Set([entryId])).map(
          other => other.order,
        );
        if (orders.length >= LIMITS.attachments)
          throw new Error(
            `Its entry already has ${LIMITS.attachments} photos and videos, which is the limit. Remove one first.`,
          );
        const order = Math.max(-1, ...orders) + 1;
        return [planReturn({...attachment, removedAt: null, order})];
      }),

    /** Spares whatever has been restored since the items were listed. */
    async deleteForGood(items: readonly DeletedItem[]) {
      const listed = new Set(items.map(idOf));
      const goes = (entryId: string) => listed.has(entryId) && isGone(entryId);

      // Attachments go first: without the versions, nothing would lead to them.
      const attachments = store
        .records('attachments')
        .filter(
          ({id, entryId, removedAt}) =>
            goes(entryId) || (listed.has(id) && removedAt !== null),
        );
      await store.commit(() =>
        planRemoval(store, 'attachments', attachments.map(idOf)),
      );
      await deleteVersions(
        items.flatMap(item =>
          !item.attachment && goes(item.id) ? item.versions.map(idOf) : [],
        ),
      );
    },

    /** Notes that the diarist has been told of these entries' conflicts. */
    dismissConflicts: (entryIds: readonly string[]) =>
      store.commit(() =>
        store
          .rows('versions')
          .filter(
            ({record, unread}) =>
              unread && !record.deleted && entryIds.includes(record.entry.id),
          )
          .map(row => toChange('versions', {...row, unread: undefined})),
      ),
  };
}
