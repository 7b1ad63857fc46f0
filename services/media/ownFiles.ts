import {
  fileName,
  VARIANTS,
  type Named,
  type Variant,
} from '@/domain/media/names';
import type {FilePath, FileRef, Files} from '@/services/files/files';
import type {KeyValueStore} from '@/services/storage/keys';

import {openLedger} from './ledger';

export const ownFolder = (uid: string): FilePath => `documents/media/${uid}`;

export const ownPath = (
  uid: string,
  named: Named,
  variant: Variant,
): FilePath => `${ownFolder(uid)}/${fileName(named, variant)}`;

/** A tombstone does not say which kind it was. The thumbnail comes last. */
export const possibleFileNames = (id: string) => [
  fileName({id, kind: 'photo'}, 'full'),
  fileName({id, kind: 'video'}, 'full'),
  fileName({id, kind: 'photo'}, 'thumbnail'),
];

/**
 * The files that this device made. They are never evicted. Those that have yet
 * to get a record are listed, since only they may go without a tombstone.
 */
export async function openOwnFiles(
  uid: string,
  {storage, files}: {storage: KeyValueStore; files: Files},
) {
  const unsaved = await openLedger<{id: string}>(storage, uid, 'own');
  const isUnsaved = (id: string) => unsaved.get(id) !== undefined;

  return {
    isUnsaved,
    listUnsaved: () => unsaved.all().map(({id}) => id),
    close: unsaved.close,

    /** Null if the file is not here. */
    size: (named: Named) => files.size(ownPath(uid, named, 'full')),

    async findNames(id: string) {
      const found = [];
      for (const name of possibleFileNames(id))
        if (await files.size(`${ownFolder(uid)}/${name}`)) found.push(name);
      return found;
    },

    add: ({id, kind}: Named, made: Record<Variant, FileRef>) =>
      unsaved.change(async write => {
        await write([[id, {id}]]);
        for (const variant of VARIANTS)
          await files.move(made[variant], ownPath(uid, {id, kind}, variant));
      }),

    markSaved: (ids: string[]) =>
      unsaved.change(write => write(ids.map(id => [id, null]))),

    /** `isNeeded` is asked at the last moment. Resolves to the ids that went. */
    async remove(ids: string[], isNeeded: (id: string) => boolean) {
      const gone: string[] = [];
      await unsaved.change(async write => {
        for (const id of ids) {
          if (isNeeded(id)) continue;
          for (const name of possibleFileNames(id))
            await files.remove(`${ownFolder(uid)}/${name}`);
          gone.push(id);
        }
        await write(gone.map(id => [id, null]));
      });
      return gone;
    },
  };
}

export type OwnFiles = Awaited<ReturnType<typeof openOwnFiles>>;
