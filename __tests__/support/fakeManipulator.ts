import {Image} from 'expo-image';
import {randomUUID} from 'node:crypto';

import {readPart} from '@/services/files/readPart';
import {services} from '@/services/services';

import {jpegOf} from './fakeMedia';

// Stands in for expo-image-manipulator. It decodes whatever starts as a JPEG
// does, at the size that its words give, as in jpegOf('4032x3024').

export const SaveFormat = {JPEG: 'jpeg'};

/** The native objects that are yet to be released. */
export const unreleased = new Set();

/** The long edge of each image that has been in memory. */
export const decodedEdges = [];

function held(object) {
  if (object.width) decodedEdges.push(Math.max(object.width, object.height));
  unreleased.add(object);
  return Object.assign(object, {release: () => unreleased.delete(object)});
}

async function decode(source) {
  if (typeof source !== 'string') return source;
  const head = await readPart(services().files, source, 0, 2000);
  if (head[0] !== 0xff) throw new Error('Could not load the image');
  const [, width = 800, height = 600] =
    /(\d+)x(\d+)/.exec(Buffer.from(head).toString('latin1')) ?? [];
  return {width: Number(width), height: Number(height)};
}

const imageOf = ({width, height}) =>
  held({
    width,
    height,
    async saveAsync({format, compress}) {
      const uri = `cache/ImageManipulator/${randomUUID()}.jpg` as const;
      const writer = await services().files.write(uri);
      await writer.write(jpegOf(`${width}x${height} ${format} ${compress}`));
      await writer.close();
      return {uri, width, height};
    },
  });

Image.clearDiskCache = async () => true;
Image.loadAsync = async (uri, {maxWidth, maxHeight}) => {
  const {width, height} = await decode(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return held({
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    isAnimated: uri.endsWith('.gif'),
  });
};

export const ImageManipulator = {
  manipulate(source) {
    if (source.isAnimated)
      throw new Error('The drawable cannot be converted to a bitmap');
    let size;
    return held({
      resize: to => (size = to),
      renderAsync: async () => imageOf(size ?? (await decode(source))),
    });
  },
};
