import pLimit from 'p-limit';

import type {Identity} from '@/services/auth/auth';

import type {AccountOptions} from './context';
import {createDeletion, type Deleted} from './deletion';
import {openAccount, type Account} from './openAccount';
import {createStoredSession} from './storedSession';
import {
  clearCaches,
  listStoredAccounts,
  runAll,
  stopBackgroundWork,
  wipeFiles,
  wipeKeys,
} from './wipe';

type Options = Omit<AccountOptions, 'onAccessDenied'> & {
  onAccount(account: Account | null): void;
  /** The open account has been deleted, and this device cleared. */
  onDeleted(status: Deleted): void;
  confirmSwitch(open: Identity, next: Identity): Promise<boolean>;
};

/** Decides which account is open on this device, and wipes the one that leaves. */
export function createSession({
  onAccount,
  onDeleted,
  confirmSwitch,
  ...options
}: Options) {
  const {services, preferences, onFailure} = options;
  const stored = createStoredSession(services.storage);
  const deletion = createDeletion(services);
  // A sign-in must not open a diary that is still being wiped.
  const queue = pLimit(1);
  let account: Account | null = null;

  const report = (what: string) => (error: unknown) => onFailure(what, error);
  const reportLeftovers = report(
    'Whatever is still on this device from a signed-out account is cleared at the next launch.',
  );

  async function open({uid, email}: Identity) {
    const onAccessDenied = () =>
      void clearIfDeleted(uid).catch(report('This device was not cleared.'));
    account = await openAccount({uid, email}, {...options, onAccessDenied});
    onAccount(account);
  }

  async function close() {
    const closing = account?.close();
    onAccount((account = null));
    await closing;
  }

  /** Each is tried again at every launch and sign-in, until all of it is gone. */
  async function finishWipes() {
    const {identity, wiping} = await stored.read();
    for (const uid of wiping) {
      // With another account signed in, the device's own things are that account's.
      const deviceSteps = identity
        ? []
        : [stopBackgroundWork(services, preferences), clearCaches(services)];
      const isWhole = await runAll([
        ...deviceSteps,
        wipeFiles(services, uid),
        services.keyStore.remove(uid),
      ]).then(() => true, reportLeftovers);
      // A failure here stops a sign-in, which must not open half a diary.
      await wipeKeys(services, uid);
      if (!identity) await services.auth.signOut();
      if (isWhole) await stored.endWipe(uid);
    }
  }

  /** Wipes without asking. Does nothing unless that account is the open one. */
  const signOut = (uid: string) =>
    queue(async () => {
      if (account?.uid !== uid) return;
      await stored.beginWipe(uid);
      await close();
      await finishWipes().catch(reportLeftovers);
    });

  async function clearDeleted(uid: string, status: Deleted) {
    await signOut(uid);
    onDeleted(status);
  }

  /** A session can end by mistake, so the device is wiped only if the server confirms a deletion. */
  async function clearIfDeleted(uid: string) {
    const status = await deletion.check(uid);
    if (!status) return;
    await clearDeleted(uid, status);
    deletion.resume();
  }

  /** A diary that is hidden behind another account never syncs, so it would not hear of its deletion. */
  async function wipeHiddenIfDeleted() {
    // If the disk does not answer, no wipe is known to be due, and the next launch looks again.
    for (const uid of await listStoredAccounts(services).catch(() => []))
      if (uid !== account?.uid && (await deletion.check(uid)))
        await queue(() => stored.beginWipe(uid).then(finishWipes));
  }

  /** Another account may take over from an invalid session, which is not wiped. */
  async function closeOtherAccount(next: Identity) {
    if (!account || account.uid === next.uid) return;
    if (!(await confirmSwitch(account, next)))
      throw new Error('Sign-in was cancelled.');
    await stored.setIdentity(null);
    await close();
    await runAll([
      stopBackgroundWork(services, preferences),
      clearCaches(services),
    ]).catch(
      report("The other account's cached pictures and maps were not cleared."),
    );
  }

  return {
    signOut,
    close,

    /**
     * Launch goes by the stored account and not by Firebase Auth, whose first
     * answer takes a minute on a link that hangs.
     */
    async restore() {
      deletion.resume();
      const {identity} = await stored.read();
      if (identity) await open(identity);
      queue(async () => {
        await finishWipes();
        // The iOS keychain outlives an uninstall, so tokens may remain with no session.
        if (!identity) await services.auth.signOut();
      })
        .then(wipeHiddenIfDeleted)
        .catch(reportLeftovers);
    },

    /** For a diary that failed to load. */
    reopen: () =>
      queue(async () => {
        await account?.close();
        if (account) await open(account);
      }),

    signIn: () =>
      queue(async () => {
        await finishWipes();
        const identity = await services.auth.signIn(closeOtherAccount);
        await stored.setIdentity(identity);
        if (account) {
          void account.sync.syncNow();
          account.media.retryUploads();
          return;
        }
        await open(identity);
        wipeHiddenIfDeleted().catch(reportLeftovers);
      }),

    /** Resolves with the reason if the account could not be deleted. */
    async deleteAccount(uid: string) {
      const outcome = await deletion.request(uid);
      if ('refusal' in outcome) return outcome.refusal;
      await clearDeleted(uid, outcome.deleted);
    },
  };
}

export type Session = ReturnType<typeof createSession>;
