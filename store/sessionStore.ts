import {create} from 'zustand';

import type {Deleted} from '@/services/account/deletion';
import {createDevicePreferences} from '@/services/account/preferences';
import {createSession, type Session} from '@/services/account/session';
import type {Identity} from '@/services/auth/auth';
import type {Services} from '@/services/services';

import {showAccount, useAccountStore} from './accountStore';
import {confirmLoss, dismissDialog} from './dialogStore';
import {describeConflict} from './diaryStore';
import {notify, reportFailure, useNoticeStore} from './noticeStore';
import {showPreferences} from './preferencesStore';

export const useSessionStore = create<{
  session: Session | null;
  /** The stored theme and account have been read. Nothing is drawn before. */
  ready: boolean;
}>(() => ({session: null, ready: false}));

export function currentSession() {
  const {session} = useSessionStore.getState();
  if (!session) throw new Error('The app has not been launched.');
  return session;
}

const confirmSwitch = (open: Identity, next: Identity) =>
  confirmLoss({
    title: 'Switch to another account?',
    message: `This diary belongs to ${open.email}, and you chose ${next.email}. If you switch, it stays hidden on this device, with whatever is not backed up, until its owner signs in here.`,
    proceed: 'Switch account',
    stay: 'Keep this diary open',
  });

function announceDeletion(status: Deleted) {
  // A failure to wipe is the more important news.
  if (useNoticeStore.getState().notice?.alert) return;
  notify({
    message:
      status === 'finished'
        ? 'Your account has been deleted.'
        : 'Your account is closed. The server will finish deleting it.',
  });
}

/** Runs each time the system creates the app's screens. */
export async function launch(services: Services) {
  if (useSessionStore.getState().session)
    return useAccountStore.getState().account?.restoreScreens();

  const preferences = createDevicePreferences(services.storage);
  showPreferences(preferences);
  const session = createSession({
    services,
    preferences,
    confirmSwitch,
    onAccount(account) {
      showAccount(account);
      if (account) return;
      // Either may quote the diary that has just been closed.
      dismissDialog();
      notify(null);
    },
    onDeleted: announceDeletion,
    onFailure: (what, error) => reportFailure(what)(error),
    onConflict: version => notify(describeConflict(version)),
  });
  useSessionStore.setState({session});

  await preferences
    .load()
    .catch(reportFailure('Your settings could not be read.'));
  await session
    .restore()
    .catch(reportFailure('Your session could not be read.'));
  useSessionStore.setState({ready: true});
}
