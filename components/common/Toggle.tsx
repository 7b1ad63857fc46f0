import {Switch} from 'react-native';

import {PALETTES} from '@/constants/theme';
import {usePalette} from '@/hooks/useTheme';

type Props = {label: string; value: boolean; onChange(value: boolean): void};

export default function Toggle({label, value, onChange}: Props) {
  const palette = usePalette();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{true: palette.accent, false: palette.soft}}
      thumbColor={PALETTES.light.paper}
    />
  );
}
