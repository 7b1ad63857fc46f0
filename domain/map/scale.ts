import type {Region} from './camera';

/** On the equator, when the whole world is 512 pixels wide. */
const WIDEST_PIXEL_M = 78_271.517;

export const metresPerPixel = ({lat, zoom}: Region) =>
  (WIDEST_PIXEL_M * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
