import {View, type ViewProps} from 'react-native';

import {SHADOWS} from '@/constants/theme';

/** A raised pill that holds buttons over a map. */
export default function FloatingBar({className = '', children}: ViewProps) {
  return (
    <View
      className={`rounded-full bg-raised ${className}`}
      style={SHADOWS.floating}
    >
      {children}
    </View>
  );
}
