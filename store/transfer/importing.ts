import {causeOf} from '@/domain/failure';
import {Cancelled, type Job} from '@/domain/transfer/job';
import {planImport} from '@/domain/transfer/plan';
import {deviceZone} from '@/services/device';
import type {FilePath, FileReader} from '@/services/files/files';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {services} from '@/services/services';
import {deletedElsewhere} from '@/services/transfer/deletedElsewhere';
import {
  noteImport,
  readHistory,
  type PastImport,
} from '@/services/transfer/history';
import {previewImport} from '@/services/transfer/preview';
import {addedAnything, runImport} from '@/services/transfer/runImport';
import {undoImport} from '@/services/transfer/undoImport';

import {currentDiary} from '../diaryStore';
import {whileAddingMedia} from '../media/attachmentFiles';
import {notify, reportFailure} from '../noticeStore';
import {currentUid} from '../sessionStore';
import {useImportStore, type ImportStage} from './importStore';
import {attachThrough} from './mediaFiles';
import {createRunner, newFolder, removeFolder} from './runner';

const runner = createRunner(progress => useImportStore.setState({progress}));
const show = (stage: ImportStage) => useImportStore.setState({stage});

/** The copy of the chosen file, from the picker until the import ends. */
let chosen: {folder: FilePath; reader?: FileReader} | undefined;

async function dropChosen() {
  const dropped = chosen;
  chosen = undefined;
  dropped?.reader?.close();
  if (dropped) await removeFolder(dropped.folder);
}

/** Runs a step, and shows the stage that it leads to. */
const step = (failed: string, work: (job: Job) => Promise<ImportStage>) =>
  runner.run(async job => {
    const next = await work(job).catch((error): ImportStage => {
      if (error instanceof Cancelled) return {step: 'start'};
      haptics.refuse();
      return {step: 'start', failure: `${failed} ${causeOf(error)}`};
    });
    if (next.step !== 'preview') await dropChosen();
    show(next);
  });

const remember = async (importedAt: number, past: PastImport | null) =>
  useImportStore.setState({
    history: await noteImport(currentUid(), importedAt, past),
  });

export const loadImportHistory = async () =>
  useImportStore.setState({history: await readHistory(currentUid())});

export const chooseFile = () =>
  step('Nothing was imported.', async job => {
    const {documents, files, syncServer} = services();
    show({step: 'choosing'});
    const picking = documents.pick();
    const picked = await job.wait(picking).catch(error => {
      // The picker goes on copying after the screen has been left.
      picking.then(late => late && files.remove(late.uri)).catch(() => {});
      throw error;
    });
    if (!picked) return {step: 'start'};
    const fileName = picked.name;
    show({step: 'reading', fileName});

    chosen = {folder: newFolder()};
    const copy: FilePath = `${chosen.folder}/chosen`;
    await files.move(picked.uri, copy);
    const reader = (chosen.reader = await files.read(copy));

    const diary = await currentDiary();
    const userId = diary.store.uid;
    const plan = await planImport(fileName, reader, {
      userId,
      deviceZone: deviceZone(),
      job,
    });
    const deleted = await deletedElsewhere(
      plan,
      diary,
      syncServer(userId),
      job,
    );
    const preview = await previewImport(plan, diary, job, deleted);
    return {step: 'preview', fileName, preview};
  });

/** `date` is for the entries that have none. */
export const confirmImport = (date: string) =>
  step('Nothing was imported.', async job => {
    const {stage} = useImportStore.getState();
    if (stage.step !== 'preview' || !chosen) return stage;
    const {fileName, preview} = stage;
    const isOurs = preview.sources.every(source => source === 'Inkmile');
    const attach = attachThrough(chosen.folder, job, isOurs);
    show({step: 'importing', fileName});

    const diary = await currentDiary();
    const importedAt = Date.now();
    // Noted first, so that an import which a crash cuts short can be undone.
    await remember(importedAt, {importedAt, fileName, imported: null});
    const receipt = await whileAddingMedia(() =>
      runImport(preview, {diary, job, attach, importedAt, date}),
    );

    const past = {importedAt, fileName, imported: receipt.imported};
    // One that failed stays listed as interrupted.
    if (!receipt.stopped || receipt.stopped.cancelled)
      await remember(importedAt, addedAnything(receipt) ? past : null).catch(
        reportFailure('The list of imports was not saved.'),
      );
    if (!receipt.stopped) haptics.succeed();
    return {step: 'receipt', past, receipt};
  });

export const undoPastImport = (past: PastImport) =>
  step('The import was not fully undone.', async job => {
    show({step: 'undoing', fileName: past.fileName});
    const removed = await undoImport(
      await currentDiary(),
      past.importedAt,
      job,
    );
    await remember(past.importedAt, null);
    notify({
      message: removed
        ? `${formats.entries(removed)} removed.`
        : 'Import undone.',
    });
    return {step: 'start'};
  });

export const cancelImport = runner.cancel;

/** Back to the start, with no job running and no copy of a file left. */
export async function closeImport() {
  await runner.cancel();
  show({step: 'start'});
  await dropChosen();
}
