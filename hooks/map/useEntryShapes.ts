import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';

import type {Timeline} from '@/domain/timeline';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {createShapeFeed, type EntryShapes} from '@/services/map/entryShapes';

/** Follows a loaded diary's entries a moment behind, and only while its screen is in front. */
export function useEntryShapes(entries: Timeline) {
  const loading = useDiaryIsLoading();
  const [shapes, setShapes] = useState<EntryShapes>();
  const [follow] = useState(() => createShapeFeed(setShapes));
  useFocusEffect(
    useCallback(() => {
      if (!loading) follow(entries);
      return () => follow(null);
    }, [entries, loading, follow]),
  );
  return shapes;
}
