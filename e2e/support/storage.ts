import type {Page} from '@playwright/test';

/** Stores these values where the dev entry keeps the app's, and returns all. */
export const accessStorage = (page: Page, values: [string, string][] = []) =>
  page.evaluate(async values => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const opening = indexedDB.open('inkmile');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    const database = await done(opening);
    const transaction = database.transaction('values', 'readwrite');
    const committed = new Promise(
      resolve => (transaction.oncomplete = resolve),
    );
    const store = transaction.objectStore('values');
    for (const [key, value] of values) store.put(value, key);
    const [keys, stored] = await Promise.all([
      done(store.getAllKeys()),
      done(store.getAll()),
    ]);
    await committed;
    database.close();
    return Object.fromEntries(
      keys.map((key, index) => [key, stored[index]]),
    ) as Record<string, string>;
  }, values);
