import type {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {formats} from '@/services/formats';

import {describeInstant} from './describeInstant';

export const SYNC_LOOKS = {
  synced: {icon: 'cloud-check-outline', label: 'Backed up', tone: 'accent'},
  sending: {icon: 'cloud-upload-outline', label: 'Backing up', tone: 'accent'},
  fetching: {icon: 'cloud-download-outline', label: 'Fetching', tone: 'accent'},
  offline: {icon: 'cloud-off-outline', label: 'Offline', tone: 'soft'},
  failing: {icon: 'cloud-alert-outline', label: 'Not syncing', tone: 'alert'},
  stuck: {icon: 'cloud-alert-outline', label: 'Needs attention', tone: 'alert'},
  halted: {icon: 'cloud-alert-outline', label: 'Paused', tone: 'alert'},
} as const;

type Status = ReturnType<typeof useSyncStatus>;

const withPending = (last: string | false, pending: number) =>
  `${last || 'No sync yet'} · ${formats.number(pending)}\u00a0pending`;

export const describeSync = ({lastSyncedAt, pending, today}: Status) =>
  withPending(
    lastSyncedAt !== null &&
      `Last synced ${describeInstant(lastSyncedAt, today)}`,
    pending,
  );

/** Short enough for the right of a row. */
export const summariseSync = ({lastSyncedAt, pending, today}: Status) =>
  withPending(
    lastSyncedAt !== null && describeInstant(lastSyncedAt, today),
    pending,
  );
