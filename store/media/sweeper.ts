import {fileName, idOfFile, VARIANTS} from '@/domain/media/names';
import type {Attachment} from '@/domain/records';
import {liveRecord, type Row} from '@/domain/rows';
import type {Diary} from '@/services/diary/diary';
import type {Committed} from '@/services/diary/localStore';
import type {FetchedFiles} from '@/services/media/fetchedFiles';
import type {OwnFiles} from '@/services/media/ownFiles';

import {useDiaryStore} from '../diaryStore';
import {useDraftStore} from '../draftStore';
import {reportFailure} from '../noticeStore';

type Drafts = ReturnType<typeof useDraftStore.getState>['drafts'];

const idsIn = (drafts: Drafts) =>
  Object.values(drafts).flatMap(
    draft => draft?.attachments.map(({id}) => id) ?? [],
  );

/** Removes the files that neither the diary nor a draft names any more. */
export function createSweeper(
  diary: Diary,
  own: OwnFiles,
  fetched: FetchedFiles,
  onSwept: (ids: string[]) => void,
) {
  const {store} = diary;
  const suspects = new Set<string>();
  let adding = 0;
  let stopped = false;

  const isInDiary = (id: string) => !!liveRecord(store.row('attachments', id));

  function isNeeded(id: string) {
    // A session that ends takes its drafts out of memory, but not off the disk.
    if (useDiaryStore.getState().diary?.store !== store) return true;
    if (isInDiary(id) || idsIn(useDraftStore.getState().drafts).includes(id))
      return true;
    // Its record may be about to be written, so it is judged afterwards.
    if (adding) suspects.add(id);
    return adding > 0;
  }

  const report = (error: unknown) =>
    stopped || reportFailure('Deleted media is still on this device.')(error);

  function sweep(ids: string[], fetchedNames: string[] = []) {
    if (ids.length) own.discard(ids, isNeeded).then(() => onSwept(ids), report);
    if (fetchedNames.length) fetched.forget(fetchedNames).catch(report);
  }

  /** The server let it go before it heard of the restore, but the file is here. */
  const canReturn = (row: Row, {id, entryId}: Attachment) =>
    row.restored && own.get(id) && liveRecord(store.row('entries', entryId));

  function followDiary(changes: Committed[]) {
    const gone: Attachment[] = [];
    for (const {collection, id, before} of changes) {
      if (collection !== 'attachments' || !before || isInDiary(id)) continue;
      const attachment = liveRecord(before as Row<'attachments'>);
      if (attachment && canReturn(before, attachment))
        diary
          .put('attachments', [{...attachment, remotePath: null}])
          .catch(reportFailure('A photo or video was not restored.'));
      else if (attachment) gone.push(attachment);
    }
    sweep(
      gone.map(({id}) => id),
      gone.flatMap(each => VARIANTS.map(variant => fileName(each, variant))),
    );
  }

  const ends = [
    store.subscribe(followDiary),
    useDraftStore.subscribe((now, before) => {
      const kept = idsIn(now.drafts);
      sweep(idsIn(before.drafts).filter(id => !kept.includes(id)));
    }),
  ];

  return {
    /** For what a crash left behind. What cannot be read may name any file. */
    sweepOrphans(ownIds: string[], fetchedNames: string[]) {
      if (store.damagedPages.length || useDraftStore.getState().unreadable)
        return;
      sweep(
        ownIds.filter(id => !isInDiary(id)),
        fetchedNames.filter(name => !isInDiary(idOfFile(name) ?? '')),
      );
    },

    async whileAdding<T>(work: () => Promise<T>) {
      adding++;
      try {
        return await work();
      } finally {
        if (!--adding) {
          sweep([...suspects]);
          suspects.clear();
        }
      }
    },

    /** Files were made for it. They go if no record or draft has come of it. */
    suspect: (id: string) => void suspects.add(id),

    stop() {
      stopped = true;
      ends.forEach(end => end());
    },
  };
}
