import type {DiaryState} from '@/services/diary/diaryView';

import type {Account} from './openAccount';

function sortFiles({attachments, findEntry}: DiaryState) {
  const files = {sent: 0, unsentIds: [] as string[]};
  attachments.forEach((own, entryId) => {
    if (!findEntry(entryId)) return;
    for (const {id, remotePath} of own)
      if (remotePath) files.sent++;
      else files.unsentIds.push(id);
  });
  return files;
}

/** Several rows ask at each drawing, so the photos are gone over once for each state of the diary. */
const sorted = new WeakMap<DiaryState, ReturnType<typeof sortFiles>>();

/** What the backup is known to hold of the diary, leaving out Recently deleted. */
export function countBackedUp({diary, view, media}: Account) {
  const shown = view.state.getState();
  const files = sorted.get(shown) ?? sortFiles(shown);
  sorted.set(shown, files);
  const {pending, error} = diary.store.unsynced;
  const waiting = [...pending.entries.keys(), ...error.entries.keys()];
  const {unsent} = media.state.getState();
  return {
    entries: shown.entries.length - waiting.filter(shown.findEntry).length,
    files: files.sent,
    filesElsewhere: files.unsentIds.filter(id => !unsent.has(id)).length,
  };
}
