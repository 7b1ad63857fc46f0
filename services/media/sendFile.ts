import {remotePathOf, VARIANTS} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {RemoteMedia} from '@/services/encryption/sealedMedia';

import {ownPath} from './ownFiles';

const STALL_MS = 60_000;

type Sending = {signal: AbortSignal; onProgress(fraction: number): void};

/** Uploads an attachment's thumbnail and file. It gives up when no bytes move. */
export function sendFile(
  remoteMedia: RemoteMedia,
  attachment: Attachment,
  {signal, onProgress}: Sending,
) {
  const {userId} = attachment;
  const request = new AbortController();
  let stall: ReturnType<typeof setTimeout> | undefined;

  return new Promise<void>((resolve, reject) => {
    // It does not wait for the store, which may be hanging where no signal reaches.
    function giveUp() {
      reject(new Error('The media server stopped answering.'));
      request.abort();
    }
    function watchForStall() {
      clearTimeout(stall);
      stall = setTimeout(giveUp, STALL_MS);
    }
    async function sendVariants() {
      for (const variant of VARIANTS) {
        if (request.signal.aborted) return;
        let sent = 0;
        watchForStall();
        await remoteMedia.upload(
          ownPath(userId, attachment, variant),
          remotePathOf(userId, attachment, variant),
          fraction => {
            if (fraction <= sent || request.signal.aborted) return;
            sent = fraction;
            watchForStall();
            if (variant === 'full') onProgress(fraction);
          },
          request.signal,
        );
      }
    }
    signal.addEventListener('abort', giveUp);
    sendVariants().then(resolve, reject);
  }).finally(() => clearTimeout(stall));
}
