import type {KeyStore} from '@/services/encryption/cipher';

import {storage} from './storage';

const nameOf = (uid: string) => `keyStore/${uid}`;

/** SecureStore has no browser build. This one protects nothing. */
export const keyStore: KeyStore = {
  read: uid => storage.getItem(nameOf(uid)),
  write: (uid, words) => storage.setItem(nameOf(uid), words),
  remove: uid => storage.multiRemove([nameOf(uid)]),
};
