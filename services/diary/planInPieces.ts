import type {Change} from '@/domain/records/rows';
import {inPieces} from '@/services/slices';

/** About a frame's work on a phone. */
const PIECE = 100;

/** For a commit of thousands of records: the screen draws between the pieces. */
export async function planInPieces<T>(
  items: readonly T[],
  plan: (item: T) => Change | Change[],
) {
  const changes: Change[] = [];
  await inPieces(items, PIECE, piece => changes.push(...piece.flatMap(plan)));
  return changes;
}
