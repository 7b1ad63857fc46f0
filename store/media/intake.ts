import {causeOf} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import {fileExtension, kindOfFile} from '@/domain/media/names';
import {offerFrom} from '@/domain/media/offer';
import {FACTS_WITHIN_BYTES, readPhotoFacts} from '@/domain/media/photoFacts';
import {
  FULL_MESSAGE,
  MediaRefusal,
  notAdded,
  unsupported,
} from '@/domain/media/refusal';
import {deviceZone, newId} from '@/services/device';
import {TEMPORARY_FOLDER, type FilePath} from '@/services/files/files';
import {readPart} from '@/services/files/readPart';
import {incomingPath} from '@/services/media/incoming';
import type {Picked} from '@/services/media/picker';
import {services} from '@/services/services';

import {createAttachment, whileAddingMedia} from './attachmentFiles';
import {addProblem, getPicks, setPicks} from './pickStore';
import {getDraft, keepDraft, reviseDraft} from '../draftStore';
import {reportFailure} from '../noticeStore';

/** Where each waiting file came from. Its name never becomes part of a path. */
const origins = new Map<string, Picked>();

/** Moves a draft's picked files out of the cache. */
export async function receive(uid: string, id: string, picked: Picked[]) {
  const stamp = Date.now();
  for (const [index, origin] of picked.entries()) {
    const {uri, kind} = origin;
    try {
      if (!kind) throw unsupported();
      const place = `${stamp}-${String(index).padStart(4, '0')}`;
      const path = incomingPath(uid, id, `${place}.${fileExtension({kind})}`);
      await services().files.move(uri, path);
      origins.set(path, origin);
      setPicks(id, {preparing: getPicks(id).preparing + 1});
    } catch (error) {
      addProblem(id, {message: notAdded(origin, causeOf(error))});
    }
  }
}

async function addToDraft(id: string, file: FilePath) {
  const kind = kindOfFile(file);
  const order = getDraft(id)?.attachments.length ?? 0;
  if (order >= LIMITS.attachments)
    throw new MediaRefusal('tooMany', FULL_MESSAGE);

  // Read first, since re-encoding drops them.
  const facts =
    kind === 'photo'
      ? await readPhotoFacts(
          await readPart(services().files, file, 0, FACTS_WITHIN_BYTES),
        )
      : {};
  await whileAddingMedia(async () => {
    const added = await createAttachment({
      id: newId(),
      entryId: id,
      order,
      file,
      kind,
      keepSource: true,
    });
    reviseDraft(id, draft => ({attachments: [...draft.attachments, added]}));
  });
  // Only now can a kill not lose it. A failure to keep it has been reported.
  await keepDraft(id).catch(() => {});
  await services().files.remove(file);

  const draft = getDraft(id);
  if (draft && !getPicks(id).offer)
    setPicks(id, {
      offer: offerFrom(facts, draft, {now: Date.now(), zone: deviceZone()}),
    });
}

/** A minute of film can pass the size limit, and has no other copy. */
async function putAside(path: FilePath, {kind, isCopy}: Partial<Picked>) {
  const {files, documents} = services();
  if (kind !== 'video' || isCopy) return void (await files.remove(path));

  const name = 'Inkmile.mp4';
  const aside: FilePath = `${TEMPORARY_FOLDER}/${newId()}/${name}`;
  await files.move(path, aside);
  const uri = await files.uri(aside);
  return {
    label: 'Save a copy',
    onPress: () =>
      documents
        .share({uri, name, kind: 'mp4'})
        .catch(reportFailure('The copy was not saved.')),
  };
}

/**
 * Turns a draft's waiting files into attachments, in the order they were
 * picked. One that fails by the device's fault stays, for `tryAgain`.
 */
export async function prepareWaiting(
  uid: string,
  id: string,
  tryAgain: () => void,
) {
  const {files} = services();
  const seen = new Set<string>();
  try {
    while (getDraft(id)) {
      // Listed anew each time, since another pick may have joined them.
      const names = (await files.list(incomingPath(uid, id)))
        .filter(name => !seen.has(name))
        .sort();
      setPicks(id, {preparing: names.length});
      if (!names.length) return;
      seen.add(names[0]);

      const path = incomingPath(uid, id, names[0]);
      const origin = {...origins.get(path), kind: kindOfFile(path)};
      origins.delete(path);
      await addToDraft(id, path).catch(async error =>
        addProblem(id, {
          message: notAdded(origin, causeOf(error)),
          action:
            error instanceof MediaRefusal
              ? await putAside(path, origin)
              : {label: 'Try again', onPress: tryAgain},
        }),
      );
    }
  } finally {
    setPicks(id, {preparing: 0});
  }
}
