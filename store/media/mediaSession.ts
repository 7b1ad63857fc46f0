import {fileName} from '@/domain/media/names';
import {MediaRefusal} from '@/domain/media/refusal';
import type {Diary} from '@/services/diary/diary';
import {TEMPORARY_FOLDER} from '@/services/files/files';
import {FETCHED_FOLDER} from '@/services/media/fetchedFiles';
import {OWN_FOLDER} from '@/services/media/ownFiles';
import {prepareMedia} from '@/services/media/prepare';
import {services} from '@/services/services';

import {openMedia, type Media} from './openMedia';
import {useUploadStore} from './uploadStore';
import {currentDiary, useDiaryStore} from '../diaryStore';
import {reportFailure} from '../noticeStore';

/** It stays after it is stopped, so that a late caller cannot open it again. */
let session: {diary: Diary; media: Promise<Media>} | undefined;

/** The signed-in diary's media, once both have loaded. */
export async function currentMedia() {
  const diary = await currentDiary();
  if (session?.diary !== diary) {
    const opening = {diary, media: openMedia(diary)};
    opening.media.catch(() => {
      if (session === opening) session = undefined;
    });
    session = opening;
  }
  return session.media;
}

/** Resolves once nothing more will be written. It never waits for the network. */
export async function stopMedia() {
  await (await session?.media.catch(() => null))?.close();
}

useDiaryStore.subscribe((now, before) => {
  if (now.diary === before.diary || session?.diary !== before.diary) return;
  void stopMedia();
  session = undefined;
});

/** Needs no session, so a wipe that was cut short can run again. */
export async function wipeMedia(uid: string) {
  const {files} = services();
  await files.remove(`${OWN_FOLDER}/${uid}`);
  await files.remove(`${FETCHED_FOLDER}/${uid}`);
}

/** What lies in folders that are no one account's. */
export async function clearMediaCaches() {
  const {files} = services();
  await files.remove(TEMPORARY_FOLDER);
  await files.clearLibraryCaches();
}

async function unsentIds() {
  await (
    await currentMedia()
  ).resumed;
  return [...useUploadStore.getState().unsent.keys()];
}

export const countMediaOnlyHere = async () => (await unsentIds()).length;

/** Of the given attachments, or of all that are unsent. */
async function retryUploads(ids?: string[]) {
  const {queue} = await currentMedia();
  await queue.retry(ids ?? (await unsentIds()));
}

/** For a Retry button. */
export const askToRetry = (ids?: string[]) =>
  void retryUploads(ids).catch(reportFailure('The upload was not retried.'));

/** Resolves once each file whose entry has synced has had one more try. */
export async function flushMedia() {
  await retryUploads();
  await (await currentMedia()).queue.settled();
}

/**
 * For a diary that was removed from the server. What this device had fetched
 * may be the last copy, so it becomes its own, and goes up with the rest.
 */
export async function uploadAllMediaAgain() {
  const {diary, own, fetched, queue} = await currentMedia();
  for (const attachment of diary.store.records('attachments')) {
    const name = fileName(attachment, 'full');
    const file = await fetched.find(name);
    if (!file) continue;
    await prepareMedia({file, kind: attachment.kind, keepBytes: true}, made =>
      own.add(attachment, made),
    ).catch(error => {
      if (!(error instanceof MediaRefusal)) throw error;
    });
    await fetched.forget([name]);
    queue.review(attachment.id);
  }
  await retryUploads();
}
