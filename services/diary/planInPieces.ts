import {chunk} from '@/domain/lists';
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
  for (const [at, piece] of chunk(items, PIECE).entries()) {
    if (at) await pause(0);
    changes.push(...piece.flatMap(plan));
  }
  return changes;
}
