import type {FoundPlace} from './place';
import type {Point} from '../records/schemas';

/** One named thing in the place data. */
export type Site = Point & {
  kind: Exclude<FoundPlace['kind'], 'point' | 'diary'>;
  name: string;
  /** The city that it is, is part of or serves. */
  city: string | null;
  region: string;
  /** As people write it: IL, NSW. */
  regionCode: string;
  countryCode: string;
  /** The country that the drawn borders put it in, if that is another. */
  drawnIn?: string;
  /** How far from its centre it is thought to reach. */
  radiusKm: number;
};

/** A site, and its distance from the point that is being named. */
export type Neighbour = Site & {km: number};

/** The rest can only be searched for. */
export const namesPoints = ({kind}: Site) =>
  kind === 'town' || kind === 'district' || kind === 'airport';

/** One line, which the index, the server and the phone's storage pass on unread. */
export const encodeSite = (site: Site) =>
  [
    site.kind,
    site.name,
    site.kind === 'town' ? '' : site.city,
    site.region,
    site.regionCode,
    site.countryCode,
    site.drawnIn,
    Number(site.lat.toFixed(5)),
    Number(site.lng.toFixed(5)),
    Number(site.radiusKm.toFixed(2)),
  ].join('\t');

export function decodeSite(line: string): Site {
  const fields = line.split('\t');
  return {
    kind: fields[0] as Site['kind'],
    name: fields[1],
    city: fields[0] === 'town' ? fields[1] : fields[2] || null,
    region: fields[3],
    regionCode: fields[4],
    countryCode: fields[5],
    drawnIn: fields[6] || undefined,
    lat: Number(fields[7]),
    lng: Number(fields[8]),
    radiusKm: Number(fields[9]),
  };
}
