import * as SecureStore from 'expo-secure-store';

import {expoCipher} from '@/services/encryption/expoCipher';
import {createKeys} from '@/services/encryption/keys';
import {keyStore} from '@/services/phone/keyStore';

import vectors from '../../fixtures/sealed.json';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'after first unlock',
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(async () => null),
  // On iOS it resolves whatever the keychain answers.
  deleteItemAsync: async () => {},
}));

// The native module as its Kotlin source behaves on Android 9, under the library's own JavaScript.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const {nodeCipher} = require('../../support/nodeCipher');
  const bytesOf = input =>
    typeof input === 'string'
      ? Buffer.from(input, 'base64')
      : Buffer.from(input);
  const addressIn = ({additionalData}) => bytesOf(additionalData).toString();

  class SealedData {
    static fromParts = (iv, rest) =>
      SealedData.fromCombined(Buffer.concat([iv, rest].map(bytesOf)));
    static fromCombined(bytes) {
      if (typeof bytes === 'string') throw new Error('Expected a ByteArray');
      const combined = async format =>
        format ? bytes.toString(format) : bytes;
      return {bytes, combined, combinedSize: bytes.length};
    }
  }
  class EncryptionKey {
    static import = nodeCipher.importKey;
  }
  return {
    SealedData,
    EncryptionKey,
    encryptAsync: async (plain, key, options) =>
      SealedData.fromCombined(
        await key.seal(bytesOf(plain), addressIn(options)),
      ),
    decryptAsync: async ({bytes}, key, options) =>
      Uint8Array.of(
        ...(await key.open(bytes, addressIn(options))),
        ...Buffer.alloc(16),
      ),
  };
});

test("the fixed vectors open through expo-crypto, without old Android's extra zeros", async () => {
  const {uid, words, group, file} = vectors;
  const {records, media} = await createKeys(expoCipher, uid, words);
  const record = await records.openBase64(group.sealed, `${uid}/groups/food`);
  expect(JSON.parse(Buffer.from(record).toString())).toEqual(group.data);
  const photo = await media.open(
    Buffer.from(file.sealed, 'base64'),
    `${file.path}/0/true`,
  );
  expect(Buffer.from(photo).toString()).toBe(file.text);
});

test('the words are stored so that no new fingerprint can destroy them', async () => {
  await keyStore.write('uid', vectors.words);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'words.uid',
    vectors.words,
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    },
  );
});

test('words that the keychain has not let go of are not taken for removed', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce(vectors.words);
  await expect(keyStore.remove('uid')).rejects.toThrow('still on this device');
  await expect(keyStore.remove('uid')).resolves.toBeUndefined();
});
