import {createStore} from 'zustand';

import {NO_FILTER, type SearchFilter} from '@/domain/search/filter';
import {Searcher} from '@/domain/search/searcher';
import type {Timeline} from '@/domain/timeline';

import {createAccountStore} from './accountStore';
import {selectGroup, useDiaryStore} from './diaryStore';

const initialSearch = () => ({
  filter: NO_FILTER,
  view: 'list' as 'list' | 'map',
  searcher: new Searcher(),
});

export const useSearchStore = createAccountStore(initialSearch, ({view}) => {
  const search = createStore(initialSearch);
  // A deleted group's id stays on its entries, so a filter must let go of it.
  view.state.subscribe(diary => {
    const {filter} = search.getState();
    const groupIds = filter.groupIds.filter(id => selectGroup(id)(diary));
    if (groupIds.length < filter.groupIds.length)
      search.setState({filter: {...filter, groupIds}});
  });
  return search;
});

const {getState, setState} = useSearchStore;

export const changeFilter = (patch: Partial<SearchFilter>) =>
  setState({filter: {...getState().filter, ...patch}});

export const clearFilter = () => setState({filter: NO_FILTER});

export const showResultsAs = (view: 'list' | 'map') => setState({view});

/** Every match of the current filter, at once. */
export function searchResults(): Timeline {
  const {filter, searcher} = getState();
  return searcher
    .begin(useDiaryStore.getState().entries, filter)
    .advance(Infinity).matches;
}
