import {Image} from 'expo-image';

import {FILL} from './looks';

type Props = {uri: string; fit?: 'cover' | 'contain'; onDisplay?(): void};

/** Fills its parent, which carries the label. */
export default function Picture({uri, fit = 'cover', onDisplay}: Props) {
  return (
    <Image
      source={{uri}}
      recyclingKey={uri}
      contentFit={fit}
      // A second copy on the disk would outlive the attachment.
      cachePolicy="memory"
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      draggable={false}
      style={FILL}
      onDisplay={onDisplay}
    />
  );
}
