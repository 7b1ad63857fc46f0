import {CircleLayer, LineLayer, ShapeSource, SymbolLayer} from '@rnmapbox/maps';
import {useMemo, useRef, type ComponentProps} from 'react';
import {PixelRatio, Platform} from 'react-native';

import {pointAt} from '@/domain/map/camera';
import {
  TAP_BOX,
  type MapLayer,
  type MapSource,
  type SourceTap,
} from '@/services/map/mapView';

import {anchorOf} from './Anchors';
import {useSourceData} from './sourceFiles';

const LAYERS = {circle: CircleLayer, line: LineLayer, symbol: SymbolLayer};

// Android's half of the library takes the box in pixels.
const BOX_SIDE = TAP_BOX * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = {width: BOX_SIDE, height: BOX_SIDE};

type Filter = ComponentProps<typeof LineLayer>['filter'];
type OnPress = ComponentProps<typeof ShapeSource>['onPress'];

/** The library takes the style spec's properties in one object, in camel case. */
const styleOf = ({layout, paint}: MapLayer, plain = false) =>
  Object.fromEntries(
    Object.entries({...layout, ...paint})
      // Text needs fonts, which come from the network too.
      .filter(([name]) => !(plain && name.startsWith('text-')))
      .map(([name, value]) => [
        name.replace(/-(.)/g, (_, first) => first.toUpperCase()),
        value,
      ]),
  );

type Props = MapSource & {
  plain?: boolean;
  onTap?(tap: SourceTap): void;
};

export default function MapboxSource({
  id,
  geojson,
  options,
  layers,
  tappable,
  plain,
  onTap,
}: Props) {
  const ref = useRef<ShapeSource>(null);
  const {data, generation} = useSourceData(geojson);

  const children = useMemo(
    () =>
      layers.map((layer, index) => {
        const Layer = LAYERS[layer.type] as typeof LineLayer;
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            aboveLayerID={index ? layers[index - 1].id : anchorOf(id)}
            filter={layer.filter as Filter}
            style={styleOf(layer, plain)}
          />
        );
      }),
    [id, layers, plain],
  );

  const press: OnPress = ({features, coordinates}) => {
    const source = ref.current;
    if (!source) return;
    onTap?.({
      point: pointAt([coordinates.longitude, coordinates.latitude]),
      features,
      splitZoomOf: cluster => source.getClusterExpansionZoom(cluster),
      async membersOf(cluster) {
        const count = cluster.properties?.point_count;
        return (await source.getClusterLeaves(cluster, count, 0)).features;
      },
    });
  };

  return (
    <ShapeSource
      key={String(generation)}
      ref={ref}
      id={id}
      {...data}
      cluster={options?.cluster}
      clusterRadius={options?.clusterRadius}
      clusterMaxZoomLevel={options?.clusterMaxZoom}
      clusterProperties={options?.clusterProperties as object}
      maxZoomLevel={options?.maxzoom}
      hitbox={HITBOX}
      onPress={tappable ? press : undefined}
    >
      {children}
    </ShapeSource>
  );
}
