import {useMemo} from 'react';

import {
  collectionOf,
  dotFeature,
  lineFeature,
  pinFeature,
  type Line,
  type Pin,
} from '@/domain/map/features';
import type {Point} from '@/domain/records/schemas';

import MapFrame, {type MapFrameProps} from './MapFrame';

type Props = Omit<MapFrameProps, 'data' | 'onSourceTap'> & {
  pins?: readonly Pin[];
  lines?: readonly Line[];
  dots?: readonly Point[];
};

/** A map of a few pins and lines, where every tap is a point. */
export default function MapCanvas({pins, lines, dots, ...props}: Props) {
  const sketch = useMemo(
    () =>
      collectionOf([
        ...(lines ?? []).map(lineFeature),
        ...(dots ?? []).map(dotFeature),
      ]),
    [lines, dots],
  );
  return (
    <MapFrame
      {...props}
      data={{sketch, pins: collectionOf((pins ?? []).map(pinFeature))}}
    />
  );
}
