import {View} from 'react-native';

import ProgressBar from '@/components/common/ProgressBar';
import Tap from '@/components/common/Tap';
import type {Attachment} from '@/domain/records/schemas';
import {selectHasFailed, useUploadStore} from '@/store/uploadStore';

import RetryBadge, {UPLOAD_FAILED} from './RetryBadge';
import Thumbnail from './Thumbnail';

export const TILE_SIZE = 52;

type Props = {attachment: Attachment; label: string; onPress(): void};

export default function AttachmentTile({attachment, label, onPress}: Props) {
  const failed = useUploadStore(selectHasFailed(attachment.id));
  const fraction = useUploadStore(state => state.progress[attachment.id]);
  return (
    <Tap
      aria-label={failed ? `${label}, ${UPLOAD_FAILED}` : label}
      accessibilityHint="Moves or removes it"
      onPress={onPress}
    >
      <Thumbnail attachment={attachment} size={TILE_SIZE} />
      {fraction !== undefined && (
        <View className="absolute inset-x-1.5 bottom-1.5">
          <ProgressBar quiet label="Uploading" fraction={fraction} />
        </View>
      )}
      {failed && <RetryBadge />}
    </Tap>
  );
}
