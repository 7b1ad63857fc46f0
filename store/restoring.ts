import type {Version} from '@/domain/records';
import {lastWritten, type DeletedItem} from '@/domain/sync/recentlyDeleted';
import type {Diary} from '@/services/diary/diary';
import {
  deleteForGood,
  restoreAttachment,
  restoreVersion,
} from '@/services/diary/restore';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {showEntry} from '@/services/navigation';

import {confirmLoss} from './dialogStore';
import {currentDiary} from './diaryStore';
import {notify, reportFailure} from './noticeStore';

type Work = (diary: Diary) => Promise<void>;

const restoring = (work: Work, notice: Parameters<typeof notify>[0]) =>
  currentDiary()
    .then(work)
    .then(() => {
      haptics.succeed();
      notify(notice);
    }, reportFailure('Not restored.'));

async function deleting(what: string, work: Work) {
  const confirmed = await confirmLoss({
    title: `Delete ${what} for good?`,
    message:
      'Nothing of it stays on any of your devices, or in your backup. This cannot be undone.',
    proceed: 'Delete',
    stay: 'Keep',
  });
  if (confirmed)
    await currentDiary().then(work).catch(reportFailure('Not deleted.'));
}

export const restoreEarlierVersion = ({id}: Version) =>
  restoring(diary => restoreVersion(diary, id), {
    message: 'Restored. What it replaced is under Earlier versions.',
  });

export const deleteEarlierVersion = ({id}: Version) =>
  deleting('this version', diary => diary.remove('versions', [id]));

export function restoreDeleted(item: DeletedItem) {
  const entryId = item.attachment?.entryId ?? item.id;
  return restoring(
    diary =>
      item.attachment
        ? restoreAttachment(diary, item.id)
        : restoreVersion(diary, lastWritten(item.versions).id),
    {
      message: 'Restored.',
      action: {label: 'Open', onPress: () => showEntry(entryId)},
    },
  );
}

export const eraseDeleted = (items: DeletedItem[]) =>
  deleting(
    items.length > 1
      ? formats.count(items.length, 'item')
      : `this ${items[0].attachment?.kind ?? 'entry'}`,
    diary => deleteForGood(diary, items),
  );
