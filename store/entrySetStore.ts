import {
  resolveEntrySet,
  type EntrySet,
  type TitledEntries,
} from '@/domain/entrySet';
import {newestFirst, type Timeline} from '@/domain/timeline';
import type {DiaryState} from '@/services/diary/diaryView';
import {formats} from '@/services/formats';

import {createAccountStore} from './accountStore';
import {listTrips} from './atlasStore';
import {useDiaryStore} from './diaryStore';
import {searchResults, useSearchStore} from './searchStore';

/** More than there are ever screens open. */
const LISTS_HELD = 30;

/** `diary` is the timeline that the entries were taken from. */
type HeldList = TitledEntries & {key: number; diary: Timeline};

const useEntrySetStore = createAccountStore(() => ({lists: [] as HeldList[]}));

/** Makes a set of any entries, which are newest first. It follows their edits. */
export function holdEntries(title: string, entries: Timeline): EntrySet {
  const {lists} = useEntrySetStore.getState();
  const key = (lists[0]?.key ?? 0) + 1;
  const diary = useDiaryStore.getState().entries;
  useEntrySetStore.setState({
    lists: [{key, title, entries, diary}, ...lists].slice(0, LISTS_HELD),
  });
  return `list:${key}`;
}

function readList(key: string) {
  const {entries: diary, findEntry} = useDiaryStore.getState();
  const list = useEntrySetStore
    .getState()
    .lists.find(held => String(held.key) === key);
  if (!list || list.diary === diary) return list;
  if (list.entries === list.diary) return {title: list.title, entries: diary};
  const entries = list.entries.flatMap(({id}) => findEntry(id) ?? []);
  return {title: list.title, entries: entries.sort(newestFirst)};
}

/** A set's title and entries, as the diary is now. */
export function readEntrySet(
  set: EntrySet,
  {
    entries: timeline,
    groups,
  }: Pick<DiaryState, 'entries' | 'groups'> = useDiaryStore.getState(),
) {
  return resolveEntrySet(set, {
    timeline,
    groups,
    formats,
    trips: () => listTrips(timeline),
    list: readList,
    search: () => ({
      title: useSearchStore.getState().filter.text.trim() || 'From my diary',
      entries: searchResults(),
    }),
  });
}
