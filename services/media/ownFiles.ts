import {
  fileName,
  VARIANTS,
  type Named,
  type Variant,
} from '@/domain/media/names';
import type {OwnFile} from '@/domain/media/uploads';
import type {FilePath, FileRef, Files} from '@/services/files/files';
import type {KeyValueStore} from '@/services/storage/keys';

import {openLedger} from './ledger';

export const OWN_FOLDER = 'documents/media';

export const ownPath = (
  uid: string,
  named: Named,
  variant: Variant,
): FilePath => `${OWN_FOLDER}/${uid}/${fileName(named, variant)}`;

/**
 * The files that this device made. They are never evicted. A row is written
 * before its files and dropped after them, so a crash leaves none unlisted.
 */
export async function openOwnFiles(
  uid: string,
  {storage, files}: {storage: KeyValueStore; files: Files},
) {
  const {change, ...ledger} = await openLedger<OwnFile>(storage, uid, 'own');

  return {
    ...ledger,

    add: ({id, kind}: Named, made: Record<Variant, FileRef>) =>
      change(async write => {
        await write([[id, {id, kind, tried: ledger.get(id)?.tried}]]);
        for (const variant of VARIANTS)
          await files.move(made[variant], ownPath(uid, {id, kind}, variant));
      }),

    /** Finds on the disk the files whose rows could not be read. */
    relist: (attachments: Named[]) =>
      change(async write => {
        const found: [string, OwnFile][] = [];
        for (const {id, kind} of attachments)
          if (
            !ledger.get(id) &&
            (await files.size(ownPath(uid, {id, kind}, 'full')))
          )
            found.push([id, {id, kind, tried: true}]);
        await write(found);
      }),

    /** Skips a row that has changed since `before` was read. */
    replace: (pairs: [before: OwnFile, after: OwnFile | null][]) =>
      change(write =>
        write(
          pairs
            .filter(([before]) => ledger.get(before.id) === before)
            .map(([before, after]) => [before.id, after]),
        ),
      ),

    /** `isNeeded` is asked at the last moment. */
    discard: (ids: string[], isNeeded: (id: string) => boolean) =>
      change(async write => {
        const gone: OwnFile[] = [];
        for (const id of ids) {
          const file = ledger.get(id);
          if (!file || file.discarded || isNeeded(id)) continue;
          for (const variant of VARIANTS)
            await files.remove(ownPath(uid, file, variant));
          gone.push(file);
        }
        await write(
          gone.map(({id, kind, tried}) => [
            id,
            tried ? {id, kind, tried, discarded: true} : null,
          ]),
        );
      }),
  };
}

export type OwnFiles = Awaited<ReturnType<typeof openOwnFiles>>;
