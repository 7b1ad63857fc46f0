import {LIMITS} from '@/domain/limits';
import {
  decodePng,
  isOpaque,
  joinAsBmp,
  paintOnWhite,
  type Pixels,
} from '@/domain/media/onWhite';
import {TEMPORARY_FOLDER} from '@/services/files/files';
import {readPart} from '@/services/files/readPart';
import {readWhole, writeWhole} from '@/services/files/wholeFile';
import type {Services} from '@/services/services';

const CAN_BE_CLEAR = /^(.PNG|GIF8|RIFF)/;

/** Screenshots are PNGs that only could be transparent, and a glance tells. */
const GLANCE_EDGE = 64;

/**
 * JPEG has no transparency, and the manipulator cannot choose what takes its
 * place, which on Android is black. Null for an image with none.
 */
export async function copyOnWhite(
  {files, encodePngStrips, newId}: Services,
  uri: string,
) {
  async function mapStrips<T>(edge: number, work: (strip: Pixels) => T) {
    const results: T[] = [];
    await encodePngStrips(uri, edge, async png => {
      const bytes = await readWhole(files, png).finally(() =>
        files.remove(png),
      );
      results.push(work(decodePng(bytes)));
    });
    return results;
  }

  const signature = String.fromCharCode(...(await readPart(files, uri, 0, 4)));
  if (!CAN_BE_CLEAR.test(signature)) return null;
  if ((await mapStrips(GLANCE_EDGE, isOpaque)).every(Boolean)) return null;

  const bmp = joinAsBmp(await mapStrips(LIMITS.photoEdge, paintOnWhite));
  const copy = `${TEMPORARY_FOLDER}/${newId()}.bmp` as const;
  await writeWhole(files, copy, bmp);
  return copy;
}
