import {findPositionBoxes} from '@/domain/media/videoFacts';
import type {FileRef, Files} from '@/services/files/files';
import {withReader} from '@/services/files/readPart';

/** The type of box that players skip. */
const FREE = new TextEncoder().encode('free');

/** Erases where a video was filmed. No byte moves, so it plays as before. */
export async function blankPosition(files: Files, video: FileRef) {
  const boxes = await withReader(files, video, findPositionBoxes);
  for (const {start, body, end} of boxes) {
    await files.overwrite(video, body, new Uint8Array(end - body));
    await files.overwrite(video, start + 4, FREE);
  }
}
