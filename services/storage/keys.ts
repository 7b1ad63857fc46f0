/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

/** All that one account stores lies under one prefix, so one sweep wipes it. */
export const accountKey = (uid: string, name = '') => `account/${uid}/${name}`;
