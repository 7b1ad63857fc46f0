import {createStore, delMany, get, keys, set} from 'idb-keyval';

import type {KeyValueStore} from '@/services/storage/keys';

const store = createStore('inkmile', 'values');

/** AsyncStorage's own browser build is localStorage, which a diary outgrows. */
export const storage: KeyValueStore = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  multiRemove: removed => delMany([...removed], store),
  getAllKeys: () => keys<string>(store),
};
