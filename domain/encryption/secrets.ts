import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {mnemonicToEntropy} from '@scure/bip39';
import {wordlist} from '@scure/bip39/wordlists/english.js';

/** All that the twelve words give one account. Only `keyId` leaves the device. */
export function deriveSecrets(words: string, uid: string) {
  const secret = mnemonicToEntropy(words, wordlist);
  const derive = (purpose: string, length: number) =>
    hkdf(
      sha256,
      secret,
      utf8ToBytes(uid),
      utf8ToBytes(`inkmile/1/${purpose}`),
      length,
    );
  return {
    keyId: bytesToHex(derive('key-id', 8)),
    recordKey: derive('records', 32),
    mediaKey: derive('media', 32),
    importSalt: bytesToHex(derive('imports', 32)),
  };
}
