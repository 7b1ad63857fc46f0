import {wallTime} from '../dates';
import {pointOf} from '../geo';
import type {PhotoFacts} from './photoFacts';
import {
  listBoxes,
  readBody,
  readText,
  uint64At,
  viewOf,
  type Box,
} from './videoBoxes';
import {LIMITS} from '../limits';
import type {Bytes} from '../transfer/member';
import {parseTime, whenOf} from '../zones';

const MOVIE_EPOCH = Date.UTC(1904, 0, 1);

/** ISO 6709 in degrees, as in +35.6586+139.7454+012.300/. */
const POSITION = /([+-]\d{1,2}\.\d+)([+-]\d{1,3}\.\d+)/;
const LOCAL_TIME = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d([+-]\d\d:?\d\d)/;

/** Android writes ©xyz, iPhones keys in a meta box, and converters loci. */
const POSITION_BOXES = ['©xyz', 'loci'];
const TEXT_BOXES = ['meta', '©xyz', '©day'];

/** Boxes of mixed notes. XMP has a name in QuickTime, and a uuid in MP4. */
const NOTE_BOXES = ['meta', 'XMP_', 'uuid'];
const NAMES_A_POSITION = /location|GPSLatitude|\uFFFDxyz/;

/** Flags, a language, a name that a zero ends, a role, then 16.16 numbers. */
function parseLoci(body: Uint8Array) {
  const offset = body.indexOf(0, 6) + 2;
  if (offset < 8 || offset + 8 > body.length) return undefined;
  const degreesAt = (at: number) => viewOf(body).getInt32(at) / 2 ** 16;
  return pointOf(degreesAt(offset + 4), degreesAt(offset));
}

function parseMovieHeader(body: Uint8Array) {
  if (body.length < 12) return NaN;
  const view = viewOf(body);
  return MOVIE_EPOCH + 1000 * (body[0] ? uint64At(view, 4) : view.getUint32(4));
}

/**
 * When and where a video says that it was filmed. Most state only an instant,
 * which is then read on the clocks of their place, or else of `deviceZone`.
 */
export async function readVideoFacts(
  file: Bytes,
  deviceZone: string,
): Promise<PhotoFacts> {
  const boxes = await listBoxes(file);
  const bodyOf = async (type: string) => {
    const box = boxes.find(each => each.type === type);
    return box ? readBody(file, box) : new Uint8Array();
  };
  let position, time;
  for (const box of boxes.filter(({type}) => TEXT_BOXES.includes(type))) {
    const text = await readText(file, box);
    position ??= POSITION.exec(text);
    time ??= LOCAL_TIME.exec(text);
  }

  const point = position
    ? pointOf(Number(position[1]), Number(position[2]))
    : parseLoci(await bodyOf('loci'));

  const instant = time
    ? parseTime(time[0]).ms
    : parseMovieHeader(await bodyOf('mvhd'));
  // Messengers and editors write 0, counted from 1904 or from 1970.
  if (!(instant > 0 && instant <= LIMITS.latest)) return {point};
  const zone = time ? `UTC${time[1]}` : undefined;
  const when = whenOf(instant, zone, point, deviceZone);
  return Math.abs(when.tzOffsetMin) <= LIMITS.tzOffsetMin
    ? {wall: wallTime(when), offsetMin: when.tzOffsetMin, point}
    : {point};
}

/** The boxes that may give away where a video was filmed. */
export async function findPositionBoxes(file: Bytes) {
  const found: Box[] = [];
  for (const box of await listBoxes(file))
    if (
      POSITION_BOXES.includes(box.type) ||
      (NOTE_BOXES.includes(box.type) &&
        NAMES_A_POSITION.test(await readText(file, box)))
    )
      found.push(box);
  return found;
}
