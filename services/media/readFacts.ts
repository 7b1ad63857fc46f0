import type {MediaKind} from '@/domain/media/names';
import {FACTS_WITHIN_BYTES, readPhotoFacts} from '@/domain/media/photoFacts';
import {readVideoFacts} from '@/domain/media/videoFacts';
import type {FileRef} from '@/services/files/files';
import {withReader} from '@/services/files/readPart';
import type {Services} from '@/services/services';

const HEAD_BYTES = 256 * 1024;

/** When and where a picked file says that it was made, from as little of it as will do. */
export const readFacts = (
  {files, deviceZone}: Services,
  file: FileRef,
  kind: MediaKind,
) =>
  withReader(files, file, async reader => {
    if (kind === 'video') return readVideoFacts(reader, deviceZone());
    const head = await reader.read(0, HEAD_BYTES);
    const facts = await readPhotoFacts(head);
    const isJpeg = head[0] === 0xff;
    return isJpeg || facts.wall !== undefined || reader.size <= HEAD_BYTES
      ? facts
      : readPhotoFacts(await reader.read(0, FACTS_WITHIN_BYTES));
  });
