import type {Part} from '@/domain/import/parts';
import type {Plan} from '@/domain/import/plan';
import {chunk} from '@/domain/lists';
import type {Attachment, Entry} from '@/domain/records/schemas';
import {planArchived} from '@/domain/sync/archived';
import {lastWritten} from '@/domain/sync/recentlyDeleted';
import type {Job} from '@/domain/transfer/job';
import type {Account} from '@/services/account/openAccount';
import type {Diary} from '@/services/diary/diary';

const BATCH = 20;

/** What our own archive holds of entries that the diary knows, and the diary lacks. */
export type Restoration = {
  differing: Entry[];
  /** With the media that neither this device nor the backup has a file for. */
  fileless: Part[];
  /** Deleted since the export. */
  deleted: number;
  /** Those, if the diarist wants them back. */
  returning: Part[];
};

export type Restored = {
  differing: number;
  files: number;
  deleted: number;
  returning: number;
};

export const isOwnArchive = ({sources}: Plan) =>
  sources.every(source => source === 'Inkmile');

export const countRestoration = (found?: Restoration): Restored => ({
  differing: found?.differing.length ?? 0,
  files: found?.fileless.flatMap(({media}) => media).length ?? 0,
  deleted: found?.deleted ?? 0,
  returning: found?.returning.length ?? 0,
});

export const restoresAnything = ({differing, files, returning}: Restored) =>
  differing + files + returning > 0;

type Search = {plan: Plan; preview: Plan; bringBack: boolean; job: Job};

/** `preview` holds those of the plan's entries that are new to the diary. */
export async function findRestoration(
  {diary: {store}, media: uploads}: Account,
  {plan, preview, bringBack, job}: Search,
): Promise<Restoration> {
  const partsIn = ({entries}: Plan) => entries.flatMap(({parts}) => parts);
  const fresh = new Set(partsIn(preview).map(({entry}) => entry.id));
  await uploads.countUnsent();
  const lacksFile = ({id}: {id: string}) =>
    store.record('attachments', id)?.remotePath === null &&
    !uploads.state.getState().unsent.has(id);

  const differing: Entry[] = [];
  const fileless: Part[] = [];
  const deleted: Part[] = [];
  for (const {entry, media} of partsIn(plan)) {
    await job.advance(0);
    if (fresh.has(entry.id)) continue;
    if (!store.record('entries', entry.id)) deleted.push({entry, media});
    else if (media.some(lacksFile))
      fileless.push({entry, media: media.filter(lacksFile)});
    if (planArchived(store, entry).length) differing.push(entry);
  }
  const returning = bringBack ? deleted : [];
  return {differing, fileless, deleted: deleted.length, returning};
}

type Restoring = {
  diary: Diary;
  job: Job;
  /** Stores the files, and resolves to records for them. */
  takeFiles(part: Part): Promise<Attachment[]>;
  /** Counts up as the work is done. */
  restored: Restored;
};

/** These are the diarist's own edits, so Undo leaves them. */
export async function restore(
  {differing, fileless, returning}: Restoration,
  {diary, job, takeFiles, restored}: Restoring,
) {
  const {store} = diary;
  for (const entries of chunk(differing, BATCH)) {
    await job.advance(entries.length);
    await diary.takeArchived(entries);
    restored.differing += entries.length;
  }
  for (const part of fileless) restored.files += (await takeFiles(part)).length;

  // One that is still in Recently deleted may have later words there.
  const lastVersions = new Map(
    diary
      .listDeleted()
      .map(item => [
        item.id,
        item.attachment ? [] : lastWritten(item.versions).id,
      ]),
  );
  for (const parts of chunk(returning, BATCH)) {
    await job.advance(parts.length);
    const attachments: Attachment[] = [];
    for (const part of parts) attachments.push(...(await takeFiles(part)));
    await diary.put(
      'attachments',
      attachments.filter(({id}) => !store.record('attachments', id)),
    );
    const entries = parts.map(({entry}) => entry);
    const versions = entries.flatMap(({id}) => lastVersions.get(id) ?? []);
    if (versions.length) await diary.restoreVersions(versions);
    await diary.takeArchived(entries);
    restored.returning += parts.length;
  }
}
