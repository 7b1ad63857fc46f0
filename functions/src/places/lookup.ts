import {around} from 'geokdbush';
import KDBush from 'kdbush';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Place} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';

import {countryAt} from './borders';
import type {Site} from './indexFiles';
import {isNearLand} from './landGrid';
import {nameAmong} from './naming';
import {kmBetween} from './ranking';

const NEIGHBOURS = 48;
const NEAR_KM = 50;
/** Twelve nautical miles. */
const OFFSHORE_KM = 22;

/** Returns what names a point; open sea is null. */
export function openLookup(folder: string, siteOf: (id: number) => Site) {
  const tree = KDBush.from(readFileSync(path.join(folder, 'tree')).buffer);
  const land = readFileSync(path.join(folder, 'land'));

  return (point: Point): Place | null => {
    const neighbours = around(tree, point.lng, point.lat, NEIGHBOURS, NEAR_KM)
      .map(siteOf)
      .map(site => Object.assign(site, {km: kmBetween(site, point)}));
    const atSea =
      !isNearLand(land, point) && !neighbours.some(({km}) => km <= OFFSHORE_KM);
    const countryCode = atSea ? undefined : countryAt(point, neighbours);
    return countryCode ? nameAmong(neighbours, countryCode) : null;
  };
}
