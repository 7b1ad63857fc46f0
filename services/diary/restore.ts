import {LIMITS} from '@/domain/limits';
import type {Attachment} from '@/domain/records';
import {liveRecord, located} from '@/domain/rows';
import {edited} from '@/domain/sync/changes';
import {recentlyDeleted, type DeletedItem} from '@/domain/sync/recentlyDeleted';
import {restored} from '@/domain/sync/save';

import type {Diary} from './diary';

const GONE = 'It has already been restored, or deleted for good.';

export const listDeleted = ({store}: Diary) =>
  recentlyDeleted(
    store
      .records('versions')
      .filter(({entry}) => !liveRecord(store.row('entries', entry.id))),
    store.records('attachments'),
  );

/** Written anew, so that it stands against a deletion made without knowing. */
function broughtBack({store}: Diary, attachment: Attachment) {
  const {row} = edited(store, 'attachments', attachment);
  return located('attachments', {...row, restored: true});
}

export async function restoreVersion(diary: Diary, id: string) {
  const {store} = diary;
  await store.commit(() => {
    const version = liveRecord(store.row('versions', id));
    if (!version) throw new Error(GONE);
    const {entry} = version;
    const waiting = liveRecord(store.row('entries', entry.id))
      ? []
      : store
          .records('attachments')
          .filter(each => each.entryId === entry.id && each.removedAt === null);
    return [
      ...waiting.map(each => broughtBack(diary, each)),
      ...restored(store, entry),
    ];
  });
  // Only now, so that a crash leaves the words in two places and not in none.
  await diary.remove('versions', [id]);
}

/** Puts a removed photo or video back, at the end of its entry. */
export const restoreAttachment = (diary: Diary, id: string) =>
  diary.store.commit(() => {
    const {store} = diary;
    const attachment = liveRecord(store.row('attachments', id));
    if (!attachment?.removedAt) throw new Error(GONE);
    const {entryId} = attachment;
    if (!liveRecord(store.row('entries', entryId)))
      throw new Error('Its entry is deleted too. Restore that first.');

    const orders = store
      .records('attachments')
      .filter(other => other.entryId === entryId && other.removedAt === null)
      .map(other => other.order);
    if (orders.length >= LIMITS.attachments)
      throw new Error(
        `Its entry already has ${LIMITS.attachments} photos and videos, which is the limit. Remove one first.`,
      );
    const order = Math.max(-1, ...orders) + 1;
    return [broughtBack(diary, {...attachment, removedAt: null, order})];
  });

/** Spares whatever has been restored since the items were listed. */
export async function deleteForGood(diary: Diary, items: DeletedItem[]) {
  const {store} = diary;
  const listed = new Set(items.map(item => item.id));
  const goes = (entryId: string) =>
    listed.has(entryId) && !liveRecord(store.row('entries', entryId));
  const idOf = ({id}: {id: string}) => id;

  // Attachments go first: without the versions, nothing would lead to them.
  const attachments = store
    .records('attachments')
    .filter(
      ({id, entryId, removedAt}) =>
        goes(entryId) || (listed.has(id) && removedAt !== null),
    );
  await diary.remove('attachments', attachments.map(idOf));
  await diary.remove(
    'versions',
    items.flatMap(item =>
      !item.attachment && goes(item.id) ? item.versions.map(idOf) : [],
    ),
  );
}

/** Notes that the diarist has been told of these versions. */
export const markRead = ({store}: Diary, ids: string[]) =>
  store.commit(() =>
    ids.flatMap(id => {
      const row = store.row('versions', id);
      return row?.unread
        ? located('versions', {...row, unread: undefined})
        : [];
    }),
  );
