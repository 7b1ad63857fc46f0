import type {Page} from '@playwright/test';

type Method = {owner: string; name: string; argument?: string};

/** The browser's methods behind the dev entry's disk, store and fake media server. */
const METHODS = {
  reading: {owner: 'Blob', name: 'arrayBuffer'},
  writing: {owner: 'FileSystemFileHandle', name: 'createWritable'},
  saving: {owner: 'IDBObjectStore', name: 'put'},
  uploading: {
    owner: 'FileSystemDirectoryHandle',
    name: 'getDirectoryHandle',
    argument: 'fake-media-server',
  },
} satisfies Record<string, Method>;

/** Holds that work up, so that its progress stays in view. Returns how to let it go on. */
export async function stall(page: Page, work: keyof typeof METHODS) {
  const gate = await page.evaluateHandle(({owner, name, argument}: Method) => {
    const {prototype} = window[owner];
    const original = prototype[name];
    const opened = Promise.withResolvers();
    prototype[name] = async function (...given) {
      if (!argument || given[0] === argument) await opened.promise;
      return original.apply(this, given);
    };
    return opened;
  }, METHODS[work]);
  return () => gate.evaluate(({resolve}) => resolve());
}

/** Has that work fail for want of room. Returns how to let it succeed again. */
export async function fillDisk(page: Page, work: keyof typeof METHODS) {
  const undo = await page.evaluateHandle(({owner, name}: Method) => {
    const {prototype} = window[owner];
    const original = prototype[name];
    prototype[name] = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (prototype[name] = original);
  }, METHODS[work]);
  return () => undo.evaluate(run => run());
}

/** Holds back the end of every save. Returns how to let them end. */
export async function stallSaving(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const opened = Promise.withResolvers();
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      set(listener) {
        this.addEventListener('complete', () => opened.promise.then(listener));
      },
    });
    return opened;
  });
  return () => gate.evaluate(({resolve}) => resolve());
}

/** Has any screen throw that draws a date. */
export const breakDates = (page: Page) =>
  page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new RangeError('Invalid time value');
      },
    });
  });

/** Has the next launch fail to read the diary. Returns how to mend the store. */
export async function breakStoreAtLaunch(page: Page) {
  await page.addInitScript(() => {
    const {prototype} = IDBObjectStore;
    const {getAllKeys} = prototype;
    prototype.getAllKeys = () => {
      throw new DOMException('The store did not answer.', 'UnknownError');
    };
    window.mendStore = () => void (prototype.getAllKeys = getAllKeys);
  });
  return () => page.evaluate(() => window.mendStore());
}

/** Has every later launch wait for the diary for ever. */
export const stallStoreAtLaunch = (page: Page) =>
  page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).includes('/entries/') ? {} : get.call(this, key);
    };
  });
