import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import {
  NONCE_BYTES,
  SEAL_BYTES,
  TAG_BYTES,
} from '@/domain/encryption/sealedFiles';

import type {Cipher} from './cipher';

const NONCE_LETTERS = (NONCE_BYTES / 3) * 4;

// The library would read a string as base64.
const boundTo = (address: string) => ({
  additionalData: new TextEncoder().encode(address),
});

/** The system's own cipher: CryptoKit, Android's, or the browser's. */
export const expoCipher: Cipher = {
  // Not getRandomBytes, which falls back to Math.random in development.
  randomBytes: length => getRandomValues(new Uint8Array(length)),

  async importKey(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    const encrypt = (plain: Uint8Array, address: string) =>
      aesEncryptAsync(plain, key, boundTo(address));

    async function decrypt(sealed: AESSealedData, address: string) {
      const plain = await aesDecryptAsync(sealed, key, boundTo(address));
      // Android 9 and older add 16 zeros.
      return plain.subarray(0, sealed.combinedSize - SEAL_BYTES);
    }

    return {
      seal: async (plain, address) =>
        (await encrypt(plain, address)).combined(),
      open: async (sealed, address) =>
        decrypt(AESSealedData.fromCombined(sealed), address),
      sealToBase64: async (plain, address) =>
        (await encrypt(plain, address)).combined('base64'),
      // Android's fromCombined takes no base64.
      openBase64: async (sealed, address) =>
        decrypt(
          AESSealedData.fromParts(
            sealed.slice(0, NONCE_LETTERS),
            sealed.slice(NONCE_LETTERS),
            TAG_BYTES,
          ),
          address,
        ),
    };
  },
};
