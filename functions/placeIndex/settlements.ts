import {groupBy} from '@/domain/lists';
import {kmBetween} from '@/domain/places/ranking';

import {commonest} from './commonest';
import {readCounted, readUncounted, type Settlement} from './sources';

/** A centre moves about this much from one extract to the next. */
const SAME_PLACE_KM = 10;
/** The share of an old region's towns that must agree on what it is now. */
const AGREEMENT = 0.9;

const nameKey = ({name, divisions}: Settlement) => `${divisions[0]}.${name}`;
const regionKey = ({divisions}: Settlement) => divisions.slice(0, 2).join('.');

/**
 * Regions are named by the later extract's codes, and a country such as Vietnam
 * has given its old codes to other regions. So each town takes the code that it
 * has there, or else the one that its old region's towns took, or else none.
 */
function updateRegions(counted: Settlement[], later: Settlement[]) {
  const namesakes = groupBy(later, nameKey);
  function findLaterCode(town: Settlement) {
    const codes = (namesakes.get(nameKey(town)) ?? [])
      .filter(other => kmBetween(town, other) <= SAME_PLACE_KM)
      .map(other => other.divisions[1]);
    return codes.find(code => code === town.divisions[1]) ?? codes.at(0);
  }

  return [...groupBy(counted, regionKey).values()].flatMap(towns => {
    const codes = towns.map(findLaterCode);
    const usual = commonest(codes.filter(code => code !== undefined));
    const isSure =
      usual &&
      (usual.share >= AGREEMENT || usual.value === towns[0].divisions[1]);
    return towns.map((town, at) => ({
      ...town,
      divisions: town.divisions.with(
        1,
        codes[at] ?? (isSure ? usual.value : ''),
      ),
    }));
  });
}

/**
 * A large Japanese city has a code for each ward, 26101 to 26111 in Kyoto. A
 * prefecture's second and third such city start again at 130, 140 or 150.
 */
function joinWards(town: Settlement) {
  if (town.divisions[0] !== 'JP') return town;
  const city = town.divisions[3].replace(
    /^(\d\d1)(?:[0-2]|([3-5]))\d$/,
    '$1$2',
  );
  return {...town, divisions: town.divisions.with(3, city)};
}

/** One extract has populations; a later one adds thousands of districts. */
export function readSettlements() {
  const identities = (place: Settlement) => [
    `${regionKey(place)}.${place.name}`,
    `${place.lat},${place.lng}`,
  ];
  const later = readUncounted();
  const counted = updateRegions(readCounted(), later).map(joinWards);
  const known = new Set(counted.flatMap(identities));
  return counted.concat(
    later.filter(row => !identities(row).some(id => known.has(id))),
  );
}
