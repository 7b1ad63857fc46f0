import * as v from 'valibot';

import {services} from '@/services/services';

/** Undefined if there is none, or it does not fit. A failed read rejects. */
export async function readValue<T>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
) {
  const json = await services().storage.getItem(key);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

export const writeValue = (key: string, value: unknown) =>
  services().storage.setItem(key, JSON.stringify(value));
