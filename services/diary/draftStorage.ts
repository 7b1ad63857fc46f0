import type {Draft} from '@/domain/draft';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {createTurns} from '@/services/turns';

/**
 * Writes each draft as it changes, with no timer that a kill could outrun.
 * What is typed during one write goes out together in the next.
 */
export function createDraftStorage(storage: KeyValueStore, uid: string) {
  const prefix = accountKey(uid, 'drafts/');
  const waiting = new Map<string, Draft | null>();
  const inTurn = createTurns();
  let closed = false;

  async function flush(id: string) {
    const draft = waiting.get(id);
    if (draft === undefined) return;
    if (draft) await storage.setItem(prefix + id, JSON.stringify(draft));
    else await storage.multiRemove([prefix + id]);
    // Only now, so that after a failure the next in line tries, and fails, too.
    if (waiting.get(id) === draft) waiting.delete(id);
  }

  return {
    /** One that cannot be read is left where it is. */
    async readAll() {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(prefix),
      );
      return Promise.allSettled(
        keys.map(
          async key => JSON.parse((await storage.getItem(key)) ?? '') as Draft,
        ),
      );
    },
    write(id: string, draft: Draft | null) {
      if (!closed) waiting.set(id, draft);
      return inTurn(() => flush(id));
    },
    async close() {
      closed = true;
      await inTurn(() => waiting.clear());
    },
  };
}
