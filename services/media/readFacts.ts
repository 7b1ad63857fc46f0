import type {MediaKind} from '@/domain/media/names';
import {FACTS_WITHIN_BYTES, readPhotoFacts} from '@/domain/media/photoFacts';
import {readVideoFacts} from '@/domain/media/videoFacts';
import type {FileReader, FileRef} from '@/services/files/files';
import {withReader} from '@/services/files/readPart';
import type {Services} from '@/services/services';

/** A JPEG's EXIF is at most 64 KB, and nearly always comes first. */
const EXIF_BYTES = 66 * 1024;
/** A colour profile or a preview may come before it, and XMP after it. */
const JPEG_NOTES_BYTES = 1024 * 1024;

/** When and where an open file says that it was made, from as little of it as will do. */
export async function readFactsIn(
  file: FileReader,
  kind: MediaKind,
  zone: string,
) {
  if (kind === 'video') return readVideoFacts(file, zone);
  const head = await file.read(0, EXIF_BYTES);
  const facts = await readPhotoFacts(head);
  if (facts.wall !== undefined || file.size <= EXIF_BYTES) return facts;
  const isJpeg = head[0] === 0xff;
  return readPhotoFacts(
    await file.read(0, isJpeg ? JPEG_NOTES_BYTES : FACTS_WITHIN_BYTES),
  );
}

export const readFacts = (
  {files, deviceZone}: Services,
  file: FileRef,
  kind: MediaKind,
) => withReader(files, file, reader => readFactsIn(reader, kind, deviceZone()));
