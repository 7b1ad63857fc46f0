import * as SecureStore from 'expo-secure-store';
import {getReactNativePersistence} from 'firebase/auth';

// Readable while a walk is recorded with the screen off, and in no backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// Firebase's keys hold colons and brackets, which SecureStore refuses.
const toSecureKey = (key: string) => key.replace(/[^\w.-]/g, '_');

/** Keeps Firebase's tokens in the iOS keychain, or under Android's Keystore. */
export const persistence = getReactNativePersistence({
  getItem: key => SecureStore.getItemAsync(toSecureKey(key), OPTIONS),
  setItem: (key, value) =>
    SecureStore.setItemAsync(toSecureKey(key), value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(toSecureKey(key), OPTIONS),
});
