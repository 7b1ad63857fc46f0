import {View, type ViewProps} from 'react-native';

import {SHADOWS} from '@/constants/theme';

export default function Card({className = 'gap-2 p-4', ...props}: ViewProps) {
  return (
    <View
      className={`rounded-card bg-raised ${className}`}
      style={SHADOWS.card}
      {...props}
    />
  );
}
