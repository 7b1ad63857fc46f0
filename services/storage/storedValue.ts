import * as v from 'valibot';

import type {KeyValueStore} from './keys';

/** Undefined if it is not JSON, or does not fit. */
export function parseStored<T>(
  json: string | null,
  schema: v.GenericSchema<unknown, T>,
) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

/** One small JSON value under its own key. */
export const createStoredValue = <T>(
  storage: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, T>,
) => ({
  /** Undefined if there is none, or it does not fit. A failed read rejects. */
  read: async () => parseStored(await storage.getItem(key), schema),
  write: (value: T) => storage.setItem(key, JSON.stringify(value)),
  remove: () => storage.multiRemove([key]),
});
