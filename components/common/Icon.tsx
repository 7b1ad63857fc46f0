import Glyph from '@expo/vector-icons/MaterialCommunityIcons';

import type {Tone} from '@/constants/theme';
import {usePalette} from '@/hooks/useTheme';

export type IconName = keyof typeof Glyph.glyphMap;

type Props = {name: IconName; size?: number; tone?: Tone; color?: string};

/** Decoration only: whatever holds it carries the label. */
export default function Icon({name, size = 22, tone = 'ink', color}: Props) {
  const palette = usePalette();
  return (
    <Glyph name={name} size={size} color={color ?? palette[tone]} aria-hidden />
  );
}
