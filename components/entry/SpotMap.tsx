import {router} from 'expo-router';
import {useMemo} from 'react';

import BottomBar from '@/components/common/BottomBar';
import Button from '@/components/common/Button';
import MapCanvas from '@/components/map/MapCanvas';
import type {PlacedEntry} from '@/domain/entry';
import {atZoom, ZOOM} from '@/domain/map/camera';
import {decodeRoute} from '@/domain/walks/route';
import {flyTo} from '@/store/mapStore';

/** One entry's pin and route, on a map that can be moved. */
export default function SpotMap({entry}: {entry: PlacedEntry}) {
  const shapes = useMemo(() => {
    const segments = decodeRoute(entry.route);
    return {
      pins: [entry],
      lines: segments.length ? [{segments, mood: entry.mood}] : [],
      framing:
        entry.kind === 'city'
          ? atZoom(entry, ZOOM.town)
          : {fit: [entry, ...segments.flat()]},
    };
  }, [entry]);

  return (
    <>
      <MapCanvas label="Map around this entry" {...shapes} />
      <BottomBar className="px-4 py-3">
        <Button
          look="plain"
          icon="map-outline"
          label="Show with my other entries"

          onPress={() => {
            flyTo(entry);
            router.dismissTo('/');
          }}
        />
      </BottomBar>
    </>
  );
}
