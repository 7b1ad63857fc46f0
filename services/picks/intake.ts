import * as v from 'valibot';

import {causeOf} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import {captureOf} from '@/domain/media/capture';
import {fileExtension, kindOfFile} from '@/domain/media/names';
import {
  checkSize,
  FULL_MESSAGE,
  MediaRefusal,
  notAdded,
  unsupported,
} from '@/domain/media/refusal';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';
import {TEMPORARY_FOLDER, type FilePath} from '@/services/files/files';
import type {Media} from '@/services/media/openMedia';
import {ownFolder} from '@/services/media/ownFiles';
import {readFacts} from '@/services/media/readFacts';

import type {Picked} from './picker';
import type {PickStatus} from './pickState';

/**
 * Picked files wait here, a folder for each draft, until they are attachments.
 * A camera shot has no other copy, and the system may empty the cache.
 */
export const incomingPath = (uid: string, ...names: string[]) =>
  [ownFolder(uid), 'incoming', ...names].join('/') as FilePath;

/** Two, since the diarist may have closed the app the first time. */
const MAX_CRASHES = 2;

/** The file that is being prepared. One that is found at launch may have ended the app. */
const AttemptSchema = v.object({file: v.string(), tries: v.number()});

type Parts = {drafts: Drafts; media: Media; status: PickStatus};

/** Turns picked files into a draft's attachments. */
export function createPickIntake(
  {uid, services, lifetime, report, storedValue}: AccountContext,
  {drafts, media, status}: Parts,
) {
  const {files, documents, newId} = services;
  /** Where each waiting file came from. Its name never becomes part of a path. */
  const origins = new Map<string, Picked>();
  const attempt = storedValue('media/preparing', AttemptSchema);

  /** Moves a draft's picked files out of the cache. */
  async function receive(id: string, picked: Picked[]) {
    const stamp = services.now();
    for (const [index, origin] of picked.entries()) {
      const {uri, kind} = origin;
      try {
        if (!kind) throw unsupported();
        const place = `${stamp}-${String(index).padStart(4, '0')}`;
        const path = incomingPath(uid, id, `${place}.${fileExtension({kind})}`);
        await files.move(uri, path);
        origins.set(path, origin);
        status.set(id, {preparing: status.get(id).preparing + 1});
      } catch (error) {
        status.addProblem(id, {message: notAdded(origin, causeOf(error))});
      }
    }
  }

  async function addToDraft(id: string, file: FilePath) {
    const kind = kindOfFile(file);
    const order = drafts.get(id)?.attachments.length ?? 0;
    if (order >= LIMITS.attachments)
      throw new MediaRefusal('tooMany', FULL_MESSAGE);

    checkSize(await files.size(file));
    // Read first, since the stored file has none.
    const facts = await readFacts(services, file, kind);
    const capture = captureOf(facts, {
      now: services.now(),
      zone: services.deviceZone(),
    });
    await media.whileAdding(async () => {
      const added = await media.createAttachment({
        id: newId(),
        entryId: id,
        order,
        file,
        kind,
        keepSource: true,
      });
      drafts.revise(id, draft => ({
        attachments: [...draft.attachments, added],
        captures: {...draft.captures, [added.id]: capture},
      }));
    });
    // Only now can a kill not lose it. A failure to keep it has been reported.
    await drafts.flush(id).catch(() => {});
    // A closed account stores no draft, so the file waits for the next opening.
    if (!lifetime.isAlive()) return;
    await files.remove(file);
  }

  async function addUnlessFatal(id: string, file: FilePath) {
    const last = await attempt.read();
    const crashes = last?.file === file ? last.tries : 0;
    if (crashes >= MAX_CRASHES)
      throw new MediaRefusal(
        'tooLarge',
        'Inkmile closed twice while adding it, so it may be too large for this device.',
      );
    await attempt.write({file, tries: crashes + 1});
    try {
      await addToDraft(id, file);
    } finally {
      if (lifetime.isAlive()) await attempt.remove();
    }
  }

  /** What the camera made has no other copy. */
  async function discardRefused(path: FilePath, {isCopy}: Partial<Picked>) {
    if (isCopy) return void (await files.remove(path));

    const kind = fileExtension({kind: kindOfFile(path)});
    const name = `Inkmile.${kind}`;
    const copy: FilePath = `${TEMPORARY_FOLDER}/${newId()}/${name}`;
    await files.move(path, copy);
    const uri = await files.uri(copy);
    return {
      label: 'Save a copy',
      onPress: () =>
        documents
          .share({uri, name, kind})
          .catch(report('The copy was not saved.')),
    };
  }

  /**
   * Takes a draft's waiting files in the order they were picked. One that fails
   * by the device's fault stays, for `tryAgain`.
   */
  async function prepareWaiting(id: string, tryAgain: () => void) {
    const tried = new Set<string>();
    try {
      while (drafts.get(id) && lifetime.isAlive()) {
        // Listed anew each time, since another pick may have joined them.
        const names = (await files.list(incomingPath(uid, id)))
          .filter(name => !tried.has(name))
          .sort();
        status.set(id, {preparing: names.length});
        if (!names.length) return;
        tried.add(names[0]);

        const path = incomingPath(uid, id, names[0]);
        const origin = {...origins.get(path), kind: kindOfFile(path)};
        origins.delete(path);
        await addUnlessFatal(id, path).catch(async error =>
          status.addProblem(id, {
            message: notAdded(origin, causeOf(error)),
            action:
              error instanceof MediaRefusal
                ? await discardRefused(path, origin)
                : {label: 'Try again', onPress: tryAgain},
          }),
        );
      }
    } finally {
      status.set(id, {preparing: 0});
    }
  }

  return {receive, prepareWaiting};
}
