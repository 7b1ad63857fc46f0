import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';

import {hasPlace} from '@/domain/entry';
import type {Pin} from '@/domain/map/features';
import type {Point} from '@/domain/records/schemas';
import {haptics} from '@/services/haptics';
import {showEditor} from '@/services/navigation';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';
import {draftNewEntry, useDraftStore} from '@/store/draftStore';

const SAVED_PIN_MS = 4000;

/**
 * The pin of the entry being written. Once saved it stays raised for a while,
 * so that it shows at once, however long the clusters take to follow.
 */
export function useDraftPin() {
  const [dropped, setDropped] = useState<Pin>();
  const id = dropped?.id ?? '';
  const isDraft = useDraftStore(state => state.drafts[id] !== undefined);
  const saved = useDiaryStore(selectEntry(id));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!id || isDraft || !isFocused) return;
    const timer = setTimeout(() => setDropped(undefined), SAVED_PIN_MS);
    return () => clearTimeout(timer);
  }, [id, isDraft, isFocused]);

  function writeAt(point: Point) {
    const draftId = draftNewEntry(point);
    haptics.drop();
    setDropped({...point, id: draftId, mood: null, kind: 'moment'});
    showEditor(draftId);
  }

  const unsaved = isDraft ? dropped : undefined;
  return {pin: saved && hasPlace(saved) ? saved : unsaved, writeAt};
}
