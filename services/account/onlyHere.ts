import {dormancyCutoff} from '@/domain/account/dormancy';
import {MINUTE_MS} from '@/domain/dates';
import {isSealed} from '@/domain/encryption/envelope';
import type {EncryptionStatus} from '@/domain/encryption/stage';
import {idOfFile} from '@/domain/media/names';
import type {Row} from '@/domain/records/rows';
import type {Collection} from '@/domain/records/schemas';
import {hasWholeDiary, wasReplaced} from '@/domain/sync/checkpoint';
import type {LocalStore} from '@/services/diary/localStore';
import {byCollection} from '@/services/diary/unsyncedIndex';
import {ownFolder} from '@/services/media/ownFiles';

import type {Account} from './openAccount';

const CHECK_HOLDS_MS = 15 * MINUTE_MS;

/** Rows marked as synced say nothing if the backup may be gone, or may never open. */
function backupMayBeGone(
  {sync, diary, services}: Account,
  encryption: EncryptionStatus,
) {
  const {halt, lastSyncedAt} = sync.state.getState();
  const now = services.now();
  return (
    encryption === 'locked' ||
    encryption === 'undone' ||
    halt === 'diary-removed' ||
    wasReplaced(diary.store.checkpoint) ||
    (lastSyncedAt ?? now) <= dormancyCutoff('removal', now)
  );
}

/** Whether signing out would delete originals that the media server has not just confirmed. */
async function hasUnconfirmedFiles({uid, diary, media, services}: Account) {
  const {store} = diary;
  const age = Math.abs(services.now() - store.checkpoint.filesCheckedAt);
  if (age < CHECK_HOLDS_MS && !media.state.getState().checkFailure)
    return false;
  const names = await services.files.list(ownFolder(uid));
  return names.some(
    name => store.record('attachments', idOfFile(name) ?? '')?.remotePath,
  );
}

/** Out of touch, a device cannot know that the server's diary was not replaced or rolled back. */
function hasUnconfirmedRecords({sync, view, services}: Account) {
  const {failure, lastSyncedAt} = sync.state.getState();
  if (lastSyncedAt === null || !view.state.getState().entries.length)
    return false;
  return (
    failure !== null || Math.abs(services.now() - lastSyncedAt) > CHECK_HOLDS_MS
  );
}

/** A phone's own backup restores originals without the records that tell which were sent. */
async function hasFilesAheadOfRecords({uid, diary, services}: Account) {
  const {store} = diary;
  if (hasWholeDiary(store.checkpoint)) return false;
  const names = await services.files.list(ownFolder(uid));
  return names.some(name => !store.row('attachments', idOfFile(name) ?? ''));
}

export type OnlyHere = {
  /** What signing out would lose, as phrases such as "2 entries". */
  unsent: string[];
  /** Signing out would only take these back. */
  deletes: number;
  /** Some entries or files may have gone up, but the servers have not just said that they have them. */
  unconfirmed?: true;
};

const isDelete = ({record}: Row) =>
  record.deleted ||
  ('removedAt' in record && record.removedAt !== null) ||
  ('reason' in record && record.reason === 'deleted');

/** Synced rows whose copy on the server has since stopped opening. */
const listLastGoodCopies = (store: LocalStore, name: Collection) =>
  store
    .unreadable()
    .filter(document => document.collection === name && isSealed(document))
    .flatMap(({id}) => store.row(name, id) ?? [])
    .filter(({record, syncState}) => syncState === 'synced' && !record.deleted);

/** Null if the backup has everything. */
export async function listOnlyHere(account: Account): Promise<OnlyHere | null> {
  const {uid, diary, drafts, keyring, services} = account;
  const {store} = diary;
  const {formats, recorder} = services;
  const files = await account.media.countUnsent();
  const recording = await recorder.read(uid);
  const encryption = await keyring.readStatus().catch(() => 'locked' as const);
  const gone = backupMayBeGone(account, encryption);
  const unsynced = byCollection(collection => [
    ...store.unsynced.pending[collection].values(),
    ...store.unsynced.error[collection].values(),
    ...listLastGoodCopies(store, collection),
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
    // After the next sign-in, the diary would go up readable again.
    [encryption === 'starting' ? 1 : 0, 'request to encrypt your backup'],
  ];
  const unsent = counts
    .filter(([amount]) => amount > 0)
    .map(count => formats.count(...count));
  const unconfirmed =
    (await hasFilesAheadOfRecords(account)) ||
    (!gone &&
      (hasUnconfirmedRecords(account) || (await hasUnconfirmedFiles(account))));
  if (unconfirmed) return {unsent, deletes, unconfirmed};
  return unsent.length || deletes ? {unsent, deletes} : null;
}
