import {around} from 'geokdbush';
import KDBush from 'kdbush';

import type {Point} from '../records/schemas';

const NODE_SIZE = 16;

/** Single precision is good to two metres, at half the size. */
export function treeOf(points: Point[]) {
  const tree = new KDBush(points.length, NODE_SIZE, Float32Array);
  for (const {lat, lng} of points) tree.add(lng, lat);
  return tree.finish();
}

/**
 * Returns what lists the places within so many km, nearest first. Filter them
 * afterwards: given a predicate that nothing meets, geokdbush reads the world.
 */
export function finderAmong<Place extends Point>(places: Place[]) {
  const tree = treeOf(places);
  return ({lat, lng}: Point, km: number, most = Infinity) =>
    around(tree, lng, lat, most, km).map(id => places[id]);
}
