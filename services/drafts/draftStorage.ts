import type {Draft} from '@/domain/draft';
import {StoredDraftSchema} from '@/domain/records/storedDraft';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {parseStored} from '@/services/storage/storedValue';
import {createWriteQueue} from '@/services/storage/writeQueue';

export function createDraftStorage(storage: KeyValueStore, uid: string) {
  const prefix = accountKey(uid, 'drafts/');
  const damagedPrefix = accountKey(uid, 'damagedDrafts/');
  const writes = createWriteQueue(storage);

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
    write: (id: string, draft: Draft | null) =>
      writes.write(prefix + id, draft),
    close: writes.close,
  };
}
