import bboxClip from '@turf/bbox-clip';
import KDBush from 'kdbush';

import {
  coastSquares,
  LARGE_CITY_KM,
  NEAR_KM,
  type Box,
  type Cell,
  type Corner,
  type Outline,
} from '@/domain/places/cell';

import type {PlaceIndex} from './indexFiles';
import {isNearLand} from './landGrid';

/** Rounded down, so that a margin is never too narrow. */
const KM_PER_DEGREE = 111;
/** Keeps a point on the cell's edge off the edge of what is cut. */
const OUTLINE_MARGIN_KM = 1;

/** It may reach past 180°. Near a pole it goes all the way round. */
function boxAround({lat, lng}: Corner, km: number): Box {
  const up = km / KM_PER_DEGREE;
  const widest = Math.min(90, Math.max(-lat, lat + 1) + up);
  const across = Math.min(180, up / Math.cos((widest * Math.PI) / 180));
  return [lng - across, lat - up, lng + 1 + across, lat + 1 + up];
}

function listIds(file: Buffer<ArrayBuffer>, [west, south, east, north]: Box) {
  const tree = KDBush.from(file.buffer);
  return [-360, 0, 360].flatMap(turn =>
    tree.range(west + turn, south, east + turn, north),
  );
}

/** Of the sites with these ids, which are the cell's first lines. */
function listNames(
  {sites, keys, keySites, keyWeights}: PlaceIndex,
  ids: number[],
) {
  const lineOf = new Int32Array(sites.length).fill(-1);
  ids.forEach((id, line) => (lineOf[id] = line));
  const names = [];
  for (let key = 0; key < keys.length; key++) {
    const line = lineOf[keySites[key]];
    if (line >= 0) names.push([keys.at(key), keyWeights[key], line].join('\t'));
  }
  return names;
}

const overlap = (a: Box, b: Box) =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

const cutOutlines = ({outlines, outlineBoxes}: PlaceIndex, box: Box) =>
  outlineBoxes.flatMap((outlineBox, id): Outline[] => {
    if (!overlap(outlineBox, box)) return [];
    const outline: Outline = JSON.parse(outlines.at(id));
    const rings = bboxClip({type: 'Polygon', coordinates: outline.rings}, box)
      .geometry.coordinates as Outline['rings'];
    return rings.length ? [{...outline, rings}] : [];
  });

export function cutCell(index: PlaceIndex, corner: Corner): Cell {
  const inside = listIds(index.siteTree, boxAround(corner, 0));
  const ids = new Set([
    ...inside,
    ...listIds(index.siteTree, boxAround(corner, NEAR_KM)),
    ...listIds(index.cityTree, boxAround(corner, LARGE_CITY_KM)),
  ]);
  return {
    sites: Array.from(ids, id => index.sites.at(id)).join('\n'),
    names: listNames(index, inside).join('\n'),
    outlines: cutOutlines(index, boxAround(corner, OUTLINE_MARGIN_KM)),
    coast: coastSquares(corner)
      .map(square => Number(isNearLand(index.land, square)))
      .join(''),
  };
}
