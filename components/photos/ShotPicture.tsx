import {Image} from 'expo-image';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import {Disc} from '@/components/media/Disc';
import {FILL} from '@/components/media/looks';
import type {Shot} from '@/domain/photos/shots';

export const SHOT_SIZE = 60;

/** Decoded at this size and never cached, since it shows a camera's original. */
export default function ShotPicture({shot}: {shot: Shot}) {
  const {pictureUri, kind, isMissing} = shot;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-[10px] bg-field"
      style={{width: SHOT_SIZE, height: SHOT_SIZE}}
    >
      {isMissing ? (
        <Icon name="image-off-outline" tone="soft" />
      ) : (
        <Image
          source={{uri: pictureUri}}
          recyclingKey={pictureUri}
          cachePolicy="none"
          enforceEarlyResizing
          autoplay={false}
          accessibilityLabel=""
          accessibilityIgnoresInvertColors
          draggable={false}
          style={FILL}
        />
      )}
      {kind === 'video' && !isMissing && <Disc icon="play" size={24} />}
    </View>
  );
}
