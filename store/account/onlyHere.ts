import {dormancyCutoff} from '@/domain/account/dormancy';
import {isChanged} from '@/domain/draft';
import {byCollection} from '@/services/diary/unsyncedIndex';
import {formats} from '@/services/formats';
import {readRecording} from '@/services/walks/recordingStorage';

import {currentDiary} from '../diaryStore';
import {useDraftStore} from '../draftStore';
import {countMediaOnlyHere} from '../media/mediaSession';
import {useSyncStore} from '../syncStore';

/** Rows marked as synced say nothing once the server may have let them go. */
function backupMayBeGone() {
  const {halt, lastSyncedAt} = useSyncStore.getState();
  const now = Date.now();
  return (
    halt === 'diary-removed' ||
    (lastSyncedAt ?? now) <= dormancyCutoff('removal', now)
  );
}

/** What signing out would lose, as phrases such as "2 entries". */
export async function listOnlyHere() {
  const {store} = await currentDiary();
  const unsent = await countMediaOnlyHere();
  const recording = await readRecording(store.uid);
  const {drafts, unreadable} = useDraftStore.getState();
  const changed = Object.values(drafts).filter(one => one && isChanged(one));
  const gone = backupMayBeGone();
  const rows = gone
    ? byCollection(collection => store.records(collection).length)
    : store.unsynced.counts();
  const media = gone ? rows.attachments : unsent;

  const counts: Parameters<typeof formats.count>[] = [
    [rows.entries, 'entry', 'entries'],
    [media, 'photo or video', 'photos or videos'],
    [changed.length, 'draft'],
    [rows.groups, 'group'],
    [recording ? 1 : 0, 'recorded walk'],
    // These mostly come with an entry or a photo, which is counted already.
    [rows.entries + media ? 0 : rows.versions + rows.attachments, 'change'],
    [store.damagedPages.length + Number(unreadable), 'unreadable page'],
  ];
  return counts
    .filter(([amount]) => amount > 0)
    .map(count => formats.count(...count));
}
