import type {Version} from '@/domain/records/schemas';
import {lastWritten, type DeletedItem} from '@/domain/sync/recentlyDeleted';
import type {Diary} from '@/services/diary/diary';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {showEntry} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {confirmLoss} from '@/store/dialogStore';
import {notify, reportFailure} from '@/store/noticeStore';

type Command = (diary: Diary) => Promise<void>;

const restoreAndNotify = (
  command: Command,
  notice: Parameters<typeof notify>[0],
) =>
  command(currentAccount().diary).then(() => {
    haptics.succeed();
    notify(notice);
  }, reportFailure('Not restored.'));

async function askAndDelete(what: string, command: Command) {
  const confirmed = await confirmLoss({
    title: `Delete ${what} for good?`,
    message:
      'Nothing of it stays on any of your devices, or in your backup. This cannot be undone.',
    proceed: 'Delete',
    stay: 'Keep',
  });
  if (confirmed)
    await command(currentAccount().diary).catch(reportFailure('Not deleted.'));
}

export const restoreEarlierVersion = ({id}: Version) =>
  restoreAndNotify(diary => diary.restoreVersions([id]), {
    message: 'Restored. What it replaced is under Earlier versions.',
  });

export const deleteEarlierVersion = ({id}: Version) =>
  askAndDelete('this version', diary => diary.deleteVersions([id]));

export function restoreDeleted(item: DeletedItem) {
  const entryId = item.attachment?.entryId ?? item.id;
  return restoreAndNotify(
    diary =>
      item.attachment
        ? diary.restoreAttachment(item.id)
        : diary.restoreVersions([lastWritten(item.versions).id]),
    {
      message: 'Restored.',
      action: {label: 'Open', onPress: () => showEntry(entryId)},
    },
  );
}

export const askToDeleteForGood = (items: DeletedItem[]) =>
  askAndDelete(
    items.length > 1
      ? formats.count(items.length, 'item')
      : `this ${items[0].attachment?.kind ?? 'entry'}`,
    diary => diary.deleteForGood(items),
  );
