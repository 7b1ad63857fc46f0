import {Keyboard, type AppStateStatus} from 'react-native';
import * as v from 'valibot';

import {services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';
import {readValue, writeValue} from '@/services/storage/storedValue';

import {createAccountStore} from './createAccountStore';
import {notify} from './noticeStore';
import {currentUid} from './sessionStore';

export const useLockStore = createAccountStore(() => ({
  enabled: false,
  locked: false,
  /** Hidden but not locked, as while iOS shows the app switcher. */
  covered: false,
  /** The device's prompt is open. */
  verifying: false,
  /** Whether to open the prompt, unasked, once the app is in front. */
  promptDue: false,
  refused: false,
}));

const {getState, setState} = useLockStore;
const keyOf = (uid: string) => accountKey(uid, 'lock');

export async function restoreLock(uid: string) {
  const enabled = (await readValue(keyOf(uid), v.boolean())) ?? false;
  setState({enabled, locked: enabled, promptDue: enabled});
}

async function verifyOwner(reason: string) {
  setState({verifying: true});
  const verdict = await services()
    .deviceLock.verifyOwner(reason)
    .catch(() => 'refused' as const);
  setState({verifying: false});
  return verdict;
}

export async function unlock() {
  if (getState().verifying) return;
  setState({promptDue: false, refused: false});
  const verdict = await verifyOwner('Unlock your diary');
  const refused = verdict === 'refused';
  setState({locked: refused, refused});
  // Only someone who knew the passcode could remove it, and a diary that
  // stayed locked could never be opened again.
  if (verdict === 'unprotected')
    notify({
      message: 'Your diary cannot be locked until this device has a passcode.',
      alert: true,
    });
}

/** False if it cannot be switched on, because the device has no passcode. */
export async function setLockEnabled(enabled: boolean) {
  const key = keyOf(currentUid());
  const verdict = await verifyOwner(
    enabled ? 'Turn on the app lock' : 'Turn off the app lock',
  );
  if (verdict === 'unprotected' && enabled) return false;
  if (verdict !== 'refused') {
    // Android's passcode screen locked the diary by covering it.
    setState({locked: false});
    await writeValue(key, enabled);
    setState({enabled});
  }
  return true;
}

function lock() {
  // The keyboard lies above every screen, and its suggestions hold words.
  Keyboard.dismiss();
  // Android's passcode screen counts as leaving: asking on return would loop.
  setState({locked: true, promptDue: !getState().verifying});
}

export function followAppState(status: AppStateStatus) {
  if (status === 'inactive') setState({covered: !getState().verifying});

  // Android's pickers count too. From behind one, the app cannot see that the
  // diarist has gone, or whether it is brought back by a link or the launcher.
  if (status === 'background') lock();

  if (status === 'active') {
    setState({covered: false});
    if (getState().promptDue) void unlock();
  }
}
