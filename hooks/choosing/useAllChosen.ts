import type {Entry} from '@/domain/records/schemas';
import {useChoiceStore} from '@/store/choiceStore';
import {useDiaryStore} from '@/store/diaryStore';

/** Whether some entries are chosen, and this is true of them all. */
export function useAllChosen(test: (entry: Entry) => boolean) {
  const chosen = useChoiceStore(state => state.chosen);
  return useDiaryStore(({findEntry}) => {
    for (const id of chosen ?? []) {
      const entry = findEntry(id);
      if (entry && !test(entry)) return false;
    }
    return !!chosen?.size;
  });
}
