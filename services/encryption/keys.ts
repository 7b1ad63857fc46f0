import {deriveSecrets} from '@/domain/encryption/secrets';

import type {Cipher} from './cipher';

const SAMPLE = {
  key: new Uint8Array(32).fill(7),
  address: 'sample',
  text: 'Inkmile · 日記',
  sealed: 'AQEBAQEBAQEBAQEBP4/i2vnTiS4TY/zH55KYmTC3PaPhkV9EZ4Ne79/GlQI6',
};

/** Conversion replaces the only backup, so a faulty cipher must never get that far. */
async function checkCipher(cipher: Cipher) {
  const {address, text, sealed} = SAMPLE;
  const key = await cipher.importKey(SAMPLE.key);
  const plain = new TextEncoder().encode(text);
  const opened = [
    await key.openBase64(sealed, address),
    await key.openBase64(await key.sealToBase64(plain, address), address),
    await key.open(await key.seal(plain, address), address),
  ];
  return opened.every(bytes => new TextDecoder().decode(bytes) === text);
}

export async function createKeys(cipher: Cipher, uid: string, words: string) {
  if (!(await checkCipher(cipher).catch(() => false)))
    throw new Error('Encryption does not work properly on this device.');
  const {recordKey, mediaKey, ...rest} = deriveSecrets(words, uid);
  return {
    ...rest,
    uid,
    words,
    records: await cipher.importKey(recordKey),
    media: await cipher.importKey(mediaKey),
  };
}

export type Keys = Awaited<ReturnType<typeof createKeys>>;
