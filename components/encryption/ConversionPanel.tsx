import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import ProgressBar from '@/components/common/ProgressBar';
import {describeInstant} from '@/components/sync/describeInstant';
import {useBusy} from '@/hooks/common/useBusy';
import {useToday} from '@/hooks/common/useToday';
import {retryConversion, useConversionStore} from '@/store/encryptionStore';
import {usePresenceStore} from '@/store/presenceStore';
import {useSyncStore} from '@/store/syncStore';

function useStep() {
  const records = useSyncStore(state => state.sealingProgress);
  const {files, confirmsAt} = useConversionStore(state => state);
  const progress = records ?? files;
  const fraction = progress?.total ? progress.done / progress.total : 0;
  if (confirmsAt && !records)
    return {label: 'Last check', step: 3, fraction: 1};
  return files && !records
    ? {label: 'Photos and videos', step: 2, fraction}
    : {label: 'Entries', step: 1, fraction};
}

/** How far the sealing of what was backed up earlier has come. */
export default function ConversionPanel() {
  const {label, step, fraction} = useStep();
  const conversion = useConversionStore(state => state);
  const online = usePresenceStore(state => state.online);
  const failure = useSyncStore(state => state.failure) ?? conversion.failure;
  const [retrying, retry] = useBusy(retryConversion);
  const today = useToday();

  function describeWait() {
    if (failure)
      return online ? failure : 'It goes on when you are connected again.';
    if (conversion.waitsForWifi) return 'It goes on when you are on Wi-Fi.';
    return (
      conversion.confirmsAt &&
      `All is sealed, but an earlier upload could still arrive. The server looks once more ${describeInstant(conversion.confirmsAt, today)}.`
    );
  }
  const wait = describeWait();

  return (
    <Panel
      icon="shield-sync-outline"
      title="Encrypting your backup"
      detail="What you save from now on is sealed. The rest follows while Inkmile is open, and you can go on writing."
    >
      <View className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="text-sm font-semibold text-ink">{label}</Text>
          <Text className="text-sm text-soft">Step {step} of 3</Text>
        </View>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      {wait ? <Text className="text-label text-ink">{wait}</Text> : null}
      {failure && (
        <Button
          look="plain"
          label="Try again"
          busy={retrying}
          onPress={retry}
        />
      )}
    </Panel>
  );
}
