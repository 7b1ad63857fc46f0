import type {TitledEntries} from '@/domain/entrySet';
import type {Selection} from '@/domain/export/selection';
import {causeOf} from '@/domain/failure';
import {oldestFirst} from '@/domain/timeline';
import {Cancelled, type Job} from '@/domain/transfer/job';
import type {Account} from '@/services/account/openAccount';
import type {FilePath} from '@/services/files/files';

import type {Exported, ExportStage, MissingStage} from './exportStage';

type Made = Omit<Exported, 'folder' | 'files'> & {names: string[]};

export function selectEntries(
  {view, services: {formats}}: Account,
  {title, entries}: TitledEntries,
): Selection {
  const {groups, attachments} = view.state.getState();
  return {
    title,
    entries: oldestFirst(entries),
    groups: new Map(groups.map(group => [group.id, group])),
    attachments: new Map(attachments),
    formats,
  };
}

/**
 * The files stay until the transfer is reset, and not only until the share
 * sheet closes: on Android the app that was chosen goes on reading after that.
 */
export function runExport(
  {transfers: {export: transfer}, services}: Account,
  make: (job: Job, folder: FilePath) => Promise<Made | MissingStage>,
) {
  async function work(job: Job): Promise<ExportStage> {
    const folder = transfer.createFolder();
    const made = await make(job, folder);
    if ('step' in made) return made;
    const {names, ...facts} = made;
    const files = await Promise.all(
      names.map(async name => ({
        name,
        bytes: (await services.files.size(`${folder}/${name}`)) ?? 0,
      })),
    );
    services.haptics.succeed();
    return {step: 'ready', exported: {...facts, folder, files}, shared: []};
  }

  return transfer.run(async job => {
    transfer.show({step: 'working'});
    const stage = await work(job).catch((error): ExportStage => ({
      step: 'start',
      ...(!(error instanceof Cancelled) && {
        failure: `Nothing was exported. ${causeOf(error)}`,
      }),
    }));
    if (stage.step !== 'ready') await transfer.cleanUp();
    transfer.show(stage);
  });
}

export async function shareExport(
  {transfers, services: {documents, files}}: Account,
  name: string,
) {
  const {state, show} = transfers.export;
  const {stage} = state.getState();
  if (stage.step !== 'ready') return;
  const {kind, folder} = stage.exported;
  await documents.share({
    uri: await files.uri(`${folder}/${name}`),
    name,
    kind,
  });
  if (state.getState().stage === stage)
    show({...stage, shared: [...stage.shared, name]});
}
