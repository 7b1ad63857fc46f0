import type {Weather} from '../../records/schemas';

/** The worst comes first, since "sunny, with showers" is a rainy day. */
const SKIES: [Weather, RegExp][] = [
  ['snowy', /\b(snow|sleet|flurr|blizzard)|^13[dn]?$/i],
  ['rainy', /\b(rain|shower|drizzle|thunder|storm|hail)|^(09|1[01])[dn]?$/i],
  ['foggy', /\b(fog|misty?\b|haz[ey]\b)|^50[dn]?$/i],
  ['cloudy', /\b(cloud|overcast)|^0[234][dn]?$/i],
  ['windy', /\b(windy?\b|breez)/i],
  ['sunny', /\b(clear|fair\b|sunny|sun\b)|^01[dn]?$/i],
];

/** From words such as "Mostly Clear", or an OpenWeather icon such as "03n". */
export const weatherOf = (sky?: string) =>
  (sky && SKIES.find(([, words]) => words.test(sky))?.[0]) || null;
