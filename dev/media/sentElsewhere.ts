import {sealedName, sealedSize} from '@/domain/encryption/sealedFiles';
import {fileName, VARIANTS} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {Files} from '@/services/files/files';
import type {MediaStore} from '@/services/media/mediaStore';
import {ownFolder} from '@/services/media/ownFiles';
import {inPieces} from '@/services/slices';
import {currentAccount} from '@/store/accountStore';

/** A real server's page has 1,000 files. */
const RECORDS_PER_PAGE = 500;

/**
 * The files that other devices have sent to fakes of their own, as the records
 * tell. Were they not listed, a second browser would report them lost.
 */
export const sentElsewhere =
  (files: Files): MediaStore['list'] =>
  async (_, onPage) => {
    const {uid, diary, keyring} = currentAccount();
    const keys = await keyring.readKeys();
    const here = new Set(await files.list(ownFolder(uid)));
    function listFiles(each: Attachment) {
      if (!each.remotePath || here.has(fileName(each, 'full'))) return [];
      return VARIANTS.map(variant => fileName(each, variant)).map(name =>
        keys
          ? {name: sealedName(name, keys.keyId), bytes: sealedSize(each.bytes)}
          : {name, bytes: each.bytes},
      );
    }
    await inPieces(diary.store.records('attachments'), RECORDS_PER_PAGE, page =>
      onPage(page.flatMap(listFiles)),
    );
  };
