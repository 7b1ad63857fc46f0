import {router} from 'expo-router';

import type {Attachment, Entry, Version} from '@/domain/records/schemas';
import {initialDiaryState, type DiaryState} from '@/services/diary/diaryView';

import {createAccountStore, currentAccount} from './accountStore';
import {reportFailure} from './noticeStore';

/** What the local store holds, shaped for screens. It follows every commit. */
export const useDiaryStore = createAccountStore(
  initialDiaryState,
  ({view}) => view.state,
);

const NONE: readonly Attachment[] = [];

export const selectEntry = (id: string) => (state: DiaryState) =>
  state.findEntry(id);

export const selectAttachments = (entryId: string) => (state: DiaryState) =>
  state.attachments.get(entryId) ?? NONE;

/** A deleted group's id stays on its entries, and reads as no group. */
export const selectGroup = (id: string | null) => (state: DiaryState) =>
  state.groups.find(group => group.id === id);

/** Flips it as it is when the commit runs, so that two quick taps cancel out. */
export const toggleEntryFlag = (id: string, flag: 'starred' | 'resurface') =>
  currentAccount()
    .diary.changeEntries([id], (entry: Entry) => ({[flag]: !entry[flag]}))
    .catch(reportFailure('The entry was not changed.'));

export const dismissConflicts = (entryId: string) =>
  void currentAccount()
    .diary.dismissConflicts([entryId])
    .catch(reportFailure('That was not saved.'));

export const describeConflict = ({id: version, entry: {id}}: Version) => ({
  message: 'An entry was changed on two devices. Both versions are kept.',
  action: {
    label: 'Review',
    onPress() {
      dismissConflicts(id);
      router.push(
        useDiaryStore.getState().findEntry(id)
          ? {pathname: '/entry/[id]', params: {id, version}}
          : {pathname: '/settings/recently-deleted', params: {entry: id}},
      );
    },
  },
});
