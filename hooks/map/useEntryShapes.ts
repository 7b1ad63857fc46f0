import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';

import type {Timeline} from '@/domain/timeline';
import {createShapeFeed, type EntryShapes} from '@/services/map/entryShapes';

/** Follows the entries a moment behind, and only while its screen is in front. */
export function useEntryShapes(entries: Timeline) {
  const [shapes, setShapes] = useState<EntryShapes>();
  const [follow] = useState(() => createShapeFeed(setShapes));
  useFocusEffect(
    useCallback(() => {
      follow(entries);
      return () => follow(null);
    }, [entries, follow]),
  );
  return shapes;
}
