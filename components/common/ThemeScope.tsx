import {vars} from 'nativewind';
import {View, type ViewProps} from 'react-native';

import {PALETTES, type Palette, type Scheme} from '@/constants/theme';
import {useScheme} from '@/hooks/common/useTheme';

const toVariables = (palette: Palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
    ),
  );

const VARIABLES: Record<Scheme, object> = {
  light: toVariables(PALETTES.light),
  dark: toVariables(PALETTES.dark),
};

/** Gives the colour classes below it their values. Each modal needs its own. */
export default function ThemeScope({
  children,
  className = 'flex-1',
}: ViewProps) {
  return (
    <View className={className} style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
