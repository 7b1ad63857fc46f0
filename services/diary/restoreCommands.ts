import {LIMITS} from '@/domain/limits';
import {toChange} from '@/domain/records/rows';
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

  const deleteVersions = (ids: readonly string[]) =>
    store.commit(() => planRemoval(store, 'versions', ids));

  return {
    deleteVersions,

    listDeleted: () =>
      recentlyDeleted(
        store.rows('versions'),
        store.rows('attachments'),
        isGone,
      ),

    /** At most one version of each entry. */
    async restoreVersions(ids: readonly string[]) {
      await store.commit(() => {
        const entries = ids.flatMap(
          id => store.record('versions', id)?.entry ?? [],
        );
        if (!entries.length) throw new Error(GONE);
        return planInPieces(entries, restorePlanner(store));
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

        const orders = store
          .records('attachments')
          .filter(other => other.entryId === entryId && !other.removedAt)
          .map(other => other.order);
        if (orders.length >= LIMITS.attachments)
          throw new Error(
            `Its entry already has ${LIMITS.attachments} photos and videos, which is the limit. Remove one first.`,
          );
        const order = Math.max(-1, ...orders) + 1;
        return [
          planEdit(store, 'attachments', {
            ...attachment,
            removedAt: null,
            order,
          }),
        ];
      }),

    /**
     * Spares whatever has been restored since the items were listed. An entry's
     * media is left to the server, which alone knows whether the entry lives.
     */
    deleteForGood: (items: readonly DeletedItem[]) =>
      store.commit(() =>
        planInPieces(items, item => {
          const {id} = item;
          if (item.attachment)
            return store.record('attachments', id)?.removedAt
              ? planRemoval(store, 'attachments', [id])
              : [];
          return isGone(id)
            ? planRemoval(store, 'versions', item.versions.map(idOf), id)
            : [];
        }),
      ),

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
