import {useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {hasPlace} from '@/domain/entry';
import type {Pin} from '@/domain/map/features';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';
import {useDraftStore} from '@/store/draftStore';
import {lowerBegunPin, useWritingStore} from '@/store/writingStore';

const SAVED_PIN_MS = 4000;

/**
 * The pin of the entry being written. Once saved it stays raised for a while,
 * so that it shows at once, however long the clusters take to follow.
 */
export function useDraftPin() {
  const id = useWritingStore(state => state.begunId) ?? '';
  const isDraft = useDraftStore(state => state.drafts[id] !== undefined);
  const unsaved = useDraftStore(
    useShallow(({drafts}): Pin | undefined => {
      const entry = drafts[id]?.entry;
      return entry && hasPlace(entry)
        ? {id, lat: entry.lat, lng: entry.lng, mood: null, kind: 'moment'}
        : undefined;
    }),
  );
  const saved = useDiaryStore(selectEntry(id));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!id || isDraft || !isFocused) return;
    const timer = setTimeout(lowerBegunPin, SAVED_PIN_MS);
    return () => clearTimeout(timer);
  }, [id, isDraft, isFocused]);

  return saved && hasPlace(saved) ? saved : unsaved;
}
