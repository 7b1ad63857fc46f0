import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Box} from '@/domain/places/cell';

/** Strings end to end, and where each starts, so that opening parses nothing. */
export function packStrings(name: string, strings: string[]) {
  const starts = new Uint32Array(strings.length + 1);
  strings.forEach((text, index) => {
    starts[index + 1] = starts[index] + Buffer.byteLength(text);
  });
  return {[`${name}.text`]: strings.join(''), [`${name}.starts`]: starts};
}

/** Reads the index that the build left in `folder`. */
export function readIndex(folder: string) {
  const readBytes = (name: string) => readFileSync(path.join(folder, name));

  function readNumbers(name: string) {
    const file = readBytes(name);
    return new Uint32Array(file.buffer, file.byteOffset, file.length / 4);
  }

  function readStrings(name: string) {
    const text = readBytes(`${name}.text`);
    const starts = readNumbers(`${name}.starts`);
    return {
      length: starts.length - 1,
      at: (index: number) =>
        text.toString('utf8', starts[index], starts[index + 1]),
    };
  }

  return {
    /** The large cities come first, so that both trees use the same ids. */
    sites: readStrings('sites'),
    siteTree: readBytes('sites.tree'),
    cityTree: readBytes('cities.tree'),
    keys: readStrings('keys'),
    keySites: readNumbers('keys.sites'),
    keyWeights: readNumbers('keys.weights'),
    outlines: readStrings('outlines'),
    /** West, south, east and north of each outline. */
    outlineBoxes: JSON.parse(readBytes('outlines.boxes').toString()) as Box[],
    land: readBytes('land'),
  };
}

export type PlaceIndex = ReturnType<typeof readIndex>;
