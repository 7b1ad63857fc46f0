import {PALETTES} from '@/constants/theme';
import {clamp} from '@/domain/clamp';
import type {Attachment} from '@/domain/records/schemas';
import {formats} from '@/services/formats';

/** What lies over a picture is light on dark, whatever the theme. */
export const OVER_MEDIA = PALETTES.dark;

/** For the libraries' views, which take no class. */
export const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

/** A picture's aspect ratio, short of a tower or a ribbon. */
export const frameFor = ({width, height}: Attachment) =>
  clamp(width / height || 1, 4 / 5, 16 / 9);

export const MEDIA_LOOKS = {
  photo: {label: 'Photo', icon: 'image-outline'},
  video: {label: 'Video', icon: 'video-outline'},
} as const;

export const describeAttachment = (
  all: readonly Attachment[],
  index: number,
) => {
  const {kind, durationSec} = all[index];
  const length =
    durationSec === null ? '' : `, ${formats.duration(durationSec)}`;
  return `${MEDIA_LOOKS[kind].label} ${index + 1} of ${all.length}${length}`;
};
