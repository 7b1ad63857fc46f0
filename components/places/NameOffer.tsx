import {memo} from 'react';

import Button from '@/components/common/Button';
import {SAME_SPOT_M} from '@/domain/nearby';
import {
  namedByDiarist,
  nameToOffer,
  sameSpotAndName,
} from '@/domain/places/naming';
import type {Entry} from '@/domain/records';
import {useEntriesNear} from '@/hooks/useEntriesNear';
import {haptics} from '@/services/haptics';
import {changeEntry} from '@/store/draftStore';

/** Offers what the diarist last called this spot. */
function NameOffer({entry}: {entry: Entry}) {
  const near = useEntriesNear(entry.lat, entry.lng, SAME_SPOT_M);
  const name = nameToOffer(entry, near);
  if (!name) return null;
  return (
    <Button
      look="link"
      icon="history"
      label={`Call it “${name}” again`}
      className="-my-2 max-w-full self-start px-3"
      onPress={() => {
        haptics.select();
        changeEntry(entry.id, namedByDiarist(name));
      }}
    />
  );
}

export default memo(NameOffer, (a, b) => sameSpotAndName(a.entry, b.entry));
