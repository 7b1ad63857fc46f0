import {useIsFocused} from 'expo-router';
import {useDeferredValue} from 'react';

import type {Timeline} from '@/domain/timeline';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useDiaryStore} from '@/store/diaryStore';

const NOTHING_YET: Timeline = [];

/** The diary's entries. A screen that is out of sight hears of no change. */
export function useTimeline() {
  const isFocused = useIsFocused();
  const entries = useDiaryStore(state =>
    isFocused ? state.entries : undefined,
  );
  return useLastDefined(entries) ?? NOTHING_YET;
}

/** For work on every entry: null until the screen has been drawn without it. */
export const useDeferredTimeline = () =>
  useDeferredValue<Timeline | null>(useTimeline(), null);

export const useDiaryIsLoading = () =>
  useDiaryStore(state => state.status === 'loading');

export const useDiaryIsEmpty = () =>
  useDiaryStore(({status, entries}) => status !== 'loading' && !entries.length);
