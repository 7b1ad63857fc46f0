import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Attachment} from '@/domain/records/schemas';
import {useAttachmentUri} from '@/hooks/media/useAttachmentUri';

import FileStatus from './FileStatus';
import Picture from './Picture';
import Player from './Player';

type Props = {
  attachment: Attachment;
  fit: 'cover' | 'contain';
  /** Only then is the whole file fetched, and a video played. */
  whole: boolean;
  /** Over the picture, and under the player. */
  children?: ReactNode;
};

/** The thumbnail at once, and the photo or video over it when that is here. */
export default function Slide({attachment, fit, whole, children}: Props) {
  const thumbnail = useAttachmentUri(attachment, 'thumbnail');
  const {uri, ...status} = useAttachmentUri(attachment, 'full', whole);
  const isVideo = attachment.kind === 'video';
  return (
    <View className="h-full w-full items-center justify-center">
      {thumbnail.uri && <Picture uri={thumbnail.uri} fit={fit} />}
      {uri && !isVideo && <Picture uri={uri} fit={fit} />}
      {children}
      {whole && uri && isVideo && <Player uri={uri} retry={status.retry} />}
      {whole && !uri && <FileStatus {...status} />}
    </View>
  );
}
