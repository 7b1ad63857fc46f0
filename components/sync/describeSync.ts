import type {useSyncStatus} from '@/hooks/useSyncStatus';
import {formats} from '@/services/formats';

import {describeInstant} from './describeInstant';

export const SYNC_LOOKS = {
  synced: {icon: 'cloud-check-outline', label: 'Backed up', tone: 'accent'},
  sending: {icon: 'cloud-upload-outline', label: 'Backing up', tone: 'accent'},
  filling: {icon: 'cloud-download-outline', label: 'Fetching', tone: 'accent'},
  offline: {icon: 'cloud-off-outline', label: 'Offline', tone: 'soft'},
  failing: {icon: 'cloud-alert-outline', label: 'Not syncing', tone: 'alert'},
  stuck: {icon: 'cloud-alert-outline', label: 'Needs attention', tone: 'alert'},
  halted: {icon: 'cloud-alert-outline', label: 'Paused', tone: 'alert'},
} as const;

export const describeSync = ({
  lastSyncedAt,
  pending,
}: ReturnType<typeof useSyncStatus>) => {
  const last =
    lastSyncedAt === null
      ? 'No sync yet'
      : `Last synced ${describeInstant(lastSyncedAt)}`;
  return `${last} · ${formats.number(pending)}\u00a0pending`;
};
