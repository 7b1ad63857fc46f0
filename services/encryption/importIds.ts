import type {ChooseId} from '@/domain/import/replaceIds';
import {sourceId} from '@/domain/sourceId';
import {hasWholeDiary} from '@/domain/sync/checkpoint';
import type {AccountContext} from '@/services/account/context';

export type Importer = Pick<AccountContext, 'keyring' | 'diary'>;

/**
 * An import's ids are hashes of what it holds, against which the server could test
 * guesses. So an encrypted diary salts those that it does not have already.
 */
export const chooseImportIds =
  ({keyring, diary: {store}}: Importer): ChooseId =>
  (collection, id) => {
    const salt = keyring.importSalt();
    if (!salt) return id;
    const saltWith = (one: string) => sourceId(`${one}/${id}`);
    const earlier = store.checkpoint.importSalts.filter(one => one !== salt);
    const known = [id, ...earlier.map(saltWith)].find(
      id => store.row(collection, id) || store.isUnreadable({collection, id}),
    );
    return known ?? saltWith(salt);
  };

/** Rejects while an encrypted diary cannot tell which ids to use. */
export async function requireImportIds({keyring, diary: {store}}: Importer) {
  const isEncrypted = await keyring.readKeys();
  if (isEncrypted && !hasWholeDiary(store.checkpoint))
    throw new Error('Try again once your whole diary has arrived here.');
}
