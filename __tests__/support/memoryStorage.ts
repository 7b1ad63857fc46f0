const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Like Android's AsyncStorage, it stores any value but reads none over 2 MB. */
export function createMemoryStorage(values = new Map<string, string>()) {
  return {
    values,
    async getItem(key: string) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
  };
}
