import {dequal} from 'dequal';

import {hasFailed, type UnsentFile} from '@/domain/media/uploads';

export type UploadState = {
  /** Saved attachments that only this device has. Changed in place. */
  unsent: Map<string, UnsentFile>;
  waiting: number;
  failed: number;
  /** The last failure of a file that is still unsent. */
  cause?: string;
  /** Why nothing is being sent, such as no connection. */
  backoffCause?: string;
  /** Why the media server did not say what it holds, when it was last asked. */
  checkFailure?: string;
  /** From 0 to 1, for each file on its way. */
  progress: Partial<Record<string, number>>;
  wifiOnly: boolean;
};

export const initialUploadState = (): UploadState => ({
  unsent: new Map(),
  waiting: 0,
  failed: 0,
  progress: {},
  wifiOnly: false,
});

/** `file` is undefined once nothing of it waits to go up. */
export function noteUnsent(
  state: UploadState,
  id: string,
  file?: UnsentFile,
): Partial<UploadState> {
  const before = state.unsent.get(id);
  if (dequal(before, file)) return state;
  if (file) state.unsent.set(id, file);
  else state.unsent.delete(id);

  const count = (each?: UnsentFile) => (each && hasFailed(each) ? 1 : 0);
  const failed = state.failed - count(before) + count(file);
  const recovered = before?.lastFailure && !failed;
  return {
    failed,
    waiting: state.unsent.size - failed,
    cause: file?.lastFailure?.cause ?? (recovered ? undefined : state.cause),
  };
}

export function noteProgress(
  {progress}: UploadState,
  id: string,
  fraction?: number,
) {
  const {[id]: _before, ...others} = progress;
  return {
    progress: fraction === undefined ? others : {...others, [id]: fraction},
  };
}
