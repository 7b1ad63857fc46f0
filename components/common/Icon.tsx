import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/glyphs.json';
import type {Tone} from '@/constants/theme';
import {usePalette} from '@/hooks/common/useTheme';

/** To add one, write its Material Design Icons name and `npm run draw:font`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'glyphs', require('@/assets/glyphs.ttf'));

type Props = {name: IconName; size?: number; tone?: Tone; color?: string};

/** Decoration only: whatever holds it carries the label. */
export default function Icon({name, size = 22, tone = 'ink', color}: Props) {
  const palette = usePalette();
  return (
    <Glyph name={name} size={size} color={color ?? palette[tone]} aria-hidden />
  );
}
