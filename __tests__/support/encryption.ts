import {createDecipheriv, hkdfSync} from 'node:crypto';

import vectors from '../fixtures/sealed.json';

export const {words: WORDS} = vectors;
export const OTHER_WORDS =
  'letter advice cage absurd amount doctor acoustic avoid letter advice cage above';

// A reader of the backup under WORDS, from docs/engineers/encryption.md and with none of the app's code.

const derive = (uid: string, purpose: string, length: number) =>
  Buffer.from(
    hkdfSync(
      'sha256',
      Buffer.from(vectors.secret, 'hex'),
      uid,
      `inkmile/1/${purpose}`,
      length,
    ),
  );

function decrypt(key: Buffer, address: string, box: Uint8Array) {
  const cipher = createDecipheriv('aes-256-gcm', key, box.subarray(0, 12));
  cipher.setAAD(Buffer.from(address)).setAuthTag(box.subarray(-16));
  return Buffer.concat([cipher.update(box.subarray(12, -16)), cipher.final()]);
}

export const keyIdOf = (uid: string) =>
  derive(uid, 'key-id', 8).toString('hex');

export const openRecord = (
  collection: string,
  {userId, id, sealed}: {userId: string; id: string; sealed: string},
) =>
  JSON.parse(
    decrypt(
      derive(userId, 'records', 32),
      `${userId}/${collection}/${id}`,
      Buffer.from(sealed, 'base64'),
    ).toString(),
  );

/** `name` is the file's plain name. */
export function openStoredFile(uid: string, name: string, stored: Uint8Array) {
  const size = 2 ** 20 + 28;
  const count = Math.ceil(stored.length / size);
  return Buffer.concat(
    Array.from({length: count}, (_, index) =>
      decrypt(
        derive(uid, 'media', 32),
        `users/${uid}/${name}/${index}/${index === count - 1}`,
        stored.subarray(index * size, (index + 1) * size),
      ),
    ),
  );
}
