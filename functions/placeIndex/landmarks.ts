import {readFileSync} from 'node:fs';

import {finderAmong} from '@/domain/places/tree';
import {isSameName} from '@/domain/places/words';

import type {Listing} from './listings';
import {LANDMARKS_FILE} from './sources';

/** The farthest that a landmark in a city may lie from the city's listed centre. */
export const IN_CITY_KM = 30;

export const readLandmarks = () =>
  readFileSync(LANDMARKS_FILE, 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'))
    .map(line => {
      const [names, countryCode, lat, lng, radiusKm, relation, town] =
        line.split('\t');
      return {
        names: names.split('|'),
        countryCode,
        lat: Number(lat),
        lng: Number(lng),
        radiusKm: Number(radiusKm),
        isInTown: relation === 'in',
        town,
      };
    });

/** People say "Yosemite", "Everest" and "Tahoe". */
const shorten = (name: string) =>
  name.replace(/^(The|Mount|Lake) | National Park$/, '');

export function listLandmarks(settlements: Listing[]) {
  const settlementsNear = finderAmong(settlements);

  return readLandmarks().map(({names, isInTown, town, ...spot}): Listing => {
    const city = settlementsNear(spot, isInTown ? IN_CITY_KM : 0)
      .filter(place => place.otherNames.some(name => isSameName(name, town)))
      .sort((a, b) => b.radiusKm - a.radiusKm)
      .at(0);
    return {
      ...spot,
      kind: 'landmark',
      name: names[0],
      everydayNames: names,
      otherNames: names.map(shorten),
      city: city?.city ?? null,
      region: city?.region ?? '',
      regionCode: city?.regionCode ?? '',
    };
  });
}
