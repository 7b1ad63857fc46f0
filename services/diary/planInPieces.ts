import type {Change} from '@/domain/records/rows';
import {pause} from '@/services/slices';

/** About a frame's work on a phone. */
const PIECE = 100;

/** For a commit of thousands of records: the screen draws between the pieces. */
export async function planInPieces<T>(
  items: readonly T[],
  plan: (item: T) => Change | Change[],
) {
  const changes: Change[] = [];
  for (let start = 0; start < items.length; start += PIECE) {
    if (start) await pause(0);
    changes.push(...items.slice(start, start + PIECE).flatMap(plan));
  }
  return changes;
}
