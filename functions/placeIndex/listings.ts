import type {Site} from '@/domain/places/site';
import {finderAmong} from '@/domain/places/tree';
import {splitName} from '@/domain/places/words';

import {readSettlements} from './settlements';
import {readOurAirports, readRegions} from './sources';
import {createCityFinder, radiusOf} from './towns';

/** A site, and what else it may be searched for as. */
export type Listing = Site & {
  /** Those that people use as readily as its own. */
  everydayNames?: string[];
  otherNames: string[];
};

const plain = (name: string) => splitName(name).join(' ');

function regionsByCode() {
  const shortForms = new Map(
    readOurAirports().regions.map(region => [
      `${region.iso_country}.${plain(region.name)}`,
      region.local_code,
    ]),
  );
  return new Map(
    readRegions().map(({code, name}) => [
      code,
      {
        region: name,
        regionCode: shortForms.get(`${code.slice(0, 2)}.${plain(name)}`) ?? '',
      },
    ]),
  );
}

/** Nobody says "Nara-shi". */
const spoken = (name: string) => name.replace(/-(shi|si)$/, '');

/** Nor "Paris 16 Passy" or "Zürich (Kreis 1) / Lindenhof". */
const withoutNumber = (district: string, city: string) =>
  district.startsWith(city)
    ? district.replace(/^\D+ \d+(\) \/)? /, '')
    : district;

export function listSettlements() {
  const settlements = readSettlements();
  const cityOf = createCityFinder(settlements);
  const regions = regionsByCode();

  return settlements.map((settlement): Listing => {
    const {name, otherNames, lat, lng, divisions} = settlement;
    const city = cityOf(settlement);
    return {
      kind: city === settlement ? 'town' : 'district',
      name: spoken(city === settlement ? name : withoutNumber(name, city.name)),
      otherNames: [name, ...otherNames],
      city: spoken(city.name),
      region: '',
      regionCode: '',
      ...regions.get(`${divisions[0]}.${city.divisions[1]}`),
      countryCode: divisions[0],
      lat,
      lng,
      radiusKm: Number(radiusOf(settlement).toFixed(2)),
    };
  });
}

const SERVES_KM = 80;
const BESIDE_KM = 10;
const AIRPORT_KM = {large: 2, other: 0.9};

/** So that "Heathrow" finds London Heathrow Airport. */
const endingsOf = (name: string) =>
  splitName(name)
    .filter(word => word !== 'international' && word !== 'airport')
    .map((_, start, words) => words.slice(start).join(' '))
    .slice(1);

/** Those with scheduled flights, each under the city that it is listed for. */
export function listAirports(settlements: Listing[]) {
  const settlementsNear = finderAmong(settlements);
  const airports = readOurAirports().airports.filter(
    airport => airport.scheduled_service === 'yes',
  );

  return airports.map((airport): Listing => {
    const lat = Number(airport.latitude_deg);
    const lng = Number(airport.longitude_deg);
    const served = airport.municipality.split(/ ?[(,/]/)[0];
    const within = (km: number) =>
      settlementsNear({lat, lng}, km).filter(
        place => place.countryCode === airport.iso_country,
      );
    const near = within(SERVES_KM);
    const town =
      near.find(place => place.name === served) ??
      near.find(place => place.otherNames.includes(served)) ??
      within(BESIDE_KM).at(0);

    return {
      kind: 'airport',
      name: airport.name,
      otherNames: [airport.iata_code, ...endingsOf(airport.name)],
      city: town?.city ?? null,
      region: town?.region ?? '',
      regionCode: town?.regionCode ?? '',
      countryCode: airport.iso_country,
      lat,
      lng,
      radiusKm:
        airport.type === 'large_airport' ? AIRPORT_KM.large : AIRPORT_KM.other,
    };
  });
}
