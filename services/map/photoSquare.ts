import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {Attachment} from '@/domain/records/schemas';
import type {Account} from '@/services/account/openAccount';
import {TEMPORARY_FOLDER} from '@/services/files/files';

import {MARKERS} from './markers';

const SIDE = MARKERS.photoSide * MARKERS.density;

async function cropSquare(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const held: {release(): void}[] = [context];
  try {
    const whole = await context.renderAsync();
    held.push(whole);
    const side = Math.min(whole.width, whole.height);
    context.crop({
      originX: (whole.width - side) >> 1,
      originY: (whole.height - side) >> 1,
      width: side,
      height: side,
    });
    context.resize({width: SIDE, height: SIDE});
    const square = await context.renderAsync();
    held.push(square);
    return (await square.saveAsync({format: SaveFormat.JPEG})).uri;
  } finally {
    held.forEach(each => each.release());
  }
}

/** The URI of a pin's picture. A map neither crops an image nor decodes it small. */
export async function makePhotoSquare(
  {media, lifetime, services: {files}}: Account,
  attachment: Attachment,
) {
  const path = `${TEMPORARY_FOLDER}/pins/${attachment.id}.jpg` as const;
  if (!(await files.size(path))) {
    const thumbnail = await media.findFile(attachment, 'thumbnail');
    const square = await cropSquare(await files.uri(thumbnail));
    // After a sign-out, nothing may be left behind.
    await (lifetime.isAlive()
      ? files.move(square, path)
      : files.remove(square));
  }
  return files.uri(path);
}
