import * as v from 'valibot';

import {PointSchema, type Weather} from '../../records/schemas';
import {Unreadable} from '../../transfer/unreadable';

/** A detail that is not worth losing an entry over: if odd, it is absent. */
export const maybe = <S extends v.GenericSchema>(schema: S) =>
  v.fallback(v.optional(schema), undefined);

export const maybeText = maybe(v.pipe(v.string(), v.trim()));

const asNumber = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.toNumber());

export const numeric = v.union([v.number(), asNumber]);

export const maybeNumber = maybe(numeric);

export const maybeList = <S extends v.GenericSchema>(item: S) =>
  v.pipe(
    v.fallback(v.optional(v.array(maybe(item)), []), []),
    v.transform(items => items.filter(Boolean) as v.InferOutput<S>[]),
  );

/** Throws a cause that names the field at fault. */
export function parseOrRefuse<S extends v.GenericSchema>(
  schema: S,
  value: unknown,
) {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]);
  throw new Unreadable(
    field ? `Its “${field}” is missing or not valid.` : 'It is not an entry.',
  );
}

/** Sources write 0, 0 or a huge number for "no place". */
export function pointOf(lat?: number, lng?: number) {
  const point = {lat, lng};
  return (lat || lng) && v.is(PointSchema, point) ? point : undefined;
}

const WEATHER_CODES: [Weather, RegExp][] = [
  ['sunny', /^(clear|fair|01)$/],
  ['cloudy', /^((partly-|mostly-)?cloudy|0[234])$/],
  ['rainy', /^(rain|09|1[01])$/],
  ['snowy', /^(snow|sleet|13)$/],
  ['windy', /^wind$/],
  ['foggy', /^(fog|50)$/],
];

/** From a name such as "clear-night", or an OpenWeather icon such as "03n". */
export function weatherOf(code = '') {
  const sky = code.toLowerCase().replace(/-(day|night)$|(\d)[dn]$/, '$2');
  return WEATHER_CODES.find(([, codes]) => codes.test(sky))?.[0] ?? null;
}

/** "Dundas Castle, Edinburgh": the first two that differ. */
export const placeNameOf = (...names: (string | undefined)[]) =>
  [...new Set(names.filter(Boolean))].slice(0, 2).join(', ') || null;
