import {memo} from 'react';
import {Text} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {SAME_SPOT_M} from '@/domain/nearby';
import {setOwnName, nameToOffer, sameSpotAndName} from '@/domain/places/naming';
import type {Entry} from '@/domain/records/schemas';
import {useEntriesNear} from '@/hooks/places/useEntriesNear';
import {haptics} from '@/services/haptics';
import {changeEntry} from '@/store/draftStore';

/** Offers what the diarist last called this spot. */
function NameOffer({entry}: {entry: Entry}) {
  const near = useEntriesNear(entry.lat, entry.lng, SAME_SPOT_M);
  const name = nameToOffer(entry, near);
  if (!name) return null;
  return (
    <Tap
      className="-my-2 max-w-full flex-row items-center gap-2 self-start px-3"
      onPress={() => {
        haptics.select();
        changeEntry(entry.id, setOwnName(name));
      }}
    >
      <Icon name="history" size={20} tone="accent" />
      <Text
        className="shrink text-label font-semibold text-accent"
        numberOfLines={2}
      >
        Call it “{name}” again
      </Text>
    </Tap>
  );
}

export default memo(NameOffer, (a, b) => sameSpotAndName(a.entry, b.entry));
