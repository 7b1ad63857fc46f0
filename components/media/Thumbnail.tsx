import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import type {Attachment} from '@/domain/records/schemas';
import {useAttachmentUri} from '@/hooks/media/useAttachmentUri';

import {Disc} from './Disc';
import {FILL, MEDIA_LOOKS} from './looks';
import Picture from './Picture';

type Props = {
  attachment: Attachment;
  size?: number;
  /** Takes its parent's size and corners. */
  fills?: boolean;
};

/** Decoration only: whatever holds it carries the label. */
export default memo(function Thumbnail({attachment, size = 60, fills}: Props) {
  const {uri} = useAttachmentUri(attachment, 'thumbnail');
  return (
    <View
      aria-hidden
      testID="thumbnail"
      className={`items-center justify-center overflow-hidden bg-rail ${fills ? '' : 'rounded-[10px]'}`}
      style={fills ? FILL : {width: size, height: size}}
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
