import {Text, View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import Panel from '@/components/common/Panel';
import type {OnlyHere} from '@/services/account/onlyHere';
import {formats} from '@/services/formats';
import {useSyncStore} from '@/store/syncStore';
import {useUploadStore} from '@/store/uploadStore';

/** Whether signing out would lose anything. */
export default function BackupVerdict({
  onlyHere,
}: {
  onlyHere?: OnlyHere | null;
}) {
  const checkFailure = useUploadStore(state => state.checkFailure);
  const failure = useSyncStore(state => state.failure) ?? checkFailure;
  if (onlyHere === undefined)
    return <Loading label="Backing up before you go…" />;
  if (!onlyHere)
    return (
      <EmptyState
        icon="cloud-check-outline"
        title="Everything is backed up"
        hint="Signing out removes your diary from this device. It comes back when you sign in."
      />
    );

  const {unsent, deletes, unconfirmed} = onlyHere;
  return (
    <Panel
      icon="cloud-alert-outline"
      tone="alert"
      title={
        unsent.length || deletes
          ? 'Only on this device'
          : 'Backup not confirmed'
      }
      detail={
        unsent.length
          ? 'If you sign out now, what is listed here is lost for good.'
          : undefined
      }
    >
      {unsent.length > 0 && (
        <View className="gap-1 rounded-xl bg-field px-4 py-3">
          {unsent.map(phrase => (
            <Text key={phrase} className="text-body font-semibold text-ink">
              {phrase}
            </Text>
          ))}
        </View>
      )}
      {deletes > 0 && (
        <Text className="text-label text-ink">
          {`Your backup still holds ${formats.count(deletes, 'item')} that you deleted. If you sign out now, what you deleted comes back.`}
        </Text>
      )}
      {unconfirmed && (
        <Text className="text-label text-ink">
          Inkmile could not check that your backup is complete. Signing out
          removes the copy on this device.
        </Text>
      )}
      {failure && <Text className="text-label text-ink">{failure}</Text>}
    </Panel>
  );
}
