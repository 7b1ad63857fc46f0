import * as v from 'valibot';

import {hasFailed, type OwnFile} from '@/domain/media/uploads';
import {accountKey} from '@/services/storage/keys';
import {readValue, writeValue} from '@/services/storage/storedValue';

import {createAccountStore} from '../createAccountStore';
import {currentUid} from '../sessionStore';

type State = {
  /** Saved attachments that only this device has. Changed in place. */
  unsent: Map<string, OwnFile>;
  waiting: number;
  failed: number;
  /** The last failure of a file that is still unsent. */
  cause?: string;
  /** Why nothing is being sent, such as no connection. */
  restCause?: string;
  /** From 0 to 1, for each file on its way. */
  progress: Partial<Record<string, number>>;
  wifiOnly: boolean;
};

export const useUploadStore = createAccountStore<State>(() => ({
  unsent: new Map(),
  waiting: 0,
  failed: 0,
  progress: {},
  wifiOnly: false,
}));

const {getState, setState} = useUploadStore;

export const selectHasFailed = (id: string) => (state: State) => {
  const file = state.unsent.get(id);
  return file !== undefined && hasFailed(file);
};

export function noteUnsent(id: string, file?: OwnFile) {
  const state = getState();
  const before = state.unsent.get(id);
  if (before === file) return;
  if (file) state.unsent.set(id, file);
  else state.unsent.delete(id);

  const count = (each?: OwnFile) => (each && hasFailed(each) ? 1 : 0);
  const failed = state.failed - count(before) + count(file);
  const mended = before?.trouble && !failed;
  setState({
    failed,
    waiting: state.unsent.size - failed,
    cause: file?.trouble?.cause ?? (mended ? undefined : state.cause),
  });
}

export function noteProgress(id: string, fraction?: number) {
  const {[id]: _before, ...others} = getState().progress;
  setState({
    progress: fraction === undefined ? others : {...others, [id]: fraction},
  });
}

// Kept on the device, since each has its own data plan.
const wifiOnlyKey = (uid: string) => accountKey(uid, 'media/wifiOnly');

export async function restoreWifiOnly(uid: string) {
  setState({
    wifiOnly: (await readValue(wifiOnlyKey(uid), v.boolean())) ?? false,
  });
}

export async function setWifiOnly(wifiOnly: boolean) {
  await writeValue(wifiOnlyKey(currentUid()), wifiOnly);
  setState({wifiOnly});
}
