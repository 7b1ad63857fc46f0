import type {Collection} from '@/domain/records';
import {byCollection} from '@/services/diary/unsyncedIndex';
import type {Halt} from '@/services/sync/failure';
import type {Filling} from '@/services/sync/round';

import {createAccountStore} from './createAccountStore';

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
  /** How much of the server's diary this device has fetched. */
  holds: 'unknown' | 'part' | 'all';
  filling: Filling | null;
  /** Some local pages cannot be read, and the diarist is yet to dismiss it. */
  damaged: boolean;
};

export const useSyncStore = createAccountStore<SyncState>(() => ({
  running: false,
  halt: null,
  failure: null,
  lastSyncedAt: null,
  unsynced: byCollection(() => 0),
  stuck: 0,
  holds: 'unknown',
  filling: null,
  damaged: false,
}));

/** A delete is one change to the diarist, though it writes a version too. */
export const selectPendingCount = ({unsynced}: SyncState) =>
  unsynced.entries + unsynced.groups + unsynced.attachments ||
  unsynced.versions;

/** Whether entries may be about to arrive, so that none does not mean empty. */
export const selectAwaitingDiary = ({holds, failure}: SyncState) =>
  holds === 'part' || (holds === 'unknown' && failure === null);
