import * as SecureStore from 'expo-secure-store';

import type {KeyStore} from '@/services/encryption/cipher';

// Never requireAuthentication, with which a new fingerprint destroys the value.
const OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK};

const nameOf = (uid: string) => `words.${uid}`;

/** In the iOS keychain, or under Android's Keystore. */
export const keyStore: KeyStore = {
  read: uid => SecureStore.getItemAsync(nameOf(uid), OPTIONS),
  write: (uid, words) => SecureStore.setItemAsync(nameOf(uid), words, OPTIONS),
  async remove(uid) {
    await SecureStore.deleteItemAsync(nameOf(uid), OPTIONS);
    // On iOS the library does not say when that has failed.
    if (await keyStore.read(uid))
      throw new Error('The twelve words are still on this device.');
  },
};
