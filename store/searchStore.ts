import {router} from 'expo-router';
import {createStore} from 'zustand';

import {
  isFiltering,
  NO_FILTER,
  NO_GROUP,
  type SearchFilter,
} from '@/domain/search/filter';
import {Searcher} from '@/domain/search/searcher';
import type {Timeline} from '@/domain/timeline';
import {formats} from '@/services/formats';
import {inSlices} from '@/services/slices';

import {createAccountStore} from './accountStore';
import {stopChoosing} from './choiceStore';
import {selectGroup, useDiaryStore} from './diaryStore';

type View = 'list' | 'photos' | 'map';

const initialSearch = () => ({
  filter: NO_FILTER,
  view: 'list' as View,
  searcher: new Searcher(formats.longMonth),
});

export const useSearchStore = createAccountStore(initialSearch, ({view}) => {
  const search = createStore(initialSearch);
  // A deleted group's id stays on its entries, so a filter must let go of it.
  view.state.subscribe(diary => {
    const {filter} = search.getState();
    const groupIds = filter.groupIds.filter(
      id => id === NO_GROUP || selectGroup(id)(diary),
    );
    if (groupIds.length < filter.groupIds.length)
      search.setState({filter: {...filter, groupIds}});
  });
  return search;
});

const {getState, setState} = useSearchStore;

export const changeFilter = (patch: Partial<SearchFilter>) =>
  setState({filter: {...getState().filter, ...patch}});

export const clearFilter = () => setState({filter: NO_FILTER});

export const showResultsAs = (view: View) => setState({view});

/** From any screen, and with no other filter. */
export function showSearch(filter: Partial<SearchFilter>) {
  stopChoosing();
  setState({filter: {...NO_FILTER, ...filter}, view: 'list'});
  router.dismissTo('/search');
}

/** A scan folds for itself. Done while the keyboard rises, it spares the first keystroke. */
export function prepareForTyping() {
  const {searcher, filter} = getState();
  const {corpus} = searcher.open(useDiaryStore.getState());
  void inSlices(
    corpus.timeline.keys(),
    position => corpus.textAt(position),
    () => getState().searcher === searcher && getState().filter === filter,
  );
}

/** Every match of the current filter, at once. */
export function searchResults(): Timeline {
  const {filter, searcher} = getState();
  const diary = useDiaryStore.getState();
  return isFiltering(filter)
    ? searcher.begin(diary, filter).advance(Infinity).matches
    : diary.entries;
}
