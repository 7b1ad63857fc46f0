import {dequal} from 'dequal';
import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';

import {noteHead, type EncryptionStatus} from '@/domain/encryption/stage';
import {
  readWords,
  SECRET_BYTES,
  secretToWords,
} from '@/domain/encryption/words';
import type {UserRecord} from '@/domain/records/userRecord';
import type {FunctionsApi} from '@/services/backend/functionsApi';
import type {LocalStore} from '@/services/diary/localStore';
import {HaltError} from '@/services/sync/failure';

import type {Cipher, KeyStore} from './cipher';
import {createKeys, type Keys} from './keys';

type Parts = {
  cipher: Cipher;
  keyStore: KeyStore;
  api: Pick<FunctionsApi, 'startEncryption' | 'startOver'>;
};

export const initialKeyringState = () => ({
  status: 'unknown' as EncryptionStatus,
  /** This device holds words, but the backup has others. */
  hasOutdatedWords: false,
  /** Of the backup, whether or not this device can open it. */
  secrecy: 'plain' as 'plain' | 'partly' | 'sealed',
});

/** One account's key on this device, held against the key that its backup has. */
export function createKeyring(
  store: LocalStore,
  {cipher, keyStore, api}: Parts,
) {
  const {uid} = store;
  const state = createStore(initialKeyringState);
  const queue = pLimit(1);
  /** Undefined until the key store has answered, so one that fails is asked again. */
  let held: Keys | null | undefined;

  async function load() {
    const stored = await keyStore.read(uid).catch(() => undefined);
    if (stored === undefined) return;
    const read = readWords(stored ?? '');
    held = 'words' in read ? await createKeys(cipher, uid, read.words) : null;
    // A kill may have come between storing the key and noting it.
    if (held && !store.checkpoint.encryption)
      await noteStart(held).catch(() => {});
  }

  function findStatus(): EncryptionStatus {
    const note = store.checkpoint.encryption;
    if (!note) return held ? 'starting' : 'off';
    return note.keyId === held?.keyId ? note.stage : 'locked';
  }

  function publish() {
    const status = findStatus();
    const isSealed = store.checkpoint.encryption?.stage === 'on';
    const next = {
      status,
      hasOutdatedWords: status === 'locked' && Boolean(held),
      secrecy: isSealed ? 'sealed' : status === 'off' ? 'plain' : 'partly',
    } as const;
    if (!dequal(next, state.getState())) state.setState(next);
  }

  const enqueue = <T>(work: (status: EncryptionStatus) => T | Promise<T>) =>
    queue(async () => {
      await store.loaded;
      if (held === undefined) await load();
      // On a full disk, the next turn does it.
      if (held) await noteSalt(held).catch(() => {});
      try {
        return await work(findStatus());
      } finally {
        publish();
      }
    });

  async function storeKeys(keys: Keys) {
    await keyStore.write(uid, keys.words);
    if ((await keyStore.read(uid)) !== keys.words)
      throw new Error('This device could not store the words.');
    held = keys;
  }

  const noteStart = ({keyId}: Keys, diaryId = store.checkpoint.diaryId) =>
    store.saveCheckpoint({encryption: {keyId, diaryId, stage: 'starting'}});

  async function noteSalt({importSalt}: Keys) {
    const {importSalts} = store.checkpoint;
    if (!importSalts.includes(importSalt))
      await store.saveCheckpoint({importSalts: [...importSalts, importSalt]});
  }

  /** Null if the diary is not encrypted. It rejects if it is, and the key is not here. */
  const readKeys = () =>
    enqueue(status => {
      if (status === 'locked') throw new HaltError('needs-words');
      return held ?? null;
    });

  const readStatus = () => enqueue(status => status);
  // A failure comes again with the next sync, which shows it.
  readStatus().catch(() => {});

  return {
    state,
    readKeys,
    readStatus,
    importSalt: () => held?.importSalt,
    createWords: () => secretToWords(cipher.randomBytes(SECRET_BYTES)),

    /** For each read of the head. It rejects if sync must not go on. */
    follow: (head: UserRecord) =>
      enqueue<EncryptionStatus>(async () => {
        const before = store.checkpoint.encryption;
        const encryption = noteHead(head, before, held?.keyId);
        if (!dequal(encryption, before))
          await store.saveCheckpoint({encryption});
        const status = findStatus();
        if (status === 'locked') throw new HaltError('needs-words');
        if (status === 'undone') throw new HaltError('encryption-undone');
        return status;
      }),

    /** The server takes the first key id that it is told, and no other. */
    async announce() {
      const keys = await readKeys();
      if (keys) await api.startEncryption(keys.keyId);
    },

    /** Needs no connection: from here on, nothing readable leaves this device. */
    turnOn: (words: string) =>
      enqueue(async status => {
        if (status !== 'off')
          throw new Error('Your backup has twelve words already.');
        const keys = await createKeys(cipher, uid, words);
        await storeKeys(keys);
        await noteStart(keys);
      }),

    /** False, with nothing changed, unless these are the backup's words. */
    unlock: (words: string) =>
      enqueue(async () => {
        const keys = await createKeys(cipher, uid, words);
        const fits = keys.keyId === store.checkpoint.encryption?.keyId;
        if (fits) await storeKeys(keys);
        return fits;
      }),

    /** Accepts what a server that has gone back holds, in order to seal it. */
    encryptAgain: () =>
      enqueue(status => (status === 'undone' ? noteStart(held!) : undefined)),

    /** Has the server remove the backup that nobody can open, and expect these words. */
    async startOver(words: string) {
      const keys = await createKeys(cipher, uid, words);
      const lostKeyId = await enqueue(async status => {
        if (status !== 'locked')
          throw new Error('This device can still open your backup.');
        await storeKeys(keys);
        return store.checkpoint.encryption!.keyId;
      });
      await api.startOver(lostKeyId, keys.keyId);
      await enqueue(() => noteStart(keys, null));
    },
  };
}

export type Keyring = ReturnType<typeof createKeyring>;
