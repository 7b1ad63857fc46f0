import type {Picture} from '@/domain/export/book/pages';
import type {Attachment} from '@/domain/records/schemas';
import {chunksOf} from '@/domain/transfer/member';
import type {Account} from '@/services/account/openAccount';
import type {FileRef, Files} from '@/services/files/files';

const ARGUMENTS_AT_ONCE = 8192;

async function readBase64(files: Files, file: FileRef) {
  const reader = await files.read(file);
  try {
    let binary = '';
    for await (const chunk of chunksOf(reader, ARGUMENTS_AT_ONCE))
      binary += String.fromCharCode(...chunk);
    return btoa(binary);
  } finally {
    reader.close();
  }
}

/** A photo, or a video's first frame, at the size that the book asks for. */
export async function encodePicture(
  {services: {files, encodeJpeg}, media}: Account,
  attachment: Attachment,
  longEdge: number,
): Promise<Picture> {
  const {kind, durationSec} = attachment;
  const path = await media.findFile(
    attachment,
    kind === 'photo' ? 'full' : 'thumbnail',
  );
  const {uri, width, height} = await encodeJpeg(
    await files.uri(path),
    longEdge,
  );
  const base64 = await readBase64(files, uri).finally(() => files.remove(uri));
  return {base64, aspect: width / height, durationSec};
}
