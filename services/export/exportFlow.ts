import {composeBook} from '@/domain/export/book/composeBook';
import {PAPER} from '@/domain/export/book/styles';
import {withOwnGroups, type Selection} from '@/domain/export/selection';
import {causeOf} from '@/domain/failure';
import type {Omission} from '@/domain/import/found';
import {oldestFirst, type Timeline} from '@/domain/timeline';
import {Cancelled, type Job} from '@/domain/transfer/job';
import type {Account} from '@/services/account/openAccount';
import type {DocumentKind} from '@/services/files/documents';
import type {FilePath} from '@/services/files/files';

import {encodePicture} from './bookPictures';
import {writeArchive} from './writeArchive';

/** What the diarist has written that no selection of this device's entries holds. */
function listAbsent(
  {diary, view, sync, drafts, walks}: Account,
  wholeDiary: boolean,
) {
  const {firstPull, damaged} = sync.state.getState();
  const {versions} = view.state.getState();
  const unsaved =
    walks.state.getState().recording || drafts.listChanged().length;
  const absent: Omit<Omission, 'kind'>[] = [];
  if (firstPull !== 'done' || damaged || diary.store.unreadable().length)
    absent.push({
      name: 'Any entries that are only in your backup',
      cause:
        'This device may not hold the whole diary yet. Sync, and export again.',
    });
  if (wholeDiary && unsaved)
    absent.push({
      name: 'An unsaved entry or walk',
      cause: 'Save it, and export again.',
    });
  if (wholeDiary && (versions.length || diary.listDeleted().length))
    absent.push({
      name: 'Earlier versions and Recently deleted',
      cause: 'Restore what you want to keep, and export again.',
    });
  return absent.map((words): Omission => ({kind: 'note', ...words}));
}

type Task = {
  selection: Selection;
  path: FilePath;
  job: Job;
  wholeDiary: boolean;
};

type Maker = (account: Account, task: Task) => Promise<Omission[]>;

const MAKERS: Record<DocumentKind, Maker> = {
  async zip(account, {selection, path, job, wholeDiary}) {
    const {files} = account.services;
    const writer = await files.write(path);
    return writeArchive(selection, {
      job,
      open: async attachment =>
        files.read(await account.media.findFile(attachment, 'full')),
      write: writer.write,
      absent: listAbsent(account, wholeDiary),
    }).finally(writer.close);
  },

  async pdf(account, {selection, path, job}) {
    const {documents, files} = account.services;
    const {html, omissions} = await composeBook(selection, {
      job,
      picture: (attachment, longEdge) =>
        encodePicture(account, attachment, longEdge),
    });
    await files.move(await documents.print(html, PAPER), path);
    // Printing cannot be interrupted, so a Cancel takes effect here.
    await job.advance(0);
    return [...listAbsent(account, false), ...omissions];
  },
};

/**
 * The file stays until the transfer is reset, and not only until the share
 * sheet closes: on Android the app that was chosen goes on reading it after that.
 */
export function startExport(
  account: Account,
  kind: DocumentKind,
  title: string,
  entries: Timeline,
) {
  const {files, formats, haptics} = account.services;
  const transfer = account.transfers.export;

  return transfer.run(async job => {
    transfer.show({step: 'working'});
    const diary = account.view.state.getState();
    const selection: Selection = {
      title,
      entries: oldestFirst(entries),
      groups: new Map(diary.groups.map(group => [group.id, group])),
      attachments: new Map(diary.attachments),
      formats,
    };
    const folder = transfer.createFolder();
    const name = `Inkmile-${account.hereAndNow().localDate}.${kind}`;
    const path: FilePath = `${folder}/${name}`;
    const wholeDiary = entries.length === diary.entries.length;
    try {
      const omissions = await MAKERS[kind](account, {
        selection: wholeDiary ? selection : withOwnGroups(selection),
        path,
        job,
        wholeDiary,
      });
      const bytes = (await files.size(path)) ?? 0;
      haptics.succeed();
      transfer.show({
        step: 'ready',
        exported: {
          kind,
          folder,
          name,
          bytes,
          entries: entries.length,
          omissions,
        },
        shared: false,
      });
    } catch (error) {
      await transfer.cleanUp();
      transfer.show({
        step: 'start',
        ...(!(error instanceof Cancelled) && {
          failure: `Nothing was exported. ${causeOf(error)}`,
        }),
      });
    }
  });
}

export async function shareExport({
  transfers,
  services: {documents, files},
}: Account) {
  const {state, show} = transfers.export;
  const {stage} = state.getState();
  if (stage.step !== 'ready') return;
  const {kind, folder, name} = stage.exported;
  await documents.share({
    uri: await files.uri(`${folder}/${name}`),
    name,
    kind,
  });
  if (state.getState().stage === stage) show({...stage, shared: true});
}
