import {router} from 'expo-router';
import {memo} from 'react';
import {Keyboard, Text} from 'react-native';

import Icon from '@/components/common/Icon';
import LinkLine from '@/components/common/LinkLine';
import Tap from '@/components/common/Tap';
import {otherVisits, type Visit} from '@/domain/nearby';
import {useDeferredTimeline} from '@/hooks/timeline/useTimeline';

import {describeVisits} from './describeVisits';

type Props = Visit & {
  /** One line, for the editor's header. */
  compact?: boolean;
};

/** Nothing, unless the diarist has written at this spot on another day. */
export default memo(function HereBefore({compact, ...visit}: Props) {
  const others = otherVisits(useDeferredTimeline() ?? [], visit);
  if (!others.length) return null;
  const label = describeVisits(others, visit.localDate);

  function open() {
    Keyboard.dismiss();
    router.push({pathname: '/here/[id]', params: {id: visit.id}});
  }

  if (compact) return <LinkLine icon="history" label={label} onPress={open} />;
  return (
    <Tap
      aria-label={label}
      className="flex-row items-center gap-3 rounded-xl bg-wash px-3 py-2.5"
      onPress={open}
    >
      <Icon name="map-clock-outline" tone="accent" />
      <Text className="flex-1 text-label text-ink">{label}</Text>
      <Icon name="chevron-right" size={20} tone="soft" />
    </Tap>
  );
});
