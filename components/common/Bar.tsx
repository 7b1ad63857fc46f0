import {createContext} from 'react';
import {View, type ViewProps} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';

/** The kit's `maxFontSizeMultiplier`. There is none outside a Bar. */
export const MaxTextScale = createContext<number | undefined>(undefined);

/** A part of a screen that does not scroll away, so the kit's text in it stops growing. */
export default function Bar(props: ViewProps) {
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View {...props} />
    </MaxTextScale>
  );
}
