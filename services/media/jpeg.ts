import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {LIMITS} from '@/domain/limits';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/**
 * Writes an upright JPEG with no EXIF into the cache, never enlarged. The
 * caller moves or removes it.
 */
export async function encodeJpeg(source: Source, longEdge: number) {
  const context = ImageManipulator.manipulate(source);
  // A decoded photo is tens of megabytes that the collector does not see.
  const held: {release(): void}[] = [context];
  const render = async () => {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  };

  try {
    // Measured once it is upright: the size in a file may be the sideways one.
    let image = await render();
    const original = {width: image.width, height: image.height};
    const scale = longEdge / Math.max(original.width, original.height);
    if (scale < 1) {
      const scaled = (side: number) => Math.max(1, Math.round(side * scale));
      context.resize({
        width: scaled(original.width),
        height: scaled(original.height),
      });
      image = await render();
    }
    const {uri, width, height} = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: LIMITS.photoQuality,
    });
    return {uri, width, height, original};
  } finally {
    held.forEach(each => each.release());
  }
}

type Jpeg = Awaited<ReturnType<typeof encodeJpeg>>;

/** A video's length and first frame. Rejects if the device cannot play it. */
export type InspectVideo = (
  uri: string,
) => Promise<{seconds: number; thumbnail: Jpeg}>;
