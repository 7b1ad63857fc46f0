import {sealedName, sealedSize} from '@/domain/encryption/sealedFiles';
import {fileName, VARIANTS} from '@/domain/media/names';
import type {Files} from '@/services/files/files';
import {ownPath} from '@/services/media/ownFiles';
import {currentAccount} from '@/store/accountStore';

/**
 * The files that other devices have sent to fakes of their own, as the records
 * tell. Were they not listed, a second browser would report them lost.
 */
export const sentElsewhere = (files: Files) => async () => {
  const {uid, diary, keyring} = currentAccount();
  const keys = await keyring.readKeys();
  const listed = [];
  for (const each of diary.store.records('attachments')) {
    if (!each.remotePath) continue;
    if (await files.size(ownPath(uid, each, 'full'))) continue;
    for (const variant of VARIANTS)
      listed.push({name: fileName(each, variant), bytes: each.bytes});
  }
  if (!keys) return listed;
  return listed.map(({name, bytes}) => ({
    name: sealedName(name, keys.keyId),
    bytes: sealedSize(bytes),
  }));
};
