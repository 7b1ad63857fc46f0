import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

import type {Cipher, KeyStore} from '@/services/encryption/cipher';

/** expo-crypto's part, played by Node. It takes no turn of the event loop, so fake timers suit it. */
export const nodeCipher: Cipher = {
  randomBytes: length => new Uint8Array(randomBytes(length)),
  async importKey(key) {
    function seal(plain: Uint8Array, address: string) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(Buffer.from(address));
      const parts = [nonce, cipher.update(plain), cipher.final()];
      return Buffer.concat([...parts, cipher.getAuthTag()]);
    }
    function open(sealed: Uint8Array, address: string) {
      const cipher = createDecipheriv(
        'aes-256-gcm',
        key,
        sealed.subarray(0, 12),
      );
      cipher.setAAD(Buffer.from(address)).setAuthTag(sealed.subarray(-16));
      const plain = cipher.update(sealed.subarray(12, -16));
      cipher.final();
      return plain;
    }
    return {
      seal: async (...given) => seal(...given),
      open: async (...given) => open(...given),
      sealToBase64: async (...given) => seal(...given).toString('base64'),
      openBase64: async (sealed, address) =>
        open(Buffer.from(sealed, 'base64'), address),
    };
  },
};

export function createMemoryKeyStore() {
  const values = new Map<string, string>();
  const keyStore: KeyStore = {
    read: async uid => values.get(uid) ?? null,
    write: async (uid, words) => void values.set(uid, words),
    remove: async uid => void values.delete(uid),
  };
  return {...keyStore, values};
}
