import {HOUR_MS} from '@/domain/dates';
import {LIMITS} from '@/domain/limits';
import {sumBy} from '@/domain/lists';
import {remoteFolder} from '@/domain/media/names';
import type {RemoteMedia} from '@/services/encryption/sealedMedia';
import {
  TEMPORARY_FOLDER,
  type FilePath,
  type Files,
} from '@/services/files/files';
import type {KeyValueStore} from '@/services/storage/keys';

import type {Download} from './download';
import {openLedger} from './ledger';

export const fetchedFolder = (uid: string): FilePath => `cache/media/${uid}`;

/** Noting every look would cost a write for each card that scrolls by. */
const NOTE_USE_EVERY_MS = HOUR_MS;

/** Evicting goes well below the limit, so that it is seldom needed. */
const EVICT_TO = 0.8;

/** The id is the file's name. */
type Fetched = {id: string; bytes: number; usedAt: number};

type Parts = {
  storage: KeyValueStore;
  files: Files;
  remoteMedia: Pick<RemoteMedia, 'signDownload'>;
};

/** A bounded cache of other devices' files. The least recently seen go first. */
export async function openFetchedFiles(
  uid: string,
  {storage, files, remoteMedia}: Parts,
  limit: number = LIMITS.mediaCacheBytes,
) {
  const ledger = await openLedger<Fetched>(storage, uid, 'fetched');
  const underWay = new Map<string, Promise<FilePath>>();
  const closing = new AbortController();
  const pathOf = (name: string): FilePath => `${fetchedFolder(uid)}/${name}`;
  let total = sumBy(ledger.all(), row => row.bytes);

  const forget = (names: string[]) =>
    ledger.change(async write => {
      const rows = names.flatMap(name => ledger.get(name) ?? []);
      for (const {id} of rows) await files.remove(pathOf(id));
      await write(rows.map(({id}) => [id, null]));
      for (const {bytes} of rows) total -= bytes;
    });

  function leastUsed(excess: number) {
    const names: string[] = [];
    for (const row of ledger.all().sort((a, b) => a.usedAt - b.usedAt)) {
      if (excess <= 0) break;
      names.push(row.id);
      excess -= row.bytes;
    }
    return names;
  }

  const sign = (name: string) =>
    remoteMedia.signDownload(remoteFolder(uid) + name);

  async function download(name: string, signed?: Download) {
    // Only a whole file takes its name.
    const partial: FilePath = `${TEMPORARY_FOLDER}/media/${name}`;
    const fetchTo = signed ?? (await sign(name));
    try {
      await fetchTo(partial, closing.signal);
      const bytes = (await files.size(partial)) ?? 0;
      if (total + bytes > limit)
        await forget(leastUsed(total + bytes - limit * EVICT_TO));
      await ledger.change(async write => {
        const replaced = ledger.get(name)?.bytes ?? 0;
        await write([[name, {id: name, bytes, usedAt: Date.now()}]]);
        total += bytes - replaced;
        await files.move(partial, pathOf(name));
      });
      return pathOf(name);
    } finally {
      await files.remove(partial);
    }
  }

  return {
    forget,
    sign,
    names: () => ledger.all().map(row => row.id),

    /** The system may have emptied the cache, so the disk is asked too. */
    async find(name: string) {
      const row = ledger.get(name);
      if (!row || !(await files.size(pathOf(name)))) return undefined;
      if (Date.now() - row.usedAt > NOTE_USE_EVERY_MS)
        // A full disk must not stop a photo from showing.
        void ledger
          .change(async write => {
            if (ledger.get(name) === row)
              await write([[name, {...row, usedAt: Date.now()}]]);
          })
          .catch(() => {});
      return pathOf(name);
    },

    /** `signed` is from `sign`, if that has been asked already. */
    fetch(name: string, signed?: Download) {
      const shared =
        underWay.get(name) ??
        download(name, signed).finally(() => underWay.delete(name));
      underWay.set(name, shared);
      return shared;
    },

    close() {
      closing.abort();
      return ledger.close();
    },
  };
}

export type FetchedFiles = Awaited<ReturnType<typeof openFetchedFiles>>;
