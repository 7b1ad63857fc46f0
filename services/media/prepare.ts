import {isDiskFull} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import type {MediaKind, Variant} from '@/domain/media/names';
import {checkDuration, checkSize, unreadable} from '@/domain/media/refusal';
import type {Attachment} from '@/domain/records/schemas';
import {
  isFilePath,
  isLent,
  TEMPORARY_FOLDER,
  type FileRef,
  type Files,
} from '@/services/files/files';
import {readPart} from '@/services/files/readPart';
import type {Services} from '@/services/services';

import {blankPosition} from './blankPosition';
import {copyOnWhite} from './copyOnWhite';

export type Source = {
  file: FileRef;
  kind: MediaKind;
  /** For a photo that this app has resized before, which would only lose by it. */
  keepBytes?: boolean;
  /** Leaves the file as it is, and where it is. */
  keepSource?: boolean;
};

type Measures = Pick<Attachment, 'width' | 'height' | 'durationSec' | 'bytes'>;

const JPEG_START = 0xd8;
const JPEG_END = 0xd9;

async function hasMarker(
  files: Files,
  file: FileRef,
  offset: number,
  marker: number,
) {
  const bytes = await readPart(files, file, Math.max(0, offset), 2);
  return bytes[0] === 0xff && bytes[1] === marker;
}

/** On a full disk, Android's encoder stops writing and reports nothing. */
async function checkWritten(files: Files, jpeg: FileRef) {
  const bytes = (await files.size(jpeg)) ?? 0;
  if (!(await hasMarker(files, jpeg, bytes - 2, JPEG_END)))
    throw new Error('The disk is full.');
  return bytes;
}

function rethrowAsUnreadable(error: unknown): never {
  throw isDiskFull(error) ? error : unreadable();
}

/**
 * Checks a photo or video, and hands `keep` the files to store for it, one of
 * which may be the source. Throws a MediaRefusal for a bad file.
 */
export async function prepareMedia(
  services: Services,
  {file, kind, keepBytes, keepSource}: Source,
  keep: (made: Record<Variant, FileRef>) => Promise<void>,
): Promise<Measures> {
  const {files, encodeJpeg, inspectVideo, newId} = services;
  const bytes = checkSize(await files.size(file));
  const uri = isFilePath(file) ? await files.uri(file) : file;

  const leftovers: FileRef[] = [];
  async function encode(source: string, longEdge: number) {
    const jpeg = await encodeJpeg(source, longEdge).catch(rethrowAsUnreadable);
    leftovers.push(jpeg.uri);
    return {...jpeg, bytes: await checkWritten(files, jpeg.uri)};
  }

  /** The source as a file that may be changed and moved. */
  async function takeSource() {
    if (!keepSource && !isLent(file)) return file;
    const copy = `${TEMPORARY_FOLDER}/${newId()}` as const;
    leftovers.push(copy);
    await files.copy(file, copy);
    return copy;
  }

  async function video() {
    const {seconds, thumbnail} =
      await inspectVideo(uri).catch(rethrowAsUnreadable);
    leftovers.push(thumbnail.uri);
    const durationSec = checkDuration(seconds);
    await checkWritten(files, thumbnail.uri);
    const full = await takeSource();
    await blankPosition(files, full);
    await keep({full, thumbnail: thumbnail.uri});
    return {...thumbnail.original, durationSec, bytes};
  }

  async function photoAsItIs() {
    if (
      bytes > LIMITS.photoBytes ||
      !(await hasMarker(files, file, 0, JPEG_START))
    )
      return null;
    const thumbnail = await encode(uri, LIMITS.thumbnailEdge);
    const {width, height} = thumbnail.original;
    if (Math.max(width, height) > LIMITS.photoEdge) return null;
    await keep({full: await takeSource(), thumbnail: thumbnail.uri});
    return {width, height, durationSec: null, bytes};
  }

  async function photo() {
    const onWhite = await copyOnWhite(services, uri).catch(rethrowAsUnreadable);
    if (onWhite) leftovers.push(onWhite);
    const source = onWhite ? await files.uri(onWhite) : uri;
    const {
      uri: full,
      original,
      ...size
    } = await encode(source, LIMITS.photoEdge);
    const thumbnail = await encode(full, LIMITS.thumbnailEdge);
    await keep({full, thumbnail: thumbnail.uri});
    return {...size, durationSec: null};
  }

  try {
    if (kind === 'video') return await video();
    return (keepBytes && (await photoAsItIs())) || (await photo());
  } finally {
    for (const leftover of leftovers) await files.remove(leftover);
  }
}
