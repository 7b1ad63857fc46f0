import {deviceZone, newId} from './device';
import {expoCipher} from './encryption/expoCipher';
import {formats} from './formats';
import {haptics} from './haptics';
import {encodeJpeg, encodePngStrips} from './media/jpeg';
import {picker} from './picks/picker';
import {watchPresence} from './presence/watchPresence';
import type {Services} from './services';

/** What Expo provides on a phone and in a browser alike, so it needs no stand-in. */
export const expoServices = {
  now: () => Date.now(),
  deviceZone,
  newId,
  cipher: expoCipher,
  formats,
  haptics,
  encodeJpeg,
  encodePngStrips,
  picker,
  watchPresence,
} satisfies Partial<Services>;
