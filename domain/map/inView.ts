import {wrapLongitude} from '../geo';
import {
  atZoom,
  boundsInView,
  regionToFit,
  WORLD_PIXELS,
  ZOOM,
  type Region,
  type Size,
} from './camera';
import type {Point} from '../records/schemas';

/** What the search field, the buttons and the tab bar leave of the Map. */
const clearPartOf = ({width, height}: Size) => ({
  width: width * 0.9,
  height: height * 0.7,
});

/** A map zooms out no further than to where the world fills its height. */
const widestZoomOn = ({height}: Size) => Math.log2(height / WORLD_PIXELS);

export function showsAny(
  region: Region,
  points: readonly Point[],
  screen: Size,
) {
  const zoom = Math.max(region.zoom, widestZoomOn(screen));
  const {south, north, east} = boundsInView(
    {...region, zoom},
    clearPartOf(screen),
  );
  return points.some(
    ({lat, lng}) =>
      lat >= south &&
      lat <= north &&
      Math.abs(wrapLongitude(lng - region.lng)) <= east - region.lng,
  );
}

/** All the points, with their surroundings. If a phone cannot hold them, the first. */
export function regionToShow(points: readonly Point[], screen: Size) {
  const all = regionToFit(points, clearPartOf(screen));
  return all.zoom >= widestZoomOn(screen)
    ? atZoom(all, Math.min(all.zoom, ZOOM.district))
    : atZoom(points[0], ZOOM.world);
}
