import {MOOD_LOOKS} from '@/constants/looks';
import {PALETTES, type Scheme} from '@/constants/theme';
import type {Mood} from '@/domain/records/schemas';

/** In points. The layers and the script that draws their images share these. */
export const MARKERS = {
  pinRadius: 19,
  badgeRadius: 10,
  stopRadius: 13,
  photoSide: 42,
  ringRadius: 24,
  ringWidth: 6,
  ringSteps: 24,
  /** Pixels to a point in the images. */
  density: 3,
};

/** An entry with no mood takes the accent, which depends on the theme. */
export const tintOf = (mood: Mood | null, scheme: Scheme) =>
  mood
    ? {name: mood, color: MOOD_LOOKS[mood].color}
    : {name: scheme, color: PALETTES[scheme].accent};
