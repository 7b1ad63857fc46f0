import {joinWithDots} from '@/domain/text';
import type {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {formats} from '@/services/formats';

import {describeInstant} from './describeInstant';

export const SYNC_LOOKS = {
  synced: {icon: 'cloud-check-outline', label: 'Backed up', tone: 'accent'},
  partial: {
    icon: 'cloud-alert-outline',
    label: 'Partly backed up',
    tone: 'alert',
  },
  sending: {icon: 'cloud-upload-outline', label: 'Backing up', tone: 'accent'},
  fetching: {icon: 'cloud-download-outline', label: 'Fetching', tone: 'accent'},
  offline: {icon: 'cloud-off-outline', label: 'Offline', tone: 'soft'},
  failing: {icon: 'cloud-alert-outline', label: 'Not syncing', tone: 'alert'},
  stuck: {icon: 'cloud-alert-outline', label: 'Needs attention', tone: 'alert'},
  halted: {icon: 'cloud-alert-outline', label: 'Paused', tone: 'alert'},
} as const;

type Status = ReturnType<typeof useSyncStatus>;

export const describeSync = ({lastSyncedAt, pending, today}: Status) =>
  joinWithDots(
    lastSyncedAt === null
      ? 'No sync yet'
      : `Last synced ${describeInstant(lastSyncedAt, today)}`,
    `${formats.number(pending)}\u00a0pending`,
  );
