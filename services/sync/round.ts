import type {LocalStore} from '@/services/diary/localStore';

import type {SyncServer} from './server';

export type Progress = {done: number; total: number};

/** What one sync works with. */
export type Round = {
  store: LocalStore;
  server: SyncServer;
  newId(): string;
  /** The share of a full page or batch to ask of a slow link, up to 1. */
  pace: number;
  /** Names the head that the last pull ran up to. */
  pulledUpTo?: string;
  /** Hears how many entries of the whole diary have come, and null at its end. */
  onFirstPullProgress(progress: Progress | null): void;
};
