import {decode} from '@googlemaps/polyline-codec';

import LAND from '@/assets/land.json';

import {
  boundsInView,
  createProjection,
  type Bounds,
  type Projection,
  type Region,
  type Size,
} from './camera';
import {clamp} from '../clamp';

/** Any closer, and the bundled coast would be too rough to believe. */
export const CLOSEST_LAND_ZOOM = 6;
const FINE_FROM_ZOOM = 2;
/** How far outside the picture a shape's cut edge lies, so that no stroke shows it. */
const OVERHANG = 8;
const SHORTEST_STEP = 0.7;

const clampToPicture = (value: number, length: number) =>
  Math.round(clamp(value, -OVERHANG, length + OVERHANG) * 10) / 10;

function outline(ring: [number, number][], {width, height}: Size) {
  const corners: string[] = [];
  let [lastX, lastY] = [Infinity, Infinity];
  for (const corner of ring) {
    const x = clampToPicture(corner[0], width);
    const y = clampToPicture(corner[1], height);
    if (Math.abs(x - lastX) + Math.abs(y - lastY) < SHORTEST_STEP) continue;
    corners.push(`${x} ${y}`);
    [lastX, lastY] = [x, y];
  }
  return corners.length > 2 ? `M${corners.join(' ')}Z` : '';
}

/** SVG path data for each country in the bounds, by its code. After Natural Earth. */
export function outlineCountries(
  detail: keyof typeof LAND,
  view: Bounds,
  project: Projection,
  size: Size,
) {
  const {decimals, rings} = LAND[detail];
  const paths = new Map<string, string>();
  for (const ring of rings) {
    const [code, west, south, east, north, line] = ring.split(' ');
    if (+north < view.south || +south > view.north) continue;
    for (const turn of [-360, 0, 360]) {
      if (+east + turn < view.west || +west + turn > view.east) continue;
      const corners = decode(line, decimals).map(([lat, lng]) =>
        project({lat, lng: lng + turn}),
      );
      paths.set(code, (paths.get(code) ?? '') + outline(corners, size));
    }
  }
  return paths;
}

/** SVG path data for all the land that a map of this size shows. A stroke draws its borders. */
export const outlineLand = (region: Region, size: Size) =>
  [
    ...outlineCountries(
      region.zoom < FINE_FROM_ZOOM ? 'coarse' : 'fine',
      boundsInView(region, size),
      createProjection(region, size),
      size,
    ).values(),
  ].join('');
