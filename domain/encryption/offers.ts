import type {Entry} from '../records/schemas';
import {isSourceId} from '../sourceId';

const WORTH_PROTECTING = 20;

export const LARGE_IMPORT = 100;

/** By what the diarist wrote here, since an import makes its own offer. */
export function isWorthProtecting(entries: readonly Entry[]) {
  let written = 0;
  return entries.some(
    ({id}) => !isSourceId(id) && ++written >= WORTH_PROTECTING,
  );
}
