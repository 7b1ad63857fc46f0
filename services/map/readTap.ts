import {metresBetween} from '@/domain/geo';
import {pointAt, regionToSplit, type Region} from '@/domain/map/camera';

import type {SourceTap} from './mapView';

const idOf = (feature: GeoJSON.Feature): string[] =>
  feature.properties?.id ? [feature.properties.id] : [];

/** What a tap asks for: a closer look at a cluster, or these entries. */
export async function readTap(
  tap: SourceTap,
): Promise<{region: Region} | {ids: string[]}> {
  const pointOf = ({geometry}: GeoJSON.Feature) =>
    geometry.type === 'Point' ? pointAt(geometry.coordinates) : tap.point;
  const distance = (feature: GeoJSON.Feature) =>
    metresBetween(pointOf(feature), tap.point);
  const nearest = tap.features.reduce((best, feature) =>
    distance(feature) < distance(best) ? feature : best,
  );
  if (!nearest.properties?.cluster) return {ids: idOf(nearest)};

  const {cluster_id: id, south, north, west, east} = nearest.properties;
  const region = regionToSplit(
    [pointAt([west, south]), pointAt([east, north])],
    // No engine knows a cluster that was stored at the last visit.
    id === undefined ? 0 : await tap.splitZoomOf(nearest),
  );
  return region
    ? {region}
    : {ids: (await tap.membersOf(nearest)).flatMap(idOf)};
}
