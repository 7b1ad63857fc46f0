import type {Account} from './openAccount';

/** Syncs, and compares the records with what the media server really has. */
export async function checkBackup({sync, media}: Account) {
  await sync.retry();
  // A file goes up again only once its corrected record has.
  if (await media.checkFiles()) await sync.syncNow();
}

/** Gives all that is only on this device one more try. */
export async function backUpEverything(account: Account) {
  const {sync, media} = account;
  await checkBackup(account);
  await media.flushUploads();
  // Each finished upload has changed its record.
  await sync.syncNow();
}

/** For a diary that the server has removed and this device still holds. */
export async function backUpAgain({sync, preferences, report}: Account) {
  // The server's new user record has the defaults, which must not replace the diarist's.
  await preferences
    .sendAgain()
    .catch(report('Your settings were not backed up.'));
  await sync.backUpAgain();
}
