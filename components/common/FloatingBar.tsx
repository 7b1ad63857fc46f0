import type {ViewProps} from 'react-native';

import {SHADOWS} from '@/constants/theme';

import Bar from './Bar';

/** A raised pill that holds buttons over a map. */
export default function FloatingBar({className = '', children}: ViewProps) {
  return (
    <Bar
      className={`rounded-full bg-raised ${className}`}
      style={SHADOWS.floating}
    >
      {children}
    </Bar>
  );
}
