import {liveRecord} from '@/domain/rows';
import {hereAndNow} from '@/services/device';
import type {Diary} from '@/services/diary/diary';
import {useDiaryStore} from '@/store/diaryStore';
import {reportFailure} from '@/store/noticeStore';
import {useSessionStore} from '@/store/sessionStore';
import {syncNow} from '@/store/sync';

import {SAMPLE_EMAIL} from '../testLogins';
import {sampleEntries, sampleGroups} from './records';

async function fill(diary: Diary) {
  const {uid} = diary.store;
  const {occurredAt: now, localDate: today} = hereAndNow();
  const entries = sampleEntries(uid, now, today);
  // As an import, it duplicates nothing, undoes no edit and revives nothing.
  await diary.addImported('groups', sampleGroups(uid, now));
  await diary.addImported('entries', entries);
  await syncNow();
  if (useDiaryStore.getState().diary !== diary) return;

  const anniversaries = entries
    .filter(({localDate}) => localDate.slice(5) === today.slice(5))
    .flatMap(({id, occurredAt, tzOffsetMin, localDate, lastDate}) => {
      const stored = liveRecord(diary.store.row('entries', id));
      return stored && stored.localDate !== localDate
        ? {...stored, occurredAt, tzOffsetMin, localDate, lastDate}
        : [];
    });
  await diary.put('entries', anniversaries);
}

/** Fills the sample login's diary each time it opens. */
export function fillSampleDiary() {
  useDiaryStore.subscribe(({diary}, before) => {
    const isSample = useSessionStore.getState().account?.email === SAMPLE_EMAIL;
    if (diary && diary !== before.diary && isSample)
      fill(diary).catch(reportFailure('The sample diary was not filled.'));
  });
}
