import {View} from 'react-native';

import Icon from '@/components/common/Icon';

export const UPLOAD_FAILED = 'Upload failed';

/** On the corner of a thumbnail whose upload has failed. */
export default function RetryBadge() {
  return (
    <View
      accessible
      role="img"
      aria-label={UPLOAD_FAILED}
      className="absolute -right-1 -top-1 h-6 w-6 items-center justify-center rounded-full border-2 border-raised bg-alert"
    >
      <Icon name="refresh" size={15} tone="paper" />
    </View>
  );
}
