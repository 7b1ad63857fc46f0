import {randomUUID} from 'node:crypto';

import type {Diary} from '@/services/diary/diary';
import {SyncEngine} from '@/services/sync/engine';
import type {SyncServer} from '@/services/sync/server';

type Options = ConstructorParameters<typeof SyncEngine>[0];

/** The real engine, with no timers and no preferences to carry. */
export const anEngine = (
  {store}: Diary,
  server: SyncServer,
  options: Partial<Options> = {},
) =>
  new SyncEngine({
    store,
    server,
    newId: randomUUID,
    openAccount: async () => {},
    pause: async () => {},
    onFirstPullProgress() {},
    onCaughtUp: async () => {},
    preferences: {unsent: () => ({}), follow: async () => {}},
    ...options,
  });
