import {countryName} from '../countries';
import {countryAt, regionAt} from './borders';
import {isNearCoast, NEAR_KM, splitLines, type Cell} from './cell';
import {chooseCities} from './cities';
import {dropAlias} from './found';
import type {Place} from './place';
import {kmBetween, nameAmong, nameWithin} from './ranking';
import {decodeSite, namesPoints, type Neighbour, type Site} from './site';
import {finderAmong} from './tree';
import type {Point} from '../records/schemas';

const NEIGHBOURS = 48;
/** Twelve nautical miles. */
const OFFSHORE_KM = 22;

const measureFrom = (point: Point, sites: Site[]): Neighbour[] =>
  sites.map(site => ({...site, km: kmBetween(site, point)}));

/** Returns what lists the sites that have a say in a point's name, nearest first. */
export function createNeighbourFinder(sites: Site[]) {
  const findNear = finderAmong(sites.filter(namesPoints));
  return (point: Point) =>
    measureFrom(point, findNear(point, NEAR_KM, NEIGHBOURS));
}

/** Answers for any point in the cell. */
export function openLookup(cell: Cell) {
  const sites = splitLines(cell.sites).map(decodeSite);
  const findNeighbours = createNeighbourFinder(sites);

  function nameWilderness(point: Point, countryCode: string): Place {
    const region = regionAt(point, cell.outlines, countryCode);
    const name = nameWithin(region, countryName(countryCode));
    return {name, city: null, countryCode};
  }

  /** Open sea is null. */
  function lookUp(point: Point) {
    const neighbours = findNeighbours(point);
    const atSea =
      !isNearCoast(cell, point) &&
      !neighbours.some(({km}) => km <= OFFSHORE_KM);
    const countryCode = !atSea && countryAt(point, cell.outlines, neighbours);
    if (!countryCode) return null;
    return (
      nameAmong(neighbours, countryCode) ?? nameWilderness(point, countryCode)
    );
  }

  function findCities(point: Point, zoom: number) {
    const towns = sites.filter(site => site.kind === 'town');
    return chooseCities(measureFrom(point, towns), lookUp(point), {
      ...point,
      zoom,
    });
  }

  /** The state or province of a city, by a point in it. */
  function findRegion(point: Point, city: string) {
    const site = findNeighbours(point).find(near => near.city === city);
    return site ? dropAlias(site.region) : '';
  }

  return {lookUp, findCities, findRegion};
}

export type Lookup = ReturnType<typeof openLookup>;
