import UPNG from '@pdf-lib/upng';

import {sumBy} from '../lists';

export type Pixels = {width: number; height: number; rgba: Uint8Array};

export function decodePng(png: Uint8Array): Pixels {
  const image = UPNG.decode(png.slice().buffer);
  const {width, height} = image;
  return {width, height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0])};
}

export const isOpaque = ({rgba}: Pixels) =>
  rgba.every((value, index) => index % 4 < 3 || value === 255);

/** As a BMP holds it: padded rows from the bottom up, and colours from blue to red. */
export function paintOnWhite({width, height, rgba}: Pixels) {
  const rowBytes = Math.ceil((3 * width) / 4) * 4;
  const rows = new Uint8Array(rowBytes * height);
  for (let row = height - 1, from = 0; row >= 0; row--) {
    let to = row * rowBytes;
    for (let column = 0; column < width; column++, from += 4) {
      const cover = rgba[from + 3] / 255;
      const white = 255.5 - rgba[from + 3];
      rows[to++] = rgba[from + 2] * cover + white;
      rows[to++] = rgba[from + 1] * cover + white;
      rows[to++] = rgba[from] * cover + white;
    }
  }
  return {width, height, rows};
}

const HEADER_BYTES = 54;

/** Top strip first. Every decoder reads a BMP, and it costs no time to compress. */
export function joinAsBmp(strips: ReturnType<typeof paintOnWhite>[]) {
  const [{width}] = strips;
  const height = sumBy(strips, strip => strip.height);
  let end = HEADER_BYTES + sumBy(strips, ({rows}) => rows.length);
  const bmp = new Uint8Array(end);
  const header = new DataView(bmp.buffer);
  bmp.set(new TextEncoder().encode('BM'));
  // Then the size of the second header, and last one plane of 24 bits a pixel.
  [bmp.length, 0, HEADER_BYTES, 40, width, height, 1 + (24 << 16)].forEach(
    (value, index) => header.setUint32(2 + 4 * index, value, true),
  );
  for (const {rows} of strips) bmp.set(rows, (end -= rows.length));
  return bmp;
}
