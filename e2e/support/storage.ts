import {expect, type BrowserContext, type Page} from '@playwright/test';

type Pair = [key: string, value: string];

/** Runs in the page, on the database where the dev entry keeps the app's values. */
async function inDatabase(written: Pair[] | null) {
  const done = <T>(request: IDBRequest<T>) =>
    new Promise<T>((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const opening = indexedDB.open('inkmile');
  opening.onupgradeneeded = () => opening.result.createObjectStore('values');
  const database = await done(opening);
  const transaction = database.transaction('values', 'readwrite');
  const committed = new Promise(resolve => (transaction.oncomplete = resolve));
  const store = transaction.objectStore('values');
  written?.forEach(([key, value]) => store.put(value, key));
  const [keys, values] = written
    ? [[], []]
    : await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
  await committed;
  database.close();
  return keys.map((key, index) => [key, values[index]] as Pair);
}

export const storedValues = async (page: Page) =>
  Object.fromEntries(await page.evaluate(inDatabase, null));

const PAIRS_PER_MESSAGE = 100;

export async function storeValues(page: Page, values: Iterable<Pair>) {
  const pairs = [...values];
  while (pairs.length)
    await page.evaluate(inDatabase, pairs.splice(0, PAIRS_PER_MESSAGE));
}

/** Closes the app, and stores values for it to find at its next launch. */
export async function storeForLaunch(page: Page, values: Iterable<Pair>) {
  await page.route('**/blank', route => route.fulfill({body: ''}), {times: 1});
  await page.goto('/blank');
  await storeValues(page, values);
}

/** Each syncs, and has sent all that it had before the next begins. */
export async function reconnectInTurn(
  devices: {page: Page; context: BrowserContext}[],
) {
  for (const {page, context} of devices) {
    await context.setOffline(true);
    await context.setOffline(false);
    await expect
      .poll(async () => Object.values(await storedValues(page)).join())
      .not.toContain('"syncState":"pending"');
  }
}
