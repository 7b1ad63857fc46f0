import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {LIMITS} from '@/domain/limits';
import type {Attachment} from '@/domain/records/schemas';
import type {Account} from '@/services/account/openAccount';
import {releaseAfter} from '@/services/media/jpeg';

import {MARKERS} from './markers';

const SIDE = MARKERS.photoSide * MARKERS.density;

const cropSquare = (uri: string) =>
  releaseAfter(async hold => {
    const context = hold(ImageManipulator.manipulate(uri));
    const whole = hold(await context.renderAsync());
    const side = Math.min(whole.width, whole.height);
    context.crop({
      originX: (whole.width - side) >> 1,
      originY: (whole.height - side) >> 1,
      width: side,
      height: side,
    });
    context.resize({width: SIDE, height: SIDE});
    const square = hold(await context.renderAsync());
    return square.saveAsync({
      format: SaveFormat.JPEG,
      compress: LIMITS.photoQuality,
      base64: true,
    });
  });

/**
 * A pin's picture, since a map neither crops an image nor decodes it small. It
 * is a data URI, because a file would outlive its attachment.
 */
export async function makePhotoSquare(
  {media, services: {files}}: Account,
  attachment: Attachment,
) {
  const thumbnail = await media.findFile(attachment, 'thumbnail');
  const {uri, base64} = await cropSquare(await files.uri(thumbnail));
  await files.remove(uri);
  return `data:image/jpeg;base64,${base64}`;
}
