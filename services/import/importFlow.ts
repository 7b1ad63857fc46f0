import {causeOf} from '@/domain/failure';
import {
  applyChoices,
  defaultChoices,
  isSettled,
  listQuestions,
  type Choices,
} from '@/domain/import/choices';
import type {Plan} from '@/domain/import/plan';
import {planImport} from '@/domain/import/planFile';
import {replaceIds} from '@/domain/import/replaceIds';
import {Cancelled, type Job} from '@/domain/transfer/job';
import {checkBackup} from '@/services/account/backup';
import type {Account} from '@/services/account/openAccount';
import {
  chooseImportIds,
  requireImportIds,
} from '@/services/encryption/importIds';
import type {FilePath} from '@/services/files/files';
import {createJob} from '@/services/slices';

import {createAttach} from './attachMember';
import {findDeletedElsewhere} from './deletedElsewhere';
import type {PastImport} from './history';
import type {ImportStage} from './importStage';
import {previewImport, type Preview} from './preview';
import {findRestoration, isOwnArchive} from './restoration';
import {keepReversals, undoAmendments} from './reversals';
import {addedAnything, runImport} from './runImport';
import {deleteWorded, findUntouched, undoImport} from './undoImport';

/** Runs a step, and shows the stage that it leads to. */
const runStep = (
  {transfers, services}: Account,
  failed: string,
  work: (job: Job) => Promise<ImportStage>,
) =>
  transfers.import.run(async job => {
    const next = await work(job).catch((error): ImportStage => {
      if (error instanceof Cancelled) return {step: 'start'};
      services.haptics.refuse();
      return {step: 'start', failure: `${failed} ${causeOf(error)}`};
    });
    if (next.step !== 'preview') await transfers.import.cleanUp();
    transfers.import.show(next);
  });

/** Behind a progress bar with Cancel, place names are worth a long wait. */
const NAMES_TIMEOUT_MS = 30_000;

const todayOf = (account: Account) => account.hereAndNow().localDate;

/** Our own archive restores its records under the ids that they had. */
async function withDiaryIds(account: Account, plan: Plan, job: Job) {
  if (isOwnArchive(plan)) return plan;
  await requireImportIds(account);
  return account.keyring.importSalt()
    ? replaceIds(plan, chooseImportIds(account), job)
    : plan;
}

export const chooseFile = (account: Account) =>
  runStep(account, 'Nothing was imported.', async job => {
    const {uid, diary, view, services} = account;
    const {documents, files} = services;
    const transfer = account.transfers.import;
    transfer.show({step: 'choosing'});
    const picking = documents.pick();
    const picked = await job.wait(picking).catch(error => {
      // The picker goes on copying after the screen has been left.
      picking.then(late => late && files.remove(late.uri)).catch(() => {});
      throw error;
    });
    if (!picked) return {step: 'start'};
    const fileName = picked.name;
    transfer.show({step: 'reading', fileName});

    const copy: FilePath = `${transfer.createFolder()}/chosen`;
    await files.move(picked.uri, copy);
    const reader = await files.read(copy);
    transfer.onCleanUp(() => reader.close());

    await view.ready;
    const plan = await planImport(fileName, reader, {
      userId: uid,
      deviceZone: services.deviceZone(),
      today: todayOf(account),
      placeless: diary.store.records('entries').filter(({lat}) => lat === null),
      lookUp: points => account.naming.lookUp(points, NAMES_TIMEOUT_MS),
      job,
    });
    // What an archive can restore depends on what the backup really holds.
    if (isOwnArchive(plan)) await job.wait(checkBackup(account));
    const deleted = await findDeletedElsewhere(
      plan,
      diary,
      services.syncServer(uid),
      job,
    );
    async function previewWith(choices: Choices, job: Job): Promise<Preview> {
      const preview = await previewImport(
        await withDiaryIds(account, applyChoices(plan, choices), job),
        diary,
        job,
        deleted,
      );
      if (!isOwnArchive(plan)) return preview;
      const {bringBack} = choices;
      const restoration = await findRestoration(account, {
        plan,
        preview,
        bringBack,
        job,
      });
      const alreadyHere = preview.alreadyHere - restoration.deleted;
      return {...preview, alreadyHere, restoration};
    }
    const choices = defaultChoices(todayOf(account));
    const preview = await previewWith(choices, job);
    return {step: 'preview', fileName, plan, choices, preview, previewWith};
  });

