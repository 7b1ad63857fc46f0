import {Text, View} from 'react-native';

import Banner from '@/components/common/Banner';
import Icon from '@/components/common/Icon';
import ProgressBar from '@/components/common/ProgressBar';
import {useEntryMedia} from '@/hooks/media/useEntryMedia';
import {useUploadHold} from '@/hooks/media/useUploadHold';
import {formats} from '@/services/formats';
import {retryUploads} from '@/store/uploadStore';

/** Says so while some of an entry's media is only on this device. */
export default function UploadNote({entryId}: {entryId: string}) {
  const {attachments, waiting, failed, cause, fraction} =
    useEntryMedia(entryId);
  const hold = useUploadHold();

  if (failed)
    return (
      <Banner
        alert
        icon="cloud-refresh-outline"
        message={`${formats.count(failed, 'upload')} failed. ${cause}`}
        action={{
          label: 'Retry',
          onPress: () => retryUploads(attachments.map(({id}) => id)),
        }}
      />
    );
  if (!waiting) return null;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="cloud-upload-outline" size={18} tone="soft" />
        <Text className="flex-1 text-caption text-soft">
          {formats.count(waiting, 'file')} not backed up yet. {hold ?? cause}
        </Text>
      </View>
      {fraction !== undefined && (
        <ProgressBar quiet label="Uploading" fraction={fraction} />
      )}
    </View>
  );
}
