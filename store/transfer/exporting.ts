import {isChanged} from '@/domain/draft';
import {causeOf} from '@/domain/failure';
import type {Timeline} from '@/domain/timeline';
import type {Omission} from '@/domain/transfer/found';
import {Cancelled, type Job} from '@/domain/transfer/job';
import {hereAndNow} from '@/services/device';
import {listDeleted} from '@/services/diary/restore';
import type {FilePath} from '@/services/files/files';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {services} from '@/services/services';
import {composeBook} from '@/services/transfer/book/composeBook';
import {PAPER} from '@/services/transfer/book/styles';
import type {DocumentKind} from '@/services/transfer/documents';
import {withOwnGroups, type Selection} from '@/services/transfer/selection';
import {writeArchive} from '@/services/transfer/writeArchive';

import {useDiaryStore} from '../diaryStore';
import {useDraftStore} from '../draftStore';
import {useRecordingStore} from '../recordingStore';
import {useSyncStore} from '../syncStore';
import {useExportStore, type ExportStage} from './exportStore';
import {openAttachment, pictureOf} from './mediaFiles';
import {createRunner, newFolder, removeFolder} from './runner';

const runner = createRunner(progress => useExportStore.setState({progress}));
const show = (stage: ExportStage) => useExportStore.setState({stage});

/** What the diarist has written that no selection of this device's entries holds. */
function absentEntries(wholeDiary: boolean) {
  const {holds, damaged} = useSyncStore.getState();
  const {diary, versions} = useDiaryStore.getState();
  const unsaved =
    useRecordingStore.getState().recording ||
    Object.values(useDraftStore.getState().drafts).some(
      draft => draft && isChanged(draft),
    );
  const absent: Omit<Omission, 'kind'>[] = [];
  if (holds !== 'all' || damaged || diary?.store.unreadable().length)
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
  if (wholeDiary && (versions.length || (diary && listDeleted(diary).length)))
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

const MAKERS: Record<DocumentKind, (task: Task) => Promise<Omission[]>> = {
  async zip({selection, path, job, wholeDiary}) {
    const writer = await services().files.write(path);
    return writeArchive(selection, {
      job,
      open: openAttachment,
      write: writer.write,
      absent: absentEntries(wholeDiary),
    }).finally(writer.close);
  },

  async pdf({selection, path, job}) {
    const {documents, files} = services();
    const {html, omissions} = await composeBook(selection, {
      job,
      picture: pictureOf,
    });
    await files.move(await documents.print(html, PAPER), path);
    // Printing cannot be interrupted, so a Cancel takes effect here.
    await job.advance(0);
    return [...absentEntries(false), ...omissions];
  },
};

export const startExport = (
  kind: DocumentKind,
  title: string,
  entries: Timeline,
) =>
  runner.run(async job => {
    show({step: 'working'});
    const diary = useDiaryStore.getState();
    const selection: Selection = {
      title,
      entries: [...entries].reverse(),
      groups: new Map(diary.groups.map(group => [group.id, group])),
      attachments: new Map(diary.attachments),
      formats,
    };
    const folder = newFolder();
    const name = `Inkmile-${hereAndNow().localDate}.${kind}`;
    const path: FilePath = `${folder}/${name}`;
    const wholeDiary = entries.length === diary.entries.length;
    try {
      const omissions = await MAKERS[kind]({
        selection: wholeDiary ? selection : withOwnGroups(selection),
        path,
        job,
        wholeDiary,
      });
      const bytes = (await services().files.size(path)) ?? 0;
      haptics.succeed();
      show({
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
      await removeFolder(folder);
      show({
        step: 'start',
        ...(!(error instanceof Cancelled) && {
          failure: `Nothing was exported. ${causeOf(error)}`,
        }),
      });
    }
  });

export async function shareExport() {
  const {stage} = useExportStore.getState();
  if (stage.step !== 'ready') return;
  const {documents, files} = services();
  const {kind, folder, name} = stage.exported;
  await documents.share({
    uri: await files.uri(`${folder}/${name}`),
    name,
    kind,
  });
  if (useExportStore.getState().stage === stage) show({...stage, shared: true});
}

/**
 * The file stays until this, and not only until the share sheet closes: on
 * Android the app that was chosen goes on reading it after that.
 */
export async function closeExport() {
  await runner.cancel();
  const {stage} = useExportStore.getState();
  show({step: 'start'});
  if (stage.step === 'ready') await removeFolder(stage.exported.folder);
}
