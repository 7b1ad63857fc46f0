import {memo, useMemo} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import {hasPlace} from '@/domain/entry';
import {ZOOM} from '@/domain/map/camera';
import type {Pin} from '@/domain/map/features';
import type {Entry} from '@/domain/records/schemas';
import {decodeRoute} from '@/domain/walks/route';
import {useScreenOpened} from '@/hooks/common/useScreenOpened';

import MapCanvas from './MapCanvas';

/** So that the smallest map does not cut the pin at the end of a route. */
const PIN_ROOM = {top: 26, right: 26, bottom: 26, left: 26};

const Picture = memo(function Picture({
  lat,
  lng,
  mood,
  kind,
  route,
}: Pin & Pick<Entry, 'route'>) {
  const opened = useScreenOpened();
  const segments = useMemo(
    () => decodeRoute(opened ? route : null),
    [opened, route],
  );
  const zoom = kind === 'city' ? ZOOM.town : ZOOM.district;
  const framing = useMemo(
    () =>
      segments.length
        ? {fit: [{lat, lng}, ...segments.flat()], clear: PIN_ROOM}
        : {lat, lng, zoom},
    [lat, lng, segments, zoom],
  );

  return opened ? (
    <MapCanvas
      still
      label="Map of this place"
      framing={framing}
      pins={[{lat, lng, mood, kind}]}
      lines={segments.length ? [{segments, mood}] : undefined}
    />
  ) : (
    <View className="flex-1 items-center justify-center">
      {!route && <MoodBadge mood={mood} size={32} />}
    </View>
  );
});

type Props = {
  entry: Pick<Entry, 'lat' | 'lng' | 'mood' | 'kind' | 'route'>;
  onPress?(): void;
  /** What a press does. */
  label?: string;
  className?: string;
};

export default function MiniMap({
  entry,
  onPress,
  label,
  className = 'h-28',
}: Props) {
  if (!hasPlace(entry)) return null;
  const {lat, lng, mood, kind} = entry;
  return (
    <View className={`overflow-hidden rounded-card bg-field ${className}`}>
      <Picture
        {...{lat, lng, mood, kind}}
        route={kind === 'walk' ? entry.route : null}
      />
      {/* Covers all but the credits, which must stay within reach. */}
      {onPress && (
        <Tap
          aria-label={label}
          onPress={() => onPress()}
          className="absolute inset-x-0 bottom-0 top-6 active:bg-field"
        />
      )}
    </View>
  );
}
