import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';

import {frameFor} from '@/components/media/looks';
import Picture from '@/components/media/Picture';
import type {Attachment} from '@/domain/records/schemas';
import {useAttachmentUri} from '@/hooks/media/useAttachmentUri';

type Props = {
  photo: Attachment;
  /** Shown while the photo cannot be had. */
  otherwise: ReactNode;
  /** Says that one or the other is on the screen. Undefined while neither is. */
  onSettle(outcome?: {id: string; failure?: string}): void;
};

/** Sized to cover its frame by layout alone, which every capture draws alike. */
export default function PostcardPhoto({photo, otherwise, onSettle}: Props) {
  const {id, width, height} = photo;
  const {uri, failure} = useAttachmentUri(photo, 'full');
  useEffect(
    () => onSettle(failure ? {id, failure} : undefined),
    [id, failure, onSettle],
  );
  if (failure) return otherwise;

  const frame = frameFor(photo);
  const aspectRatio = width / height || 1;
  return (
    <View
      className="items-center justify-center overflow-hidden bg-rail"
      style={{aspectRatio: frame}}
    >
      <View
        style={{
          aspectRatio,
          width: `${100 * Math.max(1, aspectRatio / frame)}%`,
        }}
      >
        {uri && <Picture uri={uri} onDisplay={() => onSettle({id})} />}
      </View>
    </View>
  );
}
