import type {Omission} from '@/domain/import/found';
import type {Account} from '@/services/account/openAccount';

/** What the diarist has written that no selection of this device's entries holds. */
export function listAbsent(
  {diary, view, sync, drafts, walks}: Account,
  wholeDiary: boolean,
) {
  const {firstPull, damaged} = sync.state.getState();
  const {versions} = view.state.getState();
  const unsaved =
    walks.state.getState().recording || drafts.listChanged().length;
  const absent: Omit<Omission, 'kind'>[] = [];
  if (firstPull !== 'done' || damaged || diary.store.unreadable().length)
    absent.push({
      name: 'Any entries that are only in your backup',
      cause:
        'This device may not hold the whole diary yet. Sync, and export again.',
    });
  if (wholeDiary && unsaved)
    absent.push({
      name: 'An unsaved entry or walk',
      cause: 'Save it, and export again.',
    });
  if (wholeDiary && (versions.length || diary.listDeleted().length))
    absent.push({
      name: 'Earlier versions and Recently deleted',
      cause: 'Restore what you want to keep, and export again.',
    });
  return absent.map((words): Omission => ({kind: 'note', ...words}));
}
