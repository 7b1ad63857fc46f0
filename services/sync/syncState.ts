import type {Collection} from '@/domain/records/schemas';
import {byCollection} from '@/services/diary/unsyncedIndex';

import type {Halt} from './failure';
import type {Progress} from './round';

export type SyncState = {
  running: boolean;
  halt: Halt | null;
  /** Why the last sync failed. */
  failure: string | null;
  lastSyncedAt: number | null;
  /** Rows that the server lacks, refused ones included. */
  unsynced: Record<Collection, number>;
  /** Records that were refused, or came from the server unreadable. */
  stuck: number;
  /** The fetch of the whole diary, on a new device or after damage. */
  firstPull: 'waiting' | 'running' | 'done';
  firstPullProgress: Progress | null;
  /** Set while sync seals the records from before encryption. */
  sealingProgress: Progress | null;
  /** Some stored pages or rows cannot be read, and the diarist is yet to dismiss it. */
  damaged: boolean;
};

export const initialSyncState = (): SyncState => ({
  running: false,
  halt: null,
  failure: null,
  lastSyncedAt: null,
  unsynced: byCollection(() => 0),
  stuck: 0,
  firstPull: 'waiting',
  firstPullProgress: null,
  sealingProgress: null,
  damaged: false,
});
