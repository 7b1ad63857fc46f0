import * as v from 'valibot';

import {accountKey} from '@/services/storage/keys';
import {readValue, writeValue} from '@/services/storage/storedValue';

const KEPT = 10;

const PastImportSchema = v.object({
  importedAt: v.number(),
  fileName: v.string(),
  /** Null until it has ended, so also if the app was closed during it. */
  imported: v.nullable(v.number()),
});

export type PastImport = v.InferOutput<typeof PastImportSchema>;

const keyOf = (uid: string) => accountKey(uid, 'imports');

/** This device's latest imports, newest first. */
export const readHistory = async (uid: string) =>
  (await readValue(keyOf(uid), v.array(PastImportSchema))) ?? [];

/** Null drops the import, which has nothing left to undo. */
export async function noteImport(
  uid: string,
  importedAt: number,
  past: PastImport | null,
) {
  const others = (await readHistory(uid)).filter(
    other => other.importedAt !== importedAt,
  );
  const history = past ? [past, ...others].slice(0, KEPT) : others;
  await writeValue(keyOf(uid), history);
  return history;
}
