import {dormancyCutoff} from '@/domain/account/dormancy';
import type {Row} from '@/domain/records/rows';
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

export type OnlyHere = {
  /** What signing out would lose, as phrases such as "2 entries". */
  unsent: string[];
  /** Signing out would only take these back. */
  deletes: number;
};

const isDelete = ({record}: Row) =>
  record.deleted ||
  ('removedAt' in record && record.removedAt !== null) ||
  ('reason' in record && record.reason === 'deleted');

/** Null if the backup has everything. */
export async function listOnlyHere(account: Account): Promise<OnlyHere | null> {
  const {uid, diary, drafts, services} = account;
  const {store} = diary;
  const {formats, recorder} = services;
  const files = await account.media.countUnsent();
  const recording = await recorder.read(uid);
  const gone = backupMayBeGone(account);
  const unsynced = byCollection(collection => [
    ...store.unsynced.pending[collection].values(),
    ...store.unsynced.error[collection].values(),
  ]);
  const deleted = byCollection(name => unsynced[name].filter(isDelete).length);
  const rows = byCollection(name =>
    gone ? store.records(name).length : unsynced[name].length - deleted[name],
  );
  // A deleted entry's version is the same delete.
  const deletes =
    deleted.entries + deleted.groups + deleted.attachments || deleted.versions;
  const media = gone ? rows.attachments : files;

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
  const unsent = counts
    .filter(([amount]) => amount > 0)
    .map(count => formats.count(...count));
  return unsent.length || deletes ? {unsent, deletes} : null;
}

/** Gives all that is only on this device one more try. */
export async function backUpEverything({sync, media}: Account) {
  await sync.retry();
  await media.flushUploads();
  // Each finished upload has changed its record.
  await sync.syncNow();
}

/** For a diary that the server has removed and this device still holds. */
export async function backUpAgain({sync, media, preferences, report}: Account) {
  // The server's new user record has the defaults, which must not replace the diarist's.
  await preferences
    .sendAgain()
    .catch(report('Your settings were not backed up.'));
  // Media first: the offer stands until the rows are queued, so a kill in
  // between leaves no file out.
  await media
    .uploadAllAgain()
    .catch(report('Some photos or videos were not backed up.'));
  await sync.backUpAgain();
}
