import {useLocalSearchParams} from 'expo-router';

import {useDraftStore} from '@/store/draftStore';

/** For a screen that the editor opens: the draft that its address names. */
export function useDraftEntry() {
  const {id} = useLocalSearchParams<{id: string}>();
  return useDraftStore(state => state.drafts[id]?.entry);
}
