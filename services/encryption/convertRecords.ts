import {isReadable} from '@/domain/encryption/envelope';
import {COLLECTIONS} from '@/domain/records/schemas';
import type {Position} from '@/domain/sync/checkpoint';
import type {ServerDocument} from '@/domain/sync/documents';
import {BATCH_RECORDS, sendBatch, takeBatch} from '@/services/sync/batch';
import {push} from '@/services/sync/push';
import type {Progress, Round} from '@/services/sync/round';
import type {SyncServer} from '@/services/sync/server';

import type {Keys} from './keys';
import {pushSealed} from './sealedServer';

type Pass = {
  /** The server with its documents as they are stored. */
  link: SyncServer;
  keys: Keys;
  upTo: number;
  onProgress(progress: Progress): void;
};

/**
 * Writes the server's readable documents back sealed, whether or not this app
 * understands them. They go on top of the cursor like any batch, so an edit that
 * is made meanwhile wins the race. False if one did, and a pull is due.
 */
export async function convertRecords(
  round: Round,
  {link, keys, upTo, onProgress}: Pass,
) {
  const server: SyncServer = {
    ...round.server,
    push: (...batch) => pushSealed(link, keys, ...batch),
  };

  async function sealAll(documents: ServerDocument[]) {
    while (documents.length) {
      const batch = takeBatch(round, documents, ({data}) =>
        JSON.stringify(data),
      );
      if (!(await sendBatch({...round, server}, batch))) return false;
      documents.splice(0, batch.length);
    }
    return true;
  }

  const ranges = COLLECTIONS.map(collection => ({
    collection,
    cursor: 0,
    head: upTo,
  }));
  const counts = await Promise.all(ranges.map(link.countRange));
  const total = counts.reduce((sum, count) => sum + count);
  let done = 0;

  for (const range of ranges.filter((_, index) => counts[index])) {
    let after: Position | undefined;
    do {
      onProgress({done, total});
      const size = Math.ceil(BATCH_RECORDS * round.pace);
      const page = await link.readPage({...range, after, size});
      // No tombstone goes again: delivered twice, one would end a restored photo.
      const readable = page.filter(isReadable);
      if (!(await sealAll(readable)) || !(await push(round))) return false;
      done += page.length;
      after = page.at(-1);
    } while (after);
  }
  return true;
}
