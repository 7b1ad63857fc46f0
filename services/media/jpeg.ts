import {Image} from 'expo-image';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {LIMITS} from '@/domain/limits';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];
type Hold = <T extends {release(): void}>(object: T) => T;

/** The manipulator alone would decode a photo whole: 432 MB for 108 megapixels. */
async function decodeWithin(uri: string, edge: number, hold: Hold) {
  const image = hold(
    await Image.loadAsync(uri, {maxWidth: edge, maxHeight: edge}),
  );
  // iOS has just cached the original, with its position.
  await Image.clearDiskCache();
  try {
    return ImageManipulator.manipulate(image);
  } catch {
    // Android takes an animated image only by its URI.
    return ImageManipulator.manipulate(uri);
  }
}

/**
 * Writes an upright image with no EXIF into the cache, never enlarged. The
 * caller moves or removes it. `original` is the size as decoded: with a small
 * `longEdge`, the true one or else a pixel past LIMITS.photoEdge.
 */
async function encode(source: Source, longEdge: number, format: SaveFormat) {
  // A decoded photo is tens of megabytes that the collector does not see.
  const held: {release(): void}[] = [];
  const hold: Hold = object => (held.push(object), object);

  try {
    // For a full photo the decoder's own scaling is the only one.
    const edge = LIMITS.photoEdge + Number(longEdge < LIMITS.photoEdge);
    const context = hold(
      typeof source === 'string'
        ? await decodeWithin(source, edge, hold)
        : ImageManipulator.manipulate(source),
    );
    // Measured once it is upright: the size in a file may be the sideways one.
    let image = hold(await context.renderAsync());
    const original = {width: image.width, height: image.height};
    const scale = longEdge / Math.max(original.width, original.height);
    if (scale < 1) {
      const scaled = (side: number) => Math.max(1, Math.round(side * scale));
      context.resize({
        width: scaled(original.width),
        height: scaled(original.height),
      });
      image = hold(await context.renderAsync());
    }
    const {uri, width, height} = await image.saveAsync({
      format,
      compress: LIMITS.photoQuality,
    });
    return {uri, width, height, original};
  } finally {
    held.forEach(each => each.release());
  }
}

export const encodeJpeg = (source: Source, longEdge: number) =>
  encode(source, longEdge, SaveFormat.JPEG);

export const encodePng = (source: Source, longEdge: number) =>
  encode(source, longEdge, SaveFormat.PNG);

type Jpeg = Awaited<ReturnType<typeof encodeJpeg>>;

/** A video's length and first frame. Rejects if the device cannot play it. */
export type InspectVideo = (
  uri: string,
) => Promise<{seconds: number; thumbnail: Jpeg}>;
