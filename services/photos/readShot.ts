import {captureOf} from '@/domain/media/capture';
import {
  checkDuration,
  checkSize,
  unreadable,
  unsupported,
} from '@/domain/media/refusal';
import type {Shot} from '@/domain/photos/shots';
import {withReader} from '@/services/files/readPart';
import {readFactsIn} from '@/services/media/readFacts';
import type {Picked} from '@/services/picks/picker';
import type {Services} from '@/services/services';

/** From the middle of the picture, which no picker's removal of a position changes. */
const SAMPLE_BYTES = 24;

/** JPEG, PNG, GIF, WebP, BMP, TIFF and its raw kin, HEIF and AVIF. */
const PICTURE_START = /^(\xff\xd8|\x89PNG|GIF8|RIFF|BM|II|MM|[^]{4}ftyp)/;

type Reading = Pick<Services, 'files' | 'inspectVideo' | 'now' | 'deviceZone'>;

async function readFirstFrame({files, inspectVideo}: Reading, uri: string) {
  const {seconds, thumbnail} = await inspectVideo(uri).catch(() => {
    throw unreadable();
  });
  try {
    checkDuration(seconds);
    return thumbnail.uri;
  } catch (error) {
    await files.remove(thumbnail.uri);
    throw error;
  }
}

/** Reads only a file's notes, and decodes no photo. Throws a MediaRefusal for a bad file. */
export async function readShot(
  services: Reading,
  {uri, kind, name}: Picked,
): Promise<Shot> {
  if (!kind) throw unsupported();
  const zone = services.deviceZone();
  const {size, facts, sample} = await withReader(
    services.files,
    uri,
    async file => {
      const size = checkSize(file.size);
      const facts = await readFactsIn(file, kind, zone);
      if (kind === 'photo' && facts.wall === undefined) {
        const start = String.fromCharCode(...(await file.read(0, 8)));
        if (!PICTURE_START.test(start)) throw unreadable();
      }
      const sample = await file.read(Math.floor(size / 2), SAMPLE_BYTES);
      return {size, facts, sample};
    },
  );

  const capture = captureOf(facts, {now: services.now(), zone});
  // A video states an instant, whose clock time depends on where it is read.
  const stated = kind === 'video' ? capture.when?.occurredAt : facts.wall;
  return {
    ...capture,
    key: [size, stated, ...sample].join(),
    kind,
    name: name ?? `A ${kind}`,
    size,
    uri,
    pictureUri: kind === 'video' ? await readFirstFrame(services, uri) : uri,
    isZoneGuessed: !facts.point && facts.offsetMin === undefined,
  };
}
