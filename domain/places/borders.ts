import {polygonContains} from 'd3-polygon';

import type {Outline} from './cell';
import type {Neighbour} from './site';
import type {Point} from '../records/schemas';

const TOWN_CENTRE_KM = 1;
const TOWNS_COMPARED = 3;

export const encloses = ({rings}: Pick<Outline, 'rings'>, {lat, lng}: Point) =>
  rings.filter(ring => polygonContains(ring, [lng, lat])).length % 2 === 1;

/**
 * The drawn borders are coarse, and differ from GeoNames on disputed land. So
 * the towns on the point's side of the line may overrule them.
 */
export function countryAt(
  point: Point,
  outlines: Outline[],
  neighbours: Neighbour[],
) {
  const drawn = outlines.find(
    outline => !outline.region && encloses(outline, point),
  )?.countryCode;
  const nearest = neighbours.at(0);
  if (!drawn || !nearest || nearest.countryCode === drawn)
    return drawn ?? nearest?.countryCode;

  const nearestTowns = neighbours
    .filter(
      site =>
        site.kind === 'town' && (site.drawnIn ?? site.countryCode) === drawn,
    )
    .slice(0, TOWNS_COMPARED);
  const first = nearestTowns.at(0);
  const overruled =
    first &&
    (first.km <= TOWN_CENTRE_KM ||
      nearestTowns.every(site => site.countryCode === first.countryCode));
  return overruled ? first.countryCode : drawn;
}

/** Regions' outlines are rough, so where two overlap neither is believed. */
export function regionAt(
  point: Point,
  outlines: Outline[],
  countryCode: string,
) {
  const around = outlines.filter(
    outline =>
      outline.region &&
      outline.countryCode === countryCode &&
      encloses(outline, point),
  );
  return around.length === 1 ? around[0].region : null;
}
