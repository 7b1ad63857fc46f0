import {Text, View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import Panel from '@/components/common/Panel';
import {useSyncStore} from '@/store/syncStore';

/** Whether signing out would lose anything. */
export default function BackupVerdict({onlyHere}: {onlyHere?: string[]}) {
  const failure = useSyncStore(state => state.failure);

  if (!onlyHere) return <Loading label="Backing up before you go…" />;
  if (!onlyHere.length)
    return (
      <EmptyState
        icon="cloud-check-outline"
        title="Everything is backed up"
        hint="Signing out removes your diary from this device. It comes back when you sign in."
      />
    );
  return (
    <Panel
      icon="cloud-alert-outline"
      tone="alert"
      title="Only on this device"
      detail="If you sign out now, what is listed here is lost for good."
    >
      <View className="gap-1 rounded-xl bg-field px-4 py-3">
        {onlyHere.map(phrase => (
          <Text key={phrase} className="text-body font-semibold text-ink">
            {phrase}
          </Text>
        ))}
      </View>
      {failure && <Text className="text-label text-ink">{failure}</Text>}
    </Panel>
  );
}
