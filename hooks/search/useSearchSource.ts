import {useIsFocused} from 'expo-router';
import {useShallow} from 'zustand/react/shallow';

import type {SearchSource} from '@/domain/search/filter';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useDiaryStore} from '@/store/diaryStore';

const NOTHING_YET: SearchSource = {
  entries: [],
  groups: [],
  albums: new Map(),
};

/**
 * A new object for each change that can alter the results. Every upload changes
 * the albums, so unless photos matter, the map that changes in place stands in.
 */
export function useSearchSource(followsPhotos: boolean): SearchSource {
  const isFocused = useIsFocused();
  const source = useDiaryStore(
    useShallow(({entries, groups, attachments, albums}) =>
      isFocused
        ? {entries, groups, albums: followsPhotos ? albums : attachments}
        : undefined,
    ),
  );
  return useLastDefined(source) ?? NOTHING_YET;
}
