import {useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import MapFrame from '@/components/map/MapFrame';
import type {MapWindow} from '@/domain/map/camera';
import {collectionOf, lineFeature, stopFeature} from '@/domain/map/features';
import type {Entry} from '@/domain/records/schemas';
import {frameReading, stopAt} from '@/domain/story/framing';
import {legsOf} from '@/domain/story/legs';
import {FLIGHT_MS} from '@/domain/story/scenes';
import type {Stop} from '@/domain/story/stops';
import {useRoutesInView} from '@/hooks/map/useRoutesInView';
import {haptics} from '@/services/haptics';
import {readTap} from '@/services/map/readTap';

import {SHEET_OVERLAP} from './StoryFrame';

/** Either side of the stop being read. A year's legs at once would be a tangle. */
const LEGS_SHOWN = 24;
const BUTTONS_HEIGHT = 72;
const CREDITS_HEIGHT = 36;

type Props = {
  stops: readonly Stop[];
  /** The one being read. With none, the map shows the whole way. */
  entry?: Entry;
  /** The line grows as the stops are reached, and the camera takes its time. */
  playing?: boolean;
  onStop(stop: Stop): void;
};

export default function StoryMap({stops, entry, playing, onStop}: Props) {
  const {top} = useSafeAreaInsets();
  const [window, setWindow] = useState<MapWindow>();
  const current = entry && stopAt(stops, entry);
  const framing = useMemo(
    () => ({
      ...frameReading(stops, entry),
      clear: {
        top: top + BUTTONS_HEIGHT,
        bottom: SHEET_OVERLAP + CREDITS_HEIGHT,
      },
    }),
    [stops, entry, top],
  );

  const all = useMemo(() => collectionOf(stops.map(stopFeature)), [stops]);
  const near = useMemo(() => {
    const reached = current?.number ?? 0;
    return stops.slice(
      Math.max(0, reached - LEGS_SHOWN),
      playing ? reached : reached + LEGS_SHOWN,
    );
  }, [stops, current, playing]);
  const routes = useRoutesInView(
    useMemo(() => near.flatMap(stop => stop.entries), [near]),
    window,
  );
  const data = useMemo(
    () => ({
      legs: collectionOf(
        legsOf(near).map(leg => lineFeature({segments: [leg], mood: null})),
      ),
      routes,
      stops: all,
      stop: collectionOf(current ? [stopFeature(current)] : []),
    }),
    [near, routes, all, current],
  );

  return (
    <MapFrame
      label="Map of this story"
      data={data}
      framing={framing}
      coveredBelow={SHEET_OVERLAP}
      zoomButtons={false}
      moveMs={playing ? FLIGHT_MS : undefined}
      onWindowChange={setWindow}
      onSourceTap={async tap => {
        const asked = await readTap(tap);
        const [id] = 'ids' in asked ? asked.ids : [];
        const tapped = stops.find(
          ({number, entries}) =>
            String(number) === id || entries.some(walk => walk.id === id),
        );
        if (!tapped) return;
        haptics.select();
        onStop(tapped);
      }}
    />
  );
}
