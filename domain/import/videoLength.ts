import type {FoundEntry, FoundMedia} from './found';
import {LIMITS} from '../limits';
import {findBox, readBody, uint64At, viewOf} from '../media/videoBoxes';
import type {Job} from '../transfer/job';
import type {Member} from '../transfer/member';
import {Unreadable} from '../transfer/unreadable';

const isUnmeasured = (
  media: FoundMedia,
): media is FoundMedia & {file: Member} =>
  media.kind === 'video' &&
  !media.durationSec &&
  media.file !== undefined &&
  'open' in media.file &&
  media.file.size <= LIMITS.videoBytes;

/** From the movie's header. Undefined if it has none, or the ZIP is damaged there. */
async function readSeconds(member: Member, job: Job) {
  try {
    const file = await member.open(job);
    const movie = await findBox(file, 'moov', {body: 0, end: file.size});
    const header = movie && (await findBox(file, 'mvhd', movie));
    const body = header && (await readBody(file, header));
    if (!body || body.length < 32) return undefined;
    const view = viewOf(body);
    return body[0]
      ? uint64At(view, 24) / view.getUint32(20)
      : view.getUint32(16) / view.getUint32(12);
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
  }
}

export const needsMeasuring = ({media}: FoundEntry) =>
  media?.some(isUnmeasured);

/** Where a source states no lengths, so that the preview promises no video that is too long. */
export async function measureVideos(
  found: FoundEntry,
  job: Job,
): Promise<FoundEntry> {
  const media: FoundMedia[] = [];
  for (const one of found.media ?? [])
    media.push(
      isUnmeasured(one)
        ? {...one, durationSec: await readSeconds(one.file, job)}
        : one,
    );
  return {...found, media};
}
