import {randomUUID} from 'node:crypto';

import {
  createFunctionsApi,
  type SendCall,
} from '@/services/backend/functionsApi';
import type {Diary} from '@/services/diary/diary';
import {createKeyring} from '@/services/encryption/keyring';
import {SyncEngine} from '@/services/sync/engine';
import type {SyncServer} from '@/services/sync/server';

import {createMemoryKeyStore, nodeCipher} from '../nodeCipher';

type Options = ConstructorParameters<typeof SyncEngine>[0];

export const aKeyring = (
  {store}: Diary,
  call: SendCall = () => Promise.reject(new Error('No functions here.')),
) =>
  createKeyring(store, {
    cipher: nodeCipher,
    keyStore: createMemoryKeyStore(),
    api: createFunctionsApi(call),
  });

/** The real engine, with no timers and no preferences to carry. */
export const anEngine = (
  diary: Diary,
  server: SyncServer,
  options: Partial<Options> = {},
) =>
  new SyncEngine({
    store: diary.store,
    server,
    keyring: options.keyring ?? aKeyring(diary),
    newId: randomUUID,
    openAccount: async () => {},
    pause: async () => {},
    onFirstPullProgress() {},
    onSealingProgress() {},
    onCaughtUp: async () => {},
    preferences: {unsent: () => ({}), follow: async () => {}},
    ...options,
  });
