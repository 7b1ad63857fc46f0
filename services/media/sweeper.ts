import {fileName, idOfFile, VARIANTS} from '@/domain/media/names';
import {isSoundRow} from '@/domain/records/damage';
import {liveRecord, type Row} from '@/domain/records/rows';
import type {Attachment} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';
import type {Committed} from '@/services/diary/localStore';
import type {Drafts, DraftsState} from '@/services/drafts/openDrafts';

import type {FetchedFiles} from './fetchedFiles';
import type {OwnFiles} from './ownFiles';

type Parts = {
  drafts: Drafts;
  own: OwnFiles;
  fetched: FetchedFiles;
  onSwept(id: string): void;
};

const attachmentIdsIn = ({drafts}: DraftsState) =>
  Object.values(drafts).flatMap(
    draft => draft?.attachments.map(({id}) => id) ?? [],
  );

/** Removes the files that neither the diary nor a draft names any more. */
export function createSweeper(
  {diary, report}: AccountContext,
  {drafts, own, fetched, onSwept}: Parts,
) {
  const {store} = diary;
  const undecided = new Set<string>();
  let adding = 0;

  const isInDiary = (id: string) => !!store.record('attachments', id);

  function isNeeded(id: string) {
    if (isInDiary(id) || attachmentIdsIn(drafts.state.getState()).includes(id))
      return true;
    // Its record may be about to be written, so it is judged afterwards.
    if (adding) undecided.add(id);
    return adding > 0;
  }

  function sweep(ids: string[], fetchedNames: string[] = []) {
    const reportFailure = report('Deleted media is still on this device.');
    if (ids.length)
      own
        .discard(ids, isNeeded)
        .then(() => ids.forEach(onSwept), reportFailure);
    if (fetchedNames.length) fetched.forget(fetchedNames).catch(reportFailure);
  }

  /** The server let it go before it heard of the restore, but the file is here. */
  const canReturn = (row: Row, {id, entryId}: Attachment) =>
    row.restored && own.get(id) && store.record('entries', entryId);

  function followDiary(changes: Committed[]) {
    const gone: Attachment[] = [];
    for (const {collection, id, before} of changes) {
      if (collection !== 'attachments' || !before || isInDiary(id)) continue;
      // A damaged row has gone only until it is fetched again.
      if (!isSoundRow(collection, before)) continue;
      const attachment = liveRecord(before as Row<'attachments'>);
      if (attachment && canReturn(before, attachment))
        diary
          .put('attachments', [{...attachment, remotePath: null}])
          .catch(report('A photo or video was not restored.'));
      else if (attachment) gone.push(attachment);
    }
    sweep(
      gone.map(({id}) => id),
      gone.flatMap(each => VARIANTS.map(variant => fileName(each, variant))),
    );
  }

  store.subscribe(followDiary);
  drafts.state.subscribe((now, before) => {
    const staying = attachmentIdsIn(now);
    sweep(attachmentIdsIn(before).filter(id => !staying.includes(id)));
  });

  return {
    /** For what a crash left behind. What cannot be read may name any file. */
    sweepOrphans() {
      if (store.damage.length || drafts.state.getState().unreadable) return;
      sweep(
        own.all().flatMap(({id}) => (isInDiary(id) ? [] : id)),
        fetched.names().filter(name => !isInDiary(idOfFile(name) ?? '')),
      );
    },

    async whileAdding<T>(work: () => Promise<T>) {
      adding++;
      try {
        return await work();
      } finally {
        if (!--adding) {
          sweep([...undecided]);
          undecided.clear();
        }
      }
    },

    /** Files were made for it. They go if no record or draft has come of it. */
    sweepLater: (id: string) => void undecided.add(id),
  };
}

export type Sweeper = ReturnType<typeof createSweeper>;
