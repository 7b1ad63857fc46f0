import * as v from 'valibot';

import type {Account} from '@/services/auth/auth';
import {services} from '@/services/services';
import {readValue, writeValue} from '@/services/storage/storedValue';
import {createTurns} from '@/services/turns';

import {
  clearCaches,
  closeAccount,
  reportLeftovers,
  wipeAccount,
} from './account/wipe';
import {confirmLoss} from './dialogStore';
import {openDiary} from './diaryStore';
import {openDrafts} from './draftStore';
import {restoreLock} from './lockStore';
import {askToRetry} from './media/mediaSession';
import {reportFailure} from './noticeStore';
import {useSessionStore} from './sessionStore';
import {syncNow} from './sync';

const KEY = 'session';

const SessionSchema = v.union([
  v.object({uid: v.string(), email: v.string()}),
  // Takes the session's place in one write, so that no kill falls between them.
  v.object({wiping: v.string()}),
]);

// A sign-in must not open a diary that is still being wiped.
const inTurn = createTurns();

const forgetSession = () => services().storage.multiRemove([KEY]);
const shownAccount = () => useSessionStore.getState().account;

async function enter(account: Account) {
  await Promise.all([restoreLock(account.uid), openDrafts(account.uid)]);
  // Not awaited: one can start writing while decades of entries load.
  void openDiary(account.uid);
  useSessionStore.setState({account});
}

async function finishWipe() {
  const session = await readValue(KEY, SessionSchema);
  if (session && 'wiping' in session && (await wipeAccount(session.wiping)))
    await forgetSession();
}

/**
 * Launch goes by the stored account and not by Firebase Auth, whose first
 * answer takes a minute on a link that hangs.
 */
export async function restoreSession() {
  // Android may rebuild the screens of an app that never stopped running. Its
  // diary is still open, and only the editors need to come back.
  const shown = shownAccount();
  if (shown) return openDrafts(shown.uid);

  const session = await readValue(KEY, SessionSchema);
  if (session && 'uid' in session) return enter(session);
  // The iOS keychain outlives an uninstall, so tokens may remain with no session.
  const tidy = session ? finishWipe : services().auth.signOut;
  inTurn(tidy).catch(reportLeftovers);
}

/** Another account may take over from an invalid session, which is not wiped. */
async function makeWayFor(next: Account) {
  const account = shownAccount();
  if (!account || account.uid === next.uid) return;
  const confirmed = await confirmLoss({
    title: 'Switch to another account?',
    message: `This diary belongs to ${account.email}, and you chose ${next.email}. If you switch, it stays hidden on this device, with whatever is not backed up, until its owner signs in here.`,
    proceed: 'Switch account',
    stay: 'Keep this diary open',
  });
  if (!confirmed) throw new Error('Sign-in was cancelled.');
  await forgetSession();
  await closeAccount();
  await Promise.all(clearCaches()).catch(
    reportFailure(
      "The other account's cached pictures and maps were not cleared.",
    ),
  );
}

export const signIn = () =>
  inTurn(async () => {
    await finishWipe();
    const account = await services().auth.signIn(makeWayFor);
    await writeValue(KEY, account);
    if (!shownAccount()) return enter(account);
    void syncNow();
    askToRetry();
  });

/** Wipes without asking. Does nothing unless that account is the open one. */
export const signOut = (uid: string) =>
  inTurn(async () => {
    if (shownAccount()?.uid !== uid) return;
    await writeValue(KEY, {wiping: uid});
    await closeAccount();
    await finishWipe().catch(reportLeftovers);
  });
