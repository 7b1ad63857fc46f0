import {dormancyCutoff} from '@/domain/account/dormancy';
import {byCollection} from '@/services/diary/unsyncedIndex';

import type {Account} from './openAccount';

/** Rows marked as synced say nothing once the server may have let them go. */
function backupMayBeGone({sync, services}: Account) {
  const {halt, lastSyncedAt} = sync.state.getState();
  const now = services.now();
  return (
    halt === 'diary-removed' ||
    (lastSyncedAt ?? now) <= dormancyCutoff('removal', now)
  );
}

/** What signing out would lose, as phrases such as "2 entries". */
export async function listOnlyHere(account: Account) {
  const {uid, diary, drafts, services} = account;
  const {store} = diary;
  const {formats, recorder} = services;
  const unsent = await account.media.countUnsent();
  const recording = await recorder.read(uid);
  const gone = backupMayBeGone(account);
  const rows = gone
    ? byCollection(collection => store.records(collection).length)
    : store.unsynced.counts();
  const media = gone ? rows.attachments : unsent;

  const counts: Parameters<typeof formats.count>[] = [
    [rows.entries, 'entry', 'entries'],
    [media, 'photo or video', 'photos or videos'],
    [drafts.listChanged().length, 'draft'],
    [rows.groups, 'group'],
    [recording ? 1 : 0, 'recorded walk'],
    // These mostly come with an entry or a photo, which is counted already.
    [rows.entries + media ? 0 : rows.versions + rows.attachments, 'change'],
    [
      store.damagedPages.length + Number(drafts.state.getState().unreadable),
      'unreadable page',
    ],
  ];
  return counts
    .filter(([amount]) => amount > 0)
    .map(count => formats.count(...count));
}

/** Gives all that is only on this device one more try. */
export async function backUpEverything({sync, media}: Account) {
  await sync.retry();
  await media.flushUploads();
  // Each finished upload has changed its record.
  await sync.syncNow();
}

/** For a diary that the server has removed and this device still holds. */
export async function backUpAgain({sync, media, report}: Account) {
  // Media first: the offer stands until the rows are queued, so a kill in
  // between leaves no file out.
  await media
    .uploadAllAgain()
    .catch(report('Some photos or videos were not backed up.'));
  await sync.backUpAgain();
}
