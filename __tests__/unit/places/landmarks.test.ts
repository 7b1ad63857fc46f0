import {continents, countries} from 'countries-list';

import {kmBetween} from '@/domain/places/ranking';
import {IN_CITY_KM, readLandmarks} from '@/functions/placeIndex/landmarks';
import {lookUpIn} from '@/scripts/lib/lookUp';

import {gazetteer} from '../../support/gazetteer';

/** Beyond a landmark's own radius. */
const NEAR_KM = 90;

const landmarks = readLandmarks();
const namesOf = list => list.map(({names}) => names[0]);

test('there are about 500, on every continent that has towns', () => {
  expect(landmarks.length).toBeGreaterThanOrEqual(500);
  expect(
    new Set(landmarks.map(({countryCode}) => countries[countryCode].continent))
      .size,
  ).toBe(Object.keys(continents).length - 1);
});

test('each lies in its country, by our borders', () => {
  // A summit may stand on the border itself.
  const misplaced = landmarks.filter(
    ({lat, lng, countryCode}) =>
      ![0, 0.02, -0.02].some(
        north =>
          lookUpIn(gazetteer, {lat: lat + north, lng})?.countryCode ===
          countryCode,
      ),
  );
  expect(namesOf(misplaced)).toEqual([]);
});

test('each lies in or near the town that it is listed with', () => {
  const misplaced = landmarks.filter(spot => {
    const mostKm = spot.isInTown ? IN_CITY_KM : NEAR_KM + spot.radiusKm;
    return !gazetteer
      .search(`${spot.town} ${spot.countryCode}`, spot)
      .filter(({kind, exact}) => exact && ['town', 'district'].includes(kind))
      .some(town => kmBetween(town, spot) <= mostKm);
  });
  expect(namesOf(misplaced)).toEqual([]);
});

test('each is the first result for its own name', () => {
  const hidden = landmarks.filter(
    ({names: [name]}) => gazetteer.search(name)[0]?.name !== name,
  );
  expect(namesOf(hidden)).toEqual([]);
});
