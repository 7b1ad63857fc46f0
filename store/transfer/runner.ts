import {createJob, type Job} from '@/domain/transfer/job';
import {newId} from '@/services/device';
import {TEMPORARY_FOLDER, type FilePath} from '@/services/files/files';
import {services} from '@/services/services';

const cancels: (() => Promise<void>)[] = [];

/**
 * Resolves once no import or export will write anything more. It stands here so
 * that the session does not load the parsers at each launch.
 */
export async function stopTransfers() {
  await Promise.all(cancels.map(cancel => cancel()));
}

/** Runs one job at a time, which goes on whichever screen is open. */
export function createRunner(onProgress: (progress: number) => void) {
  let job: Job | undefined;
  let ended = Promise.resolve();

  function cancel() {
    job?.cancel();
    return ended;
  }
  cancels.push(cancel);

  return {
    /** Does nothing while another runs. `work` must not reject. */
    run(work: (job: Job) => Promise<void>) {
      if (job) return ended;
      job = createJob(onProgress);
      onProgress(0);
      return (ended = work(job).finally(() => (job = undefined)));
    },
    cancel,
  };
}

export const newFolder = (): FilePath =>
  `${TEMPORARY_FOLDER}/transfer/${newId()}`;

/** Whatever a failure or a crash leaves behind goes at the next launch. */
export const removeFolder = (folder: FilePath) =>
  services()
    .files.remove(folder)
    .catch(() => {});
