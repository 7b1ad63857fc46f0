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

/** A decoded photo is tens of megabytes that the collector does not see. */
export async function releaseAfter<T>(work: (hold: Hold) => Promise<T>) {
  const held: {release(): void}[] = [];
  try {
    return await work(object => (held.push(object), object));
  } finally {
    held.forEach(each => each.release());
  }
}

/**
 * Upright, and never enlarged. `original` is the size as decoded: with a small
 * `longEdge`, the true one or else a pixel past LIMITS.photoEdge.
 */
async function renderWithin(source: Source, longEdge: number, hold: Hold) {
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
  return {image, original};
}

/** Writes a JPEG with no EXIF into the cache. The caller moves or removes it. */
export const encodeJpeg = (source: Source, longEdge: number) =>
  releaseAfter(async hold => {
    const {image, original} = await renderWithin(source, longEdge, hold);
    const {uri, width, height} = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: LIMITS.photoQuality,
    });
    return {uri, width, height, original};
  });

/** Few enough for JavaScript with no JIT to go through without holding up a tap. */
const STRIP_PIXELS = 32_768;

/** Hands over an image as PNG files of whole rows, from the top. `take` removes each. */
export const encodePngStrips = (
  source: Source,
  longEdge: number,
  take: (uri: string) => Promise<void>,
) =>
  releaseAfter(async holdWhole => {
    const {image} = await renderWithin(source, longEdge, holdWhole);
    const {width, height} = image;
    const rows = Math.floor(STRIP_PIXELS / width);
    for (let top = 0; top < height; top += rows)
      await releaseAfter(async hold => {
        const context = hold(ImageManipulator.manipulate(image));
        context.crop({
          originX: 0,
          originY: top,
          width,
          height: Math.min(rows, height - top),
        });
        const strip = hold(await context.renderAsync());
        await take((await strip.saveAsync({format: SaveFormat.PNG})).uri);
      });
  });

type Jpeg = Awaited<ReturnType<typeof encodeJpeg>>;

/** A video's length and first frame. Rejects if the device cannot play it. */
export type InspectVideo = (
  uri: string,
) => Promise<{seconds: number; thumbnail: Jpeg}>;
