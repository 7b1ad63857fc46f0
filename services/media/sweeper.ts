import {idOfFile, remoteFolder} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import {markSwept, planEdit} from '@/domain/sync/changes';
import {isUndone} from '@/domain/sync/undo';
import type {AccountContext} from '@/services/account/context';
import type {Committed} from '@/services/diary/localStore';
import type {Drafts, DraftsState} from '@/services/drafts/openDrafts';

import type {FetchedFiles} from './fetchedFiles';
import {possibleFileNames, type OwnFiles} from './ownFiles';

type Parts = {
  drafts: Pick<Drafts, 'state'>;
  own: OwnFiles;
  fetched: FetchedFiles;
  ensureOwnCopy(attachment: Attachment): Promise<number | null>;
};

const attachmentIdsIn = ({drafts}: DraftsState) =>
  Object.values(drafts).flatMap(
    draft => draft?.attachments.map(({id}) => id) ?? [],
  );

/**
 * Removes the files that were never saved, and those whose tombstone the server
 * holds. One that merely has no record stays: it may be the last copy.
 */
export function createSweeper(
  {uid, remoteMedia, diary, view, report}: AccountContext,
  {drafts, own, fetched, ensureOwnCopy}: Parts,
) {
  const {store} = diary;
  const rowOf = (id: string) => store.row('attachments', id);
  const unswept = new Set(
    store
      .rows('attachments')
      .flatMap(row => (row.unswept ? row.record.id : [])),
  );
  const undecided = new Set<string>();
  let adding = 0;

  const isInDiary = (id: string) => !!store.record('attachments', id);
  const wasSaved = (id: string) => isInDiary(id) || !!rowOf(id)?.returnable;

  const isInDraft = (id: string) =>
    attachmentIdsIn(drafts.state.getState()).includes(id);
  const reportLeft = report('Discarded media is still on this device.');

  function isNeeded(id: string) {
    if (isInDiary(id) || isInDraft(id)) return true;
    // Its record may be about to be written, so it is judged afterwards.
    const isArriving = adding > 0 && own.isUnsaved(id);
    if (isArriving) undecided.add(id);
    return isArriving;
  }

  async function removeFiles(ids: string[], mustStay = isNeeded) {
    const gone = await own.remove(ids, mustStay);
    await fetched.forget(gone.flatMap(possibleFileNames));
    return gone;
  }

  function markSaved(ids: string[]) {
    const saved = ids.filter(id => own.isUnsaved(id) && wasSaved(id));
    // If this fails, the next launch does it.
    if (saved.length) own.markSaved(saved).catch(() => {});
  }

  function sweepUnsaved(ids: string[]) {
    markSaved(ids);
    const unsaved = ids.filter(id => own.isUnsaved(id) && !wasSaved(id));
    if (unsaved.length) removeFiles(unsaved).catch(reportLeft);
  }

  /** An import's files are copies, so undoing it on this device deletes them at once. */
  function sweepUndone(changes: Committed[]) {
    const {attachments} = view.state.getState();
    const ids = changes
      .filter(({after}) => isUndone(after) && after?.origin === 'automatic')
      .flatMap(({collection, id}) =>
        collection === 'attachments'
          ? id
          : (attachments.get(id) ?? []).map(each => each.id),
      );
    if (ids.length) removeFiles(ids, isInDraft).catch(reportLeft);
  }

  /** The server does the same for a tombstone, but an upload may have landed after it. */
  async function removeFromServer(names: string[]) {
    for (const name of names)
      if (!isInDiary(idOfFile(name)!))
        await remoteMedia.remove(remoteFolder(uid) + name);
  }

  function followDiary(changes: Committed[]) {
    sweepUndone(changes);
    const rows = changes.filter(({collection}) => collection === 'attachments');
    for (const {id, after} of rows)
      if (after?.unswept) unswept.add(id);
      else unswept.delete(id);
    markSaved(rows.map(({id}) => id));
  }

  /** Tells whether an entry lives or can be restored, and whether the server knows it. */
  function findStanding() {
    const rows = store.rows('versions');
    const byEntry = new Map(
      rows.flatMap(row =>
        row.record.deleted ? [] : [[row.record.entry.id, row]],
      ),
    );
    return (entryId: string) => {
      const entry = store.row('entries', entryId);
      const row = entry && !entry.record.deleted ? entry : byEntry.get(entryId);
      return row?.syncState;
    };
  }

  store.subscribe(followDiary);
  drafts.state.subscribe((now, before) => {
    const staying = attachmentIdsIn(now);
    sweepUnsaved(attachmentIdsIn(before).filter(id => !staying.includes(id)));
  });

  return {
    /** For what a crash left behind. What cannot be read may name any file. */
    sweepOrphans() {
      if (store.damage.length || drafts.state.getState().unreadable) return;
      sweepUnsaved(own.listUnsaved());
    },

    /**
     * Acts on the tombstones that the server holds. Call it only when the device
     * has caught up, since until then it cannot tell which entries live.
     */
    async sweepDeleted() {
      if (!unswept.size) return;
      const standingOf = findStanding();
      const returning: Attachment[] = [];
      const unwanted: string[] = [];
      const ofGoneEntries = new Map<string, string>();
      for (const id of [...unswept]) {
        const attachment = rowOf(id)?.returnable;
        const standing = attachment && standingOf(attachment.entryId);
        if (attachment && !standing) ofGoneEntries.set(id, attachment.entryId);
        if (!standing || !(await ensureOwnCopy(attachment))) unwanted.push(id);
        // The server ended it before it heard that its entry is back.
        else if (standing === 'synced') returning.push(attachment);
      }
      const sent = await Promise.all(unwanted.map(own.findNames));
      // An editor that was left open may have saved its entry meanwhile.
      const isBack = (id: string) =>
        !!store.record('entries', ofGoneEntries.get(id) ?? '');
      const gone = await removeFiles(
        unwanted,
        id => isNeeded(id) || isBack(id),
      );
      // The server's own sweep finds whatever this leaves.
      if (gone.length) removeFromServer(sent.flat()).catch(() => {});
      await store.commit(() => [
        ...gone.flatMap(id => (unswept.has(id) ? markSwept(rowOf(id)!) : [])),
        ...returning
          .filter(({id}) => unswept.has(id))
          .map(each =>
            planEdit(store, 'attachments', {...each, remotePath: null}),
          ),
      ]);
    },

    async whileAdding<T>(work: () => Promise<T>) {
      adding++;
      try {
        return await work();
      } finally {
        if (!--adding) {
          sweepUnsaved([...undecided]);
          undecided.clear();
        }
      }
    },

    /** Files were made for it. They go if no record or draft has come of it. */
    sweepLater: (id: string) => void undecided.add(id),
  };
}

export type Sweeper = ReturnType<typeof createSweeper>;
