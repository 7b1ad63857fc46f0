import pLimit from 'p-limit';

import type {Draft} from '@/domain/draft';
import {StoredDraftSchema} from '@/domain/records/storedDraft';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {parseStored} from '@/services/storage/storedValue';

/**
 * Writes each draft as it changes, with no timer that a kill could outrun.
 * What is typed during one write goes out together in the next.
 */
export function createDraftStorage(storage: KeyValueStore, uid: string) {
  const prefix = accountKey(uid, 'drafts/');
  const damagedPrefix = accountKey(uid, 'damagedDrafts/');
  const waiting = new Map<string, Draft | null>();
  const queue = pLimit(1);
  let closed = false;

  async function flush(id: string) {
    const draft = waiting.get(id);
    if (draft === undefined) return;
    if (draft) await storage.setItem(prefix + id, JSON.stringify(draft));
    else await storage.multiRemove([prefix + id]);
    // Only now, so that after a failure the next in line tries, and fails, too.
    if (waiting.get(id) === draft) waiting.delete(id);
  }

  /** A damaged one moves to where no launch trips over it and no edit overwrites it. */
  async function read(key: string) {
    const json = (await storage.getItem(key)) ?? '';
    const draft = parseStored(json, StoredDraftSchema);
    if (draft) return draft;
    await storage.setItem(
      `${key.replace(prefix, damagedPrefix)}@${Date.now()}`,
      json,
    );
    await storage.multiRemove([key]);
    throw new Error('It is damaged, and has been set aside.');
  }

  return {
    async readAll() {
      const keys = await storage.getAllKeys();
      return {
        results: await Promise.allSettled(
          keys.filter(key => key.startsWith(prefix)).map(read),
        ),
        hadDamage: keys.some(key => key.startsWith(damagedPrefix)),
      };
    },
    write(id: string, draft: Draft | null) {
      if (!closed) waiting.set(id, draft);
      return queue(() => flush(id));
    },
    async close() {
      closed = true;
      await queue(() => waiting.clear());
    },
  };
}
