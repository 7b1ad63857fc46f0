import {createEntry} from '@/domain/entry';
import type {Entry} from '@/domain/records';
import {liveRecord} from '@/domain/rows';
import {asWalk} from '@/domain/walks/drawing';
import {joinLegs, lengthsOf, type Recording} from '@/domain/walks/recording';
import {
  clearRecording,
  restoreRecording,
  watchRecording,
} from '@/services/walks/recorder';
import {readFullLegs} from '@/services/walks/recordingStorage';

import {createAccountStore} from './createAccountStore';
import {currentDiary} from './diaryStore';
import {changeEntry, draftEdit, getDraft, keepDraft} from './draftStore';
import {reportFailure} from './noticeStore';
import {currentUid} from './sessionStore';

/** The walk that is being recorded, or is paused. */
export const useRecordingStore = createAccountStore<{
  recording: Recording | null;
}>(() => ({recording: null}));

/** Returns its own end. */
export function openRecording(uid: string) {
  const onFailure = reportFailure('Your walk is not being recorded.');
  const close = watchRecording(uid, {
    onChange: recording => useRecordingStore.setState({recording}),
    onFailure,
  });
  restoreRecording(uid).catch(onFailure);
  return close;
}

async function saveAsEntry(
  {id, started}: Recording,
  walkOf: (entry: Entry) => Partial<Entry>,
) {
  const diary = await currentDiary();
  const stored = () => liveRecord(diary.store.row('entries', id));
  const entry =
    stored() ??
    createEntry({
      id,
      userId: diary.store.uid,
      createdAt: Date.now(),
      ...started,
    });
  const walk = {...entry, ...walkOf(entry)};
  await diary.saveEntry(walk, stored() ?? null);
  draftEdit(stored() ?? walk);
}

/**
 * Leaves a draft of the walk under the recording's id. Unless its editor is
 * open, the walk is saved first, so that no Cancel can lose an afternoon.
 */
export async function keepRecording(recording: Recording) {
  const uid = currentUid();
  const {id, fullLegs, leg} = recording;
  const segments = joinLegs([...(await readFullLegs(uid, fullLegs)), leg]);
  const walkOf = (entry: Entry) =>
    asWalk(entry, segments, lengthsOf(recording).riddenM);
  const draft = getDraft(id);
  if (draft) {
    changeEntry(id, walkOf(draft.entry));
    await keepDraft(id);
  } else await saveAsEntry(recording, walkOf);
  await clearRecording(uid);
}
