import {useMemo, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';

import {hasPlace} from '@/domain/entry';
import {WORLD, type Framing} from '@/domain/map/camera';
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
import {useMapSelection} from '@/hooks/map/useMapSelection';
import {useTimeline} from '@/hooks/timeline/useTimeline';

import MapFrame, {type MapFrameProps} from './MapFrame';
import PreviewSheet from './PreviewSheet';

type Props = Pick<
  MapFrameProps,
  'showsPosition' | 'onLongPress' | 'onRegionChange'
> & {
  /** The whole diary unless given. */
  entries?: Timeline;
  /** Keeps all the entries in view as they change, whatever the framing. */
  fit?: boolean;
  framing?: Framing;
  /** A pin to show above the clusters, such as a draft's. */
  raised?: Pin;
  /** A line that is no entry's yet. */
  track?: Point[][];
  /** In the lower right corner. */
  controls?: ReactNode;
  /** In their place while a preview is open. */
  previewControls?: ReactNode;
};

const Corner = ({children}: {children: ReactNode}) => (
  <View
    pointerEvents="box-none"
    className="absolute bottom-6 right-4 items-end gap-2.5"
  >
    {children}
  </View>
);

/** Entries as pins, lines and clusters, with a preview of what is tapped. */
export default function EntriesMap({
  entries: given,
  fit,
  framing = WORLD,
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
  const points = fit ? shapes?.points : undefined;
  const [shown, zoomTo] = useOverride(
    useMemo(() => (points ? {fit: points} : framing), [points, framing]),
  );
  const {selected, choose, clear} = useMapSelection(entries, zoomTo);
  const sketch = useMemo(
    () =>
      track?.length
        ? collectionOf([lineFeature({segments: track, mood: null})])
        : NO_FEATURES,
    [track],
  );
  const pin = selected.length === 1 ? selected.find(hasPlace) : raised;

  if (fit && !shapes) return <View className="flex-1 bg-field" />;
  return (
    <View className="flex-1 overflow-hidden">
      <MapFrame
        {...props}
        label="Map of entries"
        framing={shown}
        zoomButtons={!selected.length}
        data={{
          routes: shapes?.routes ?? NO_FEATURES,
          sketch,
          entries: shapes?.pins ?? NO_FEATURES,
          raised: pin ? collectionOf([pinFeature(pin)]) : NO_FEATURES,
        }}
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
      {selected.length ? (
        <PreviewSheet entries={selected} onClose={clear}>
          <Corner>{previewControls}</Corner>
        </PreviewSheet>
      ) : (
        <Corner>{controls}</Corner>
      )}
    </View>
  );
}
