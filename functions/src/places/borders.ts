import {feature, featuresContaining} from '@rapideditor/country-coder';

import type {Point} from '@/domain/records/schemas';

import type {Neighbour} from './naming';

const TOWN_CENTRE_KM = 1;
const WITNESSES = 3;

/** GB, GBR and UK. */
export function codesOfCountry(countryCode: string) {
  const {iso1A3 = countryCode, aliases = []} =
    feature(countryCode)?.properties ?? {};
  return [countryCode, iso1A3, ...aliases];
}

/** Gibraltar and Kosovo have codes of their own; the Canaries' is only reserved. */
const drawnCountry = ({lat, lng}: Point) =>
  featuresContaining([lng, lat]).find(
    ({properties}) => properties.iso1A2 && properties.isoStatus !== 'excRes',
  )?.properties.iso1A2;

/**
 * The drawn borders are coarse, and differ from GeoNames on disputed land. So
 * the towns on the point's side of the line may overrule them.
 */
export function countryAt(point: Point, neighbours: Neighbour[]) {
  const drawn = drawnCountry(point);
  const nearest = neighbours.at(0);
  if (!drawn || !nearest || nearest.countryCode === drawn)
    return drawn ?? nearest?.countryCode;

  const witnesses = neighbours
    .filter(site => site.kind === 'town' && drawnCountry(site) === drawn)
    .slice(0, WITNESSES);
  const first = witnesses.at(0);
  const overruled =
    first &&
    (first.km <= TOWN_CENTRE_KM ||
      witnesses.every(site => site.countryCode === first.countryCode));
  return overruled ? first.countryCode : drawn;
}
