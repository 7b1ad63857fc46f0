import pLimit from 'p-limit';

import type {KeyValueStore} from './keys';

/**
 * Writes JSON values as they change, with no timer that a kill could outrun.
 * What changes during one write goes out together in the next.
 */
export function createWriteQueue(storage: KeyValueStore) {
  const waiting = new Map<string, object | null>();
  const queue = pLimit(1);
  let closed = false;

  async function flush(key: string) {
    const value = waiting.get(key);
    if (value === undefined) return;
    if (value) await storage.setItem(key, JSON.stringify(value));
    else await storage.multiRemove([key]);
    // Only now, so that after a failure the next in line tries, and fails, too.
    if (waiting.get(key) === value) waiting.delete(key);
  }

  return {
    /** Null removes the value. */
    write(key: string, value: object | null) {
      if (!closed) waiting.set(key, value);
      return queue(() => flush(key));
    },
    afterWrites: <T>(read: () => Promise<T>) => queue(read),
    async close() {
      closed = true;
      await queue(() => waiting.clear());
    },
  };
}
