import {router} from 'expo-router';
import {memo} from 'react';
import {Keyboard, Text} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {otherVisits, type Visit} from '@/domain/nearby';
import {useDeferredTimeline} from '@/hooks/timeline/useTimeline';

import {describeVisits} from './describeVisits';

/** Nothing, unless the diarist has written at this spot on another day. */
export default memo(function HereBefore(visit: Visit) {
  const others = otherVisits(useDeferredTimeline() ?? [], visit);
  if (!others.length) return null;
  const label = describeVisits(others, visit.localDate);
  return (
    <Tap
      aria-label={label}
      className="flex-row items-center gap-3 rounded-xl bg-wash px-3 py-2.5"
      onPress={() => {
        Keyboard.dismiss();
        router.push({pathname: '/here/[id]', params: {id: visit.id}});
      }}
    >
      <Icon name="map-clock-outline" tone="accent" />
      <Text className="flex-1 text-label text-ink">{label}</Text>
      <Icon name="chevron-right" size={20} tone="soft" />
    </Tap>
  );
});
