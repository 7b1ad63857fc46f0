import * as v from 'valibot';

import {Unreadable} from '../../transfer/unreadable';

/** A detail that is not worth losing an entry over: if odd, it is absent. */
export const maybe = <S extends v.GenericSchema>(schema: S) =>
  v.fallback(v.optional(schema), undefined);

/** Without the cost of a failed check, which a large file would pay for each field. */
const lenient = <T>(read: (value: unknown) => T) =>
  v.pipe(v.unknown(), v.transform(read));

export const maybeText = v.optional(
  lenient(value => (typeof value === 'string' ? value.trim() : undefined)),
);

const asNumber = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.toNumber());

export const numeric = v.union([v.number(), asNumber]);

export const maybeNumber = maybe(numeric);

/** True also as text or 1, which is how converters and YAML leave it. */
export const maybeFlag = v.optional(
  lenient(
    value =>
      value === true ||
      value === 1 ||
      (typeof value === 'string' && /^(true|yes|1)$/i.test(value)),
  ),
  false,
);

/** Those of its items that fit. */
export const maybeList = <S extends v.GenericSchema>(item: S) =>
  v.optional(
    lenient((value): v.InferOutput<S>[] =>
      Array.isArray(value)
        ? value
            .map(one => v.safeParse(item, one))
            .filter(({success}) => success)
            .map(({output}) => output)
        : [],
    ),
    null,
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

/** "Dundas Castle, Edinburgh": the first two that differ. */
export function placeNameOf(...names: (string | undefined)[]) {
  const first = names.find(Boolean);
  const second = names.find(name => name && name !== first);
  return second ? `${first}, ${second}` : (first ?? null);
}
