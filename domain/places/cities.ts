import {LARGE_CITY_KM, NEAR_KM} from './cell';
import {describeWhereabouts} from './found';
import type {Place} from './place';
import {remoteness} from './ranking';
import type {Neighbour} from './site';
import {metresPerPixel, type Region} from '../map/camera';
import type {Point} from '../records/schemas';

/** How far from a city's dot a press on its label may land. */
const PRESS_PIXELS = 40;
const CHOICES = 8;

/** A city as a whole, at its centre. `km` is from the point that was asked about. */
export type NearCity = Place &
  Point & {city: string; detail: string; km: number};

function present(town: Neighbour): NearCity {
  const {name, countryCode, lat, lng, km} = town;
  const detail = describeWhereabouts(town);
  return {name, city: name, countryCode, lat, lng, km, detail};
}

/**
 * `meant` is the city of a press at that zoom: the one that the point is in,
 * unless a larger one lies under the same fingertip. `near` holds the likeliest
 * to choose from, that one first.
 */
export function chooseCities(
  towns: Neighbour[],
  place: Place | null,
  pressed: Region,
) {
  const reachKm = Math.min(
    LARGE_CITY_KM,
    (PRESS_PIXELS * metresPerPixel(pressed)) / 1000,
  );
  const rankOf = (town: Neighbour) =>
    remoteness(town.km + reachKm / 2, town.radiusKm);
  const ranked = towns
    .filter(
      town =>
        town.km <= Math.max(reachKm, NEAR_KM) || town.name === place?.city,
    )
    .sort((a, b) => rankOf(a) - rankOf(b));

  const own = ranked.find(
    town => town.name === place?.city && town.countryCode === place.countryCode,
  );
  const meant = ranked.find(town => town === own || town.km <= reachKm);
  const near = [...new Set([meant, own, ...ranked])].filter(town => !!town);
  return {
    meant: meant ? present(meant) : null,
    near: near.slice(0, CHOICES).map(present),
  };
}
