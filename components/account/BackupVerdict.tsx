import {Text, View} from 'react-native';

import Card from '@/components/common/Card';
import EmptyState from '@/components/common/EmptyState';
import Icon from '@/components/common/Icon';
import Loading from '@/components/common/Loading';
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
    <Card role="alert" className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Icon name="cloud-alert-outline" size={26} tone="alert" />
        <Text role="heading" className="flex-1 text-body font-bold text-ink">
          Only on this device
        </Text>
      </View>
      <View className="gap-1 rounded-xl bg-field px-4 py-3">
        {onlyHere.map(phrase => (
          <Text key={phrase} className="text-body font-semibold text-ink">
            {phrase}
          </Text>
        ))}
      </View>
      <Text className="text-label text-soft">
        {failure && `${failure} `}If you sign out now, what is listed here is
        lost for good.
      </Text>
    </Card>
  );
}
