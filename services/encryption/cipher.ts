/**
 * AES-256-GCM with a random nonce. What is sealed is the nonce, the ciphertext
 * and the tag, and it opens only with the same `address`.
 */
export type CipherKey = {
  seal(plain: Uint8Array, address: string): Promise<Uint8Array>;
  open(sealed: Uint8Array, address: string): Promise<Uint8Array>;
  /** These two leave base64 to native code, where it costs next to nothing. */
  sealToBase64(plain: Uint8Array, address: string): Promise<string>;
  openBase64(sealed: string, address: string): Promise<Uint8Array>;
};

export type Cipher = {
  randomBytes(length: number): Uint8Array;
  importKey(bytes: Uint8Array): Promise<CipherKey>;
};

/** Where the device keeps each account's twelve words. */
export type KeyStore = {
  read(uid: string): Promise<string | null>;
  write(uid: string, words: string): Promise<void>;
  remove(uid: string): Promise<void>;
};
