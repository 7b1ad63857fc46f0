import {NO_FILTER, type SearchFilter} from '@/domain/search/filter';
import {Searcher} from '@/domain/search/searcher';
import type {Timeline} from '@/domain/timeline';

import {createAccountStore} from './createAccountStore';
import {selectGroup, useDiaryStore} from './diaryStore';

export const useSearchStore = createAccountStore(() => ({
  filter: NO_FILTER,
  view: 'list' as 'list' | 'map',
  searcher: new Searcher(),
}));

export const changeFilter = (patch: Partial<SearchFilter>) =>
  useSearchStore.setState(({filter}) => ({filter: {...filter, ...patch}}));

export const clearFilter = () => useSearchStore.setState({filter: NO_FILTER});

/** Every match of the current filter, at once. */
export function searchResults(): Timeline {
  const {filter, searcher} = useSearchStore.getState();
  return searcher
    .begin(useDiaryStore.getState().entries, filter)
    .advance(Infinity).matches;
}

// A deleted group's id stays on its entries, so a filter must let go of it.
useDiaryStore.subscribe(diary => {
  const {groupIds} = useSearchStore.getState().filter;
  const living = groupIds.filter(id => selectGroup(id)(diary));
  if (living.length < groupIds.length) changeFilter({groupIds: living});
});
