import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import type {Attachment} from '@/domain/records/schemas';
import {useAttachmentUri} from '@/hooks/media/useAttachmentUri';

import {Disc} from './Disc';
import {MEDIA_LOOKS} from './looks';
import Picture from './Picture';

type Props = {
  attachment: Attachment;
  /** Too large for the thumbnail alone, which shows until the whole photo is here. */
  large?: boolean;
};

/** Fills its parent, which carries the label. */
export default memo(function Photo({attachment, large = false}: Props) {
  const isVideo = attachment.kind === 'video';
  const thumbnail = useAttachmentUri(attachment, 'thumbnail');
  const whole = useAttachmentUri(attachment, 'full', large && !isVideo);
  return (
    <View
      aria-hidden
      testID="photo"
      className="flex-1 items-center justify-center overflow-hidden bg-rail"
    >
      <Icon name={MEDIA_LOOKS[attachment.kind].icon} tone="soft" />
      {thumbnail.uri && <Picture uri={thumbnail.uri} />}
      {whole.uri && <Picture uri={whole.uri} />}
      {isVideo && (
        <View className="absolute">
          <Disc icon="play" size={44} />
        </View>
      )}
    </View>
  );
});
