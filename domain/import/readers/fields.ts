import * as v from 'valibot';

import {PointSchema} from '../../records/schemas';
import {Unreadable} from '../../transfer/unreadable';

/** A detail that is not worth losing an entry over: if odd, it is absent. */
export const maybe = <S extends v.GenericSchema>(schema: S) =>
  v.fallback(v.optional(schema), undefined);

export const maybeText = maybe(v.pipe(v.string(), v.trim()));

const asNumber = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.toNumber());

export const numeric = v.union([v.number(), asNumber]);

export const maybeNumber = maybe(numeric);

/** True also as text or 1, which is how converters and YAML leave it. */
export const maybeFlag = v.pipe(
  v.optional(v.unknown(), false),
  v.transform(
    value => typeof value !== 'object' && /^(true|yes|1)$/i.test(`${value}`),
  ),
);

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

/** "Dundas Castle, Edinburgh": the first two that differ. */
export const placeNameOf = (...names: (string | undefined)[]) =>
  [...new Set(names.filter(Boolean))].slice(0, 2).join(', ') || null;
