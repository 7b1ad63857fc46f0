import {useState} from 'react';

import {LIMITS} from '@/domain/limits';
import type {Entry} from '@/domain/records/schemas';
import {goBack, showEditor} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {confirmLoss} from '@/store/dialogStore';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';
import {draftEdit} from '@/store/draftStore';
import {reportFailure} from '@/store/noticeStore';

export function useEntryDetail(id: string) {
  const loading = useDiaryStore(state => state.status === 'loading');
  const stored = useDiaryStore(selectEntry(id));
  // Stays on show while the screen slides away.
  const [deleted, setDeleted] = useState<Entry>();
  const entry = stored ?? deleted;

  async function remove() {
    const confirmed = await confirmLoss({
      title: 'Delete this entry?',
      message: `You can restore it from Recently deleted for ${LIMITS.recentlyDeletedDays} days.`,
      proceed: 'Delete',
      stay: 'Keep it',
    });
    if (!confirmed) return;
    setDeleted(stored);
    await currentAccount().diary.deleteEntries([id]);
    goBack();
  }

  return {
    entry,
    loading,
    edit: () => entry && showEditor(draftEdit(entry)),
    remove: () => remove().catch(reportFailure('The entry was not deleted.')),
  };
}