/** The choice shows at once, and the counts follow. */
export async function changeChoices(
  {transfers}: Account,
  change: Partial<Choices>,
) {
  const {state, show} = transfers.import;
  const {stage} = state.getState();
  if (stage.step !== 'preview') return;
  const changed = {...stage, choices: {...stage.choices, ...change}};
  show(changed);
  const preview = await stage.previewWith(changed.choices, createJob());
  if (state.getState().stage === changed) show({...changed, preview});
}

export const confirmImport = (account: Account) =>
  runStep(account, 'Nothing was imported.', async job => {
    const {state, show} = account.transfers.import;
    const {stage} = state.getState();
    if (stage.step !== 'preview') return stage;
    const {fileName, plan, choices, previewWith} = stage;
    if (!isSettled(listQuestions(plan), choices, todayOf(account)))
      return stage;
    show({step: 'importing', fileName});
    const preview = await previewWith(choices, job);
    return writeImport(account, {fileName, preview, date: choices.date, job});
  });

/** Runs a plan that needs no preview. `label` names it on the receipt and for Undo. */
export const importPlan = (account: Account, label: string, plan: Plan) =>
  runStep(account, 'Nothing was imported.', async job => {
    account.transfers.import.show({step: 'importing', fileName: label});
    await account.view.ready;
    await requireImportIds(account);
    const preview = await previewImport(plan, account.diary, job);
    const date = todayOf(account);
    return writeImport(account, {fileName: label, preview, date, job});
  });

type Confirmed = {fileName: string; preview: Preview; date: string; job: Job};

async function writeImport(
  account: Account,
  {fileName, preview, date, job}: Confirmed,
): Promise<ImportStage> {
  const {diary, media, transfers, services, report} = account;
  const keepBytes = isOwnArchive(preview);
  const folder = transfers.import.createFolder();
  const attach = createAttach(account, {folder, job, keepBytes});

  const unfinished = await transfers.history.findUnfinished(fileName);
  // A file of the same name with none of what came in before is another file.
  const resumed =
    preview.alreadyHere || !unfinished?.imported ? unfinished : undefined;
  const importedAt = resumed?.importedAt ?? services.now();
  const earlier = findUntouched(diary, 'entries', importedAt).length;
  const begun = {
    importedAt,
    fileName,
    ...(preview.sources.includes('Photos') && {isTyped: true}),
  };
  // Noted first, so that an import which a crash cuts short can be undone.
  await transfers.history.note(importedAt, {...begun, imported: null});
  await keepReversals(account, preview.amendments, importedAt);
  const receipt = await media.whileAdding(() =>
    runImport(preview, {diary, job, attach, importedAt, date}),
  );

  const past = {
    ...begun,
    imported: earlier + receipt.imported,
    cancelled: receipt.stopped?.cancelled,
  };
  // One that failed stays listed as interrupted.
  if (!receipt.stopped || receipt.stopped.cancelled)
    await transfers.history
      .note(importedAt, resumed || addedAnything(receipt) ? past : null)
      .catch(report('The list of imports was not saved.'));
  if (!receipt.stopped) services.haptics.succeed();
  return {step: 'receipt', past, receipt};
}

/** `onUndone` hears how many entries went. */
export const undoPastImport = (
  account: Account,
  {fileName, importedAt, isTyped}: PastImport,
  onUndone: (removed: number) => void,
) =>
  runStep(account, 'The import was not fully undone.', async job => {
    const {diary, view, transfers} = account;
    transfers.import.show({step: 'undoing', fileName});
    await view.ready;
    const deleted = isTyped ? await deleteWorded(diary, importedAt) : 0;
    const undone = await undoImport(diary, importedAt, job);
    await undoAmendments(account, importedAt);
    await transfers.history.note(importedAt, null);
    onUndone(deleted + undone);
    return {step: 'start'};
  });
