import {fileName} from '@/domain/media/names';
import {backUpAgain} from '@/services/account/backup';
import type {Account} from '@/services/account/openAccount';
import {fetchedFolder} from '@/services/media/fetchedFiles';
import {ownFolder} from '@/services/media/ownFiles';
import type {Range, SyncServer} from '@/services/sync/server';

const PAGE_SIZE = 500;

async function listLiving(server: SyncServer, range: Range) {
  const ids: string[] = [];
  for (let after = range.after; ;) {
    const page = await server.readPage({...range, after, size: PAGE_SIZE});
    for (const {id, data} of page) if (!data.deleted) ids.push(id);
    if (!page.length) return ids;
    after = page.at(-1);
  }
}

/** What starting over on this device would keep and lose. The clear fields tell that much. */
export async function countStartOverCost({
  uid,
  diary: {store},
  services,
}: Account) {
  const server = services.syncServer(uid);
  const head = await server.readHead();
  const {diaryId, cursor} = store.checkpoint;
  const unseen = {
    cursor: head?.diaryId === diaryId ? cursor : 0,
    head: head?.seq ?? 0,
  };
  const listUnread = async (collection: Range['collection']) => [
    ...(await listLiving(server, {collection, ...unseen})),
    ...store
      .unreadable()
      .flatMap(each => (each.collection === collection ? each.id : [])),
  ];

  const names = new Set([
    ...(await services.files.list(ownFolder(uid))),
    ...(await services.files.list(fetchedFolder(uid))),
  ]);
  const attachments = store.records('attachments');
  const here = attachments.filter(each => names.has(fileName(each, 'full')));
  const files = new Set([
    ...attachments.map(({id}) => id),
    ...(await listUnread('attachments')),
  ]);
  const countLost = async (collection: Range['collection']) =>
    new Set(
      (await listUnread(collection)).filter(id => !store.row(collection, id)),
    ).size;
  return {
    kept: {
      entries: store.records('entries').length,
      files: here.length,
      groups: store.records('groups').length,
      versions: store.records('versions').length,
    },
    lost: {
      entries: await countLost('entries'),
      files: files.size - here.length,
      groups: await countLost('groups'),
      versions: await countLost('versions'),
    },
  };
}

export type StartOverCost = Awaited<ReturnType<typeof countStartOverCost>>;

/** Replaces a backup whose words are lost by what this device holds, under new words. */
export async function startOver(account: Account, words: string) {
  await account.keyring.startOver(words);
  // It queues the whole diary first, so a connection that drops only delays it.
  void backUpAgain(account);
}
