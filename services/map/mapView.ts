import type {
  CircleLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {ComponentType} from 'react';

import type {Scheme} from '@/constants/theme';
import type {Region} from '@/domain/map/camera';
import type {Point} from '@/domain/records/schemas';
import type {TileStore} from '@/services/areas/tileStore';

export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export type MapSource = {
  id: string;
  geojson: string;
  options?: Pick<
    GeoJSONSourceSpecification,
    | 'cluster'
    | 'clusterRadius'
    | 'clusterMaxZoom'
    | 'clusterProperties'
    | 'maxzoom'
  >;
  /** Bottom first. */
  layers: MapLayer[];
  tappable?: boolean;
};

/** A tap on the topmost tappable source that has something under the finger. */
export type SourceTap = {
  point: Point;
  features: GeoJSON.Feature[];
  /** The zoom at which a cluster falls apart. */
  splitZoomOf(cluster: GeoJSON.Feature): Promise<number>;
  membersOf(cluster: GeoJSON.Feature): Promise<GeoJSON.Feature[]>;
};

export type MapViewProps = {
  label: string;
  scheme: Scheme;
  /** Bottom first. */
  sources: MapSource[];
  /** Photos that layers name, besides the markers. Each is a JPEG in a data URI. */
  images?: readonly {image: string; uri: string}[];
  /** The camera starts here, and moves whenever this is another object. */
  region: Region;
  moveMs: number;
  interactive: boolean;
  /** Points of its foot that lie under something else. The credits stand above them. */
  coveredBelow?: number;
  /** Draws the sources on bare ground, which needs no network. */
  plain?: boolean;
  /** The map's own style did not arrive, and without one nothing is drawn. */
  onStyleFailure?(): void;
  /** A tap that no source took. */
  onPress?(point: Point): void;
  onSourceTap?(tap: SourceTap): void;
  onLongPress?(point: Point): void;
  /** May be called for every frame of a move. */
  onMove?(region: Region): void;
  /** The entries' pins and clusters in view, each time the engine has come to rest. */
  onPinsDrawn?(features: GeoJSON.Feature[]): void;
};

export type MapService = {
  View: ComponentType<MapViewProps>;
  tiles: TileStore;
  /** Only once that is permitted. Returns what stops it. */
  watchPosition(onMove: (here: Point) => void): () => void;
  /** Removes all that the engine keeps on the device, saved tiles included. */
  clearData(): Promise<void>;
};

/** The side of the square around a finger in which a feature counts as tapped. */
export const TAP_BOX = 16;
