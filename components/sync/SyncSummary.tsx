import {useState} from 'react';
import {Text} from 'react-native';

import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import {useSyncStatus} from '@/hooks/useSyncStatus';
import {haptics} from '@/services/haptics';
import {askToRetry} from '@/store/media/mediaSession';
import {retrySync} from '@/store/sync';
import {useSyncStore} from '@/store/syncStore';

import {describeSync, SYNC_LOOKS} from './describeSync';
import FillingProgress from './FillingProgress';

const SAFE = 'What you write is safe on this device';

export default function SyncSummary() {
  const sync = useSyncStatus();
  const failure = useSyncStore(state => state.failure);
  const [asked, setAsked] = useState(false);
  const {icon, label, tone} = SYNC_LOOKS[sync.status];
  const reason =
    sync.status === 'offline'
      ? `${SAFE}, and goes up when you are connected again.`
      : failure && `${failure} ${SAFE}.`;

  async function ask() {
    setAsked(true);
    askToRetry();
    await retrySync();
    setAsked(false);
    haptics[useSyncStore.getState().failure ? 'refuse' : 'succeed']();
  }

  return (
    <Panel icon={icon} tone={tone} title={label} detail={describeSync(sync)}>
      {reason && <Text className="text-label text-ink">{reason}</Text>}
      <FillingProgress />
      <Button label="Sync now" icon="sync" busy={asked} onPress={ask} />
    </Panel>
  );
}
