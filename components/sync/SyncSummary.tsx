import {Text} from 'react-native';

import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import {useBusy} from '@/hooks/common/useBusy';
import {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {checkBackup} from '@/services/account/backup';
import {haptics} from '@/services/haptics';
import {currentAccount} from '@/store/accountStore';
import {useSyncStore} from '@/store/syncStore';
import {retryUploads} from '@/store/uploadStore';

import {describeSync, SYNC_LOOKS} from './describeSync';
import FirstPullProgress from './FirstPullProgress';

const SAFE = 'What you write is safe on this device';

const REASONS: Partial<Record<keyof typeof SYNC_LOOKS, string>> = {
  offline: `${SAFE}, and goes up when you are connected again.`,
  // The account's banner above says why.
  halted: `${SAFE}.`,
};

export default function SyncSummary() {
  const sync = useSyncStatus();
  const failure = useSyncStore(state => state.failure);
  const {icon, label, tone} = SYNC_LOOKS[sync.status];
  const reason = REASONS[sync.status] ?? (failure && `${failure} ${SAFE}.`);

  const [asked, ask] = useBusy(async () => {
    retryUploads();
    await checkBackup(currentAccount());
    haptics[useSyncStore.getState().failure ? 'refuse' : 'succeed']();
  });

  return (
    <Panel icon={icon} tone={tone} title={label} detail={describeSync(sync)}>
      {reason && <Text className="text-label text-ink">{reason}</Text>}
      <FirstPullProgress />
      <Button label="Sync now" icon="sync" busy={asked} onPress={ask} />
    </Panel>
  );
}
