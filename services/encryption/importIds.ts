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
    const isKnown =
      store.row(collection, id) || store.isUnreadable({collection, id});
    return !salt || isKnown ? id : sourceId(`${salt}/${id}`);
  };

/** Rejects while an encrypted diary cannot tell which ids to use. */
export async function requireImportIds({keyring, diary: {store}}: Importer) {
  const isEncrypted = await keyring.readKeys();
  if (isEncrypted && !hasWholeDiary(store.checkpoint))
    throw new Error('Try again once your whole diary has arrived here.');
}
