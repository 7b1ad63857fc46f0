import {useMemo, useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';

import KeepClear from '@/components/common/KeepClear';
import {hasPlace} from '@/domain/entry';
import {WORLD, type Framing, type MapWindow} from '@/domain/map/camera';
import {
  collectionOf,
  lineFeature,
  NO_FEATURES,
  pinFeature,
  type Pin,
} from '@/domain/map/features';
import type {Point} from '@/domain/records/schemas';
import type {Timeline} from '@/domain/timeline';
import {useOverride} from '@/hooks/common/useOverride';
import {useEntryShapes} from '@/hooks/map/useEntryShapes';
import {useLastPins} from '@/hooks/map/useLastPins';
import {useMapSelection} from '@/hooks/map/useMapSelection';
import {usePhotoPins} from '@/hooks/map/usePhotoPins';
import {usePositionDot} from '@/hooks/map/usePositionDot';
import {useRoutesInView} from '@/hooks/map/useRoutesInView';
import {useWorldHeight} from '@/hooks/map/useWorldHeight';
import {useShowEntryIn} from '@/hooks/timeline/useShowEntryIn';
import {useTimeline} from '@/hooks/timeline/useTimeline';

import MapFrame, {type MapFrameProps} from './MapFrame';
import PreviewSheet from './PreviewSheet';

type Props = Pick<MapFrameProps, 'onLongPress' | 'onRegionChange'> & {
  /** Draws the device's position. Only once that is permitted. */
  showsPosition?: boolean;
  /** The whole diary unless given. */
  entries?: Timeline;
  /** Keeps all the entries in view as they change, whatever the framing. */
  fit?: boolean;
  framing?: Framing;
  /** Opens on the pins that it last drew, before the diary has loaded. */
  remembersPins?: boolean;
  /** A pin to show above the clusters, such as a draft's. */
  raised?: Pin;
  /** A line that is no entry's yet. */
  track?: Point[][];
  /** In the lower right corner. */
  controls?: ReactNode;
  /** In their place while a preview is open. */
  previewControls?: ReactNode;
};

/** With room for half a cluster beside them. */
const ZOOM_BUTTONS = {left: 88, right: 88};

const CORNER = 'absolute bottom-0 right-4 items-end gap-2.5 pb-6';

/** Entries as pins, lines and clusters, with a preview of what is tapped. */
export default function EntriesMap({
  entries: given,
  showsPosition,
  fit,
  framing = WORLD,
  remembersPins = false,
  raised,
  track,
  controls,
  previewControls,
  onLongPress,
  ...props
}: Props) {
  const diary = useTimeline();
  const entries = given ?? diary;
  const shapes = useEntryShapes(entries);
  const [window, setWindow] = useState<MapWindow>();
  const routes = useRoutesInView(shapes?.points, window);
  const photos = usePhotoPins(shapes?.points, window);
  const {lastPins, onPinsDrawn} = useLastPins(
    remembersPins,
    shapes?.points,
    window,
  );
  const points = fit ? shapes?.points : undefined;
  const [shown, zoomTo] = useOverride(
    useMemo(
      () => (points ? {fit: points, clear: ZOOM_BUTTONS} : framing),
      [points, framing],
    ),
  );
  const {selected, choose, clear} = useMapSelection(entries, framing, zoomTo);
  const maxHeight = useWorldHeight(points, window);
  const showEntry = useShowEntryIn(entries);
  const sketch = useMemo(
    () =>
      track?.length
        ? collectionOf([lineFeature({segments: track, mood: null})])
        : NO_FEATURES,
    [track],
  );
  const pin = selected.length === 1 ? selected.find(hasPlace) : raised;
  // A raised pin would cover its own photo.
  const isPictured = photos.some(({entryId}) => entryId === pin?.id);
  const above =
    pin && !isPictured ? collectionOf([pinFeature(pin)]) : NO_FEATURES;
  const pins = shapes?.pins ?? NO_FEATURES;
  const position = usePositionDot(showsPosition);
  const data = useMemo(
    () => ({routes, sketch, position, lastPins, entries: pins, raised: above}),
    [routes, sketch, position, lastPins, pins, above],
  );

  if (fit && !shapes) return <View className="flex-1 bg-field" />;
  return (
    <View className="flex-1 justify-center overflow-hidden">
      <View className="flex-1" style={{maxHeight}}>
        <MapFrame
          {...props}
          label="Map of entries"
          framing={shown}
          zoomButtons={!selected.length}
          data={data}
          photos={photos}
          onWindowChange={setWindow}
          onPinsDrawn={remembersPins ? onPinsDrawn : undefined}
          onPress={() => {
            Keyboard.dismiss();
            clear();
          }}
          onSourceTap={tap => {
            Keyboard.dismiss();
            void choose(tap);
          }}
          onLongPress={point => {
            clear();
            onLongPress?.(point);
          }}
        />
      </View>
      {selected.length ? (
        <PreviewSheet entries={selected} onOpen={showEntry} onClose={clear}>
          <View pointerEvents="box-none" className={CORNER}>
            {previewControls}
          </View>
        </PreviewSheet>
      ) : (
        <KeepClear className={CORNER}>{controls}</KeepClear>
      )}
    </View>
  );
}
