import {useEffect, useMemo} from 'react';

import LinkLine from '@/components/common/LinkLine';
import {SAME_SPOT_M} from '@/domain/nearby';
import {setOwnName} from '@/domain/places/naming';
import {
  applyUsualName,
  findUsualName,
  nameToOffer,
} from '@/domain/places/ownNames';
import {useDraft, useEntryFields} from '@/hooks/editor/useDraft';
import {useEntriesNear} from '@/hooks/places/useEntriesNear';
import {haptics} from '@/services/haptics';
import {changeEntry, reviseDraft} from '@/store/draftStore';
import {useWritingStore} from '@/store/writingStore';

/** Gives a new entry the spot's usual name, or else offers what it was last called. */
export default function NameOffer() {
  const {id, lat, lng, kind} = useEntryFields('lat', 'lng', 'kind');
  const near = useEntriesNear(lat, lng, SAME_SPOT_M);

  const usual = useMemo(
    () => near && findUsualName({lat, lng, kind}, near),
    [lat, lng, kind, near],
  );
  // Until then the pin is a guess, and a quick Save would keep the wrong name.
  const isPlaced = useWritingStore(state => state.locating?.id !== id);
  const isDue = useDraft(
    draft => isPlaced && draft.isNew && (draft.usualName ?? null) !== usual,
  );
  useEffect(() => {
    if (isDue && usual !== undefined)
      reviseDraft(id, draft => applyUsualName(draft, usual));
  }, [id, isDue, usual]);

  const named = useEntryFields('placeName', 'autoNamed');
  const name = kind !== 'city' && near && nameToOffer(named, near);
  return name ? (
    <LinkLine
      icon="map-marker-check-outline"
      label={`Call it “${name}” again`}
      onPress={() => {
        haptics.select();
        changeEntry(id, setOwnName(name));
      }}
    />
  ) : null;
}
