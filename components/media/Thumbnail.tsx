import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import type {Attachment} from '@/domain/records/schemas';
import {useAttachmentUri} from '@/hooks/media/useAttachmentUri';

import {Disc} from './Disc';
import {MEDIA_LOOKS} from './looks';
import Picture from './Picture';

type Props = {attachment: Attachment; size?: number};

/** Decoration only: whatever holds it carries the label. */
export default memo(function Thumbnail({attachment, size = 60}: Props) {
  const {uri} = useAttachmentUri(attachment, 'thumbnail');
  return (
    <View
      aria-hidden
      testID="thumbnail"
      className="items-center justify-center overflow-hidden rounded-[10px] bg-rail"
      style={{width: size, height: size}}
    >
      {uri ? (
        <Picture uri={uri} />
      ) : (
        <Icon name={MEDIA_LOOKS[attachment.kind].icon} tone="soft" />
      )}
      {uri && attachment.kind === 'video' && <Disc icon="play" size={26} />}
    </View>
  );
});
