import type {ServerDocument} from '@/domain/sync/documents';

import type {Round} from './round';

export const BATCH_RECORDS = 200;
// In UTF-16 units of at most 3 bytes each, or 4 once sealed. A request may be 10 MiB.
const BATCH_LENGTH = 1_000_000;

/** As many of the first items as one request can hold, each with its text as `data`. */
export function takeBatch<Item extends object>(
  {pace}: Round,
  items: Iterable<Item>,
  textOf: (item: Item) => string,
) {
  const batch: (Item & Pick<ServerDocument, 'data'>)[] = [];
  let length = 0;
  for (const item of items) {
    const text = textOf(item);
    batch.push({...item, data: JSON.parse(text)});
    length += text.length;
    if (batch.length >= BATCH_RECORDS * pace || length >= BATCH_LENGTH * pace)
      break;
  }
  return batch;
}

/**
 * Writes on top of the cursor. A refused batch is halved until the bad record is
 * alone and refused again. False if the head moved, so that a pull is due.
 */
export function sendBatch<D extends ServerDocument>(
  round: Round,
  documents: D[],
  onSettled?: (batch: D[], outcome: 'taken' | 'refused') => Promise<void>,
) {
  const {store, server} = round;

  async function send(batch: D[], refusedBefore: boolean): Promise<boolean> {
    if (!batch.length) return true;
    const {diaryId, cursor, mark: previousMark} = store.checkpoint;
    const [seq, mark] = [cursor + 1, round.newId()];
    if (await server.push({diaryId, seq, mark, previousMark}, batch)) {
      // The mark first, or a kill would leave synced rows that no mark vouches for.
      await store.saveCheckpoint({cursor: seq, mark});
      await onSettled?.(batch, 'taken');
      return true;
    }

    const head = await server.readHead();
    const isUnmoved =
      head?.seq === cursor &&
      head.diaryId === diaryId &&
      (head.mark ?? null) === previousMark;
    if (!isUnmoved || head.pendingDelete) return false;
    if (batch.length === 1 && refusedBefore) {
      await onSettled?.(batch, 'refused');
      return true;
    }
    const half = Math.ceil(batch.length / 2);
    return (
      (await send(batch.slice(0, half), true)) && send(batch.slice(half), true)
    );
  }

  return send(documents, false);
}
