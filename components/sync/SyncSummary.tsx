import {useState} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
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
    <Card className="items-center gap-3 px-4 pb-4 pt-6">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-wash">
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <View role="status" className="gap-1">
        <Text className="text-center text-body font-bold text-ink">
          {label}
        </Text>
        <Text className="text-center text-label text-soft">
          {describeSync(sync)}
        </Text>
      </View>
      {reason && (
        <Text className="text-center text-label text-ink">{reason}</Text>
      )}
      <FillingProgress />
      <Button
        label="Sync now"
        icon="sync"
        busy={asked}
        onPress={ask}
        className="mt-1 self-stretch"
      />
    </Card>
  );
}
