import {createStore} from 'zustand/vanilla';

import type {Job} from '@/domain/transfer/job';
import type {AccountContext} from '@/services/account/context';
import {TEMPORARY_FOLDER, type FilePath} from '@/services/files/files';
import {createLifetime} from '@/services/lifetime';
import {createJob} from '@/services/slices';

export type StartStage = {step: 'start'; failure?: string};

export const initialTransferState = <Stage>() => ({
  stage: {step: 'start'} as Stage | StartStage,
  progress: 0,
});

/**
 * An import or an export as it moves through its stages. It runs one job at a
 * time, which goes on whichever screen is open and ends with the account.
 */
export function createTransfer<Stage>({services, lifetime}: AccountContext) {
  const state = createStore(initialTransferState<Stage>);
  let job: ReturnType<typeof createJob> | undefined;
  let ended = Promise.resolve();
  let scratch = createLifetime();

  const show = (stage: Stage | StartStage) => state.setState({stage});

  /** Resolves once the job will write nothing more. */
  function cancel() {
    job?.cancel();
    return ended;
  }

  /** Whatever a failure or a crash leaves behind goes at the next launch. */
  function cleanUp() {
    const used = scratch;
    scratch = createLifetime();
    return used.end();
  }

  /** Back to the start, with no job running and no temporary file left. */
  async function reset() {
    await cancel();
    show({step: 'start'});
    await cleanUp();
  }
  lifetime.onEnd(reset);

  return {
    state,
    show,
    cancel,
    cleanUp,
    reset,

    /** Does nothing while another job runs. `work` must not reject. */
    run(work: (job: Job) => Promise<void>) {
      if (job || !lifetime.isAlive()) return ended;
      job = createJob(progress => state.setState({progress}));
      state.setState({progress: 0});
      return (ended = work(job).finally(() => (job = undefined)));
    },

    onCleanUp: (release: () => unknown) => scratch.onEnd(release),

    /** A temporary folder, which the next clean-up removes. */
    createFolder() {
      const folder: FilePath = `${TEMPORARY_FOLDER}/transfer/${services.newId()}`;
      scratch.onEnd(() => services.files.remove(folder));
      return folder;
    },
  };
}
