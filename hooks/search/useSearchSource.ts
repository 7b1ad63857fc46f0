import {useIsFocused} from 'expo-router';
import {useShallow} from 'zustand/react/shallow';

import type {SearchSource} from '@/domain/search/filter';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useDiaryStore} from '@/store/diaryStore';

const NOTHING_YET: SearchSource = {
  entries: [],
  groups: [],
  attachments: new Map(),
};

/**
 * A new object for each change that can alter the results. Every upload changes
 * the attachments, so they are followed only when photos matter.
 */
export function useSearchSource(followsPhotos: boolean): SearchSource {
  const isFocused = useIsFocused();
  const source = useDiaryStore(
    useShallow(({entries, groups, attachments, mediaRevision}) =>
      isFocused
        ? {entries, groups, attachments, at: followsPhotos && mediaRevision}
        : undefined,
    ),
  );
  return useLastDefined(source) ?? NOTHING_YET;
}
