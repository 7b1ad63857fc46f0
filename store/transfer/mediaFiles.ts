import {fileExtension} from '@/domain/media/names';
import type {Attachment} from '@/domain/records';
import type {Job} from '@/domain/transfer/job';
import {chunksOf, extensionOf} from '@/domain/transfer/member';
import type {FilePath, FileRef} from '@/services/files/files';
import {encodeJpeg} from '@/services/media/jpeg';
import {services} from '@/services/services';
import type {Picture} from '@/services/transfer/book/pages';
import type {Attach} from '@/services/transfer/runImport';

import {attachmentFile, createAttachment} from '../media/attachmentFiles';

/** Unpacks each file under a name of our own, and stores it like a picked one. */
export const attachThrough =
  (folder: FilePath, job: Job, keepBytes: boolean): Attach =>
  async ({id, kind, file: member}, place) => {
    // iOS chooses how to play a video by its extension.
    const extension =
      extensionOf(member.path) === 'mov' ? 'mov' : fileExtension({kind});
    const file: FilePath = `${folder}/${id}.${extension}`;
    const writer = await services().files.write(file);
    try {
      for await (const chunk of member.chunks()) {
        await writer.write(chunk);
        await job.advance(0);
      }
    } finally {
      await writer.close();
    }
    return createAttachment({file, kind, id, keepBytes, ...place});
  };

export const openAttachment = async (attachment: Attachment) =>
  services().files.read(await attachmentFile(attachment, 'full'));

const ARGUMENTS_AT_ONCE = 8192;

async function base64Of(file: FileRef) {
  const reader = await services().files.read(file);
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
export async function pictureOf(
  attachment: Attachment,
  longEdge: number,
): Promise<Picture> {
  const {files} = services();
  const {kind, durationSec} = attachment;
  const path = await attachmentFile(
    attachment,
    kind === 'photo' ? 'full' : 'thumbnail',
  );
  const {uri, width, height} = await encodeJpeg(
    await files.uri(path),
    longEdge,
  );
  const base64 = await base64Of(uri).finally(() => files.remove(uri));
  return {base64, aspect: width / height, durationSec};
}
