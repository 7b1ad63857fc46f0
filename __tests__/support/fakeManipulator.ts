import {randomUUID} from 'node:crypto';

import {readPart} from '@/services/files/readPart';
import {services} from '@/services/services';

import {jpegOf} from './fakeMedia';

// Stands in for expo-image-manipulator. It decodes whatever starts as a JPEG
// does, at the size that its words give, as in jpegOf('4032x3024').

export const SaveFormat = {JPEG: 'jpeg'};

/** The native objects that are yet to be released. */
export const unreleased = new Set();

function held(object) {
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

export const ImageManipulator = {
  manipulate(source) {
    let size;
    return held({
      resize: to => (size = to),
      renderAsync: async () => imageOf(size ?? (await decode(source))),
    });
  },
};
