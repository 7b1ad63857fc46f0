import {LIMITS} from '@/domain/limits';
import {decodePng, isOpaque, paintOnWhite} from '@/domain/media/onWhite';
import {TEMPORARY_FOLDER} from '@/services/files/files';
import {readPart, withReader} from '@/services/files/readPart';
import type {Services} from '@/services/services';

const CAN_BE_CLEAR = /^(.PNG|GIF8|RIFF)/;

/** Screenshots are PNGs that only could be transparent, and a glance tells. */
const GLANCE_EDGE = 64;

/**
 * JPEG has no transparency, and the manipulator cannot choose what takes its
 * place, which on Android is black. Null for an image with none.
 */
export async function copyOnWhite(
  {files, encodePng, newId}: Services,
  uri: string,
) {
  async function pixelsWithin(edge: number) {
    const png = await encodePng(uri, edge);
    try {
      return decodePng(
        await withReader(files, png.uri, file => file.read(0, file.size)),
      );
    } finally {
      await files.remove(png.uri);
    }
  }

  const signature = String.fromCharCode(...(await readPart(files, uri, 0, 4)));
  if (!CAN_BE_CLEAR.test(signature)) return null;
  if (isOpaque(await pixelsWithin(GLANCE_EDGE))) return null;

  const bmp = paintOnWhite(await pixelsWithin(LIMITS.photoEdge));
  const copy = `${TEMPORARY_FOLDER}/${newId()}.bmp` as const;
  const writer = await files.write(copy);
  await writer.write(bmp).finally(writer.close);
  return copy;
}
