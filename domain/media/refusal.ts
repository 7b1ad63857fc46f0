import {LIMITS, MB} from '../limits';
import type {MediaKind} from './names';

type Reason =
  'empty' | 'unreadable' | 'unsupported' | 'tooLong' | 'tooLarge' | 'tooMany';

/** The file is at fault, and not the device, so the next file may do. */
export class MediaRefusal extends Error {
  constructor(
    readonly reason: Reason,
    message: string,
  ) {
    super(message);
  }
}

export const FULL_MESSAGE = `The limit is ${LIMITS.attachments} photos and videos for an entry.`;

export const unreadable = () =>
  new MediaRefusal(
    'unreadable',
    'It is damaged, or in a format that this device cannot read.',
  );

export const unsupported = () =>
  new MediaRefusal('unsupported', 'It is neither a photo nor a video.');

const megabytes = (bytes: number) => `${Math.ceil(bytes / MB)} MB`;

/** A photo has the same bound before it is resized: it is decoded in memory. */
export function checkSize(bytes: number | null) {
  if (bytes === null) throw unreadable();
  if (bytes === 0) throw new MediaRefusal('empty', 'The file is empty.');
  if (bytes > LIMITS.videoBytes)
    throw new MediaRefusal(
      'tooLarge',
      `It is ${megabytes(bytes)}, and the limit is ${megabytes(LIMITS.videoBytes)}.`,
    );
  return bytes;
}

/** Goes by whole seconds, since a camera that stops at 60 may write 60.004. */
export function checkDuration(seconds: number) {
  if (!(seconds > 0 && Number.isFinite(seconds))) throw unreadable();
  if (Math.round(seconds) > LIMITS.videoSeconds)
    throw new MediaRefusal(
      'tooLong',
      `It is ${Math.round(seconds)} seconds long, and the limit is ${LIMITS.videoSeconds} seconds.`,
    );
  return Math.min(seconds, LIMITS.videoSeconds);
}

export const notAdded = (
  {name, kind}: {name?: string | null; kind: MediaKind | null},
  cause: string,
) => `${name ? `“${name}”` : `A ${kind ?? 'file'}`} was not added. ${cause}`;

/** What to say when the photo library gives nothing. */
export const LIBRARY_MESSAGES = {
  denied: 'Inkmile may not open your library. You can allow it in Settings.',
  failed:
    'The library could not hand over one of the files. It may be damaged, or not downloaded yet. Choose the others again.',
};
