import {router} from 'expo-router';

import type {Version} from '@/domain/records';
import type {Committed} from '@/services/diary/localStore';
import {markRead} from '@/services/diary/restore';
import {showEntry} from '@/services/navigation';

import {currentDiary, selectEntry, useDiaryStore} from './diaryStore';
import {notify, reportFailure} from './noticeStore';

type DiaryState = ReturnType<typeof useDiaryStore.getState>;

/** The newest conflict that the diarist has not looked at or dismissed. */
export const selectUnreadVersion = ({versions, diary}: DiaryState) =>
  versions.find(({id}) => diary?.store.row('versions', id)?.unread);

export function dismissConflicts(entryId: string) {
  const ids = useDiaryStore
    .getState()
    .versions.flatMap(({id, entry}) => (entry.id === entryId ? id : []));
  currentDiary()
    .then(diary => markRead(diary, ids))
    .catch(reportFailure('That was not saved.'));
}

export const conflictNews = ({entry: {id}}: Version) => ({
  message: 'An entry was changed on two devices. Both versions are kept.',
  action: {
    label: 'Review',
    onPress() {
      dismissConflicts(id);
      if (selectEntry(id)(useDiaryStore.getState())) showEntry(id);
      else router.push('/settings/recently-deleted');
    },
  },
});

/** Tells of a conflict as it comes, over whichever screen is open. */
export function announceConflict(changes: Committed[]) {
  const news = changes.find(
    ({before, after}) => after?.unread && !before?.unread,
  );
  if (news?.after) notify(conflictNews(news.after.record as Version));
}
