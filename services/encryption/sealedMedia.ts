import {
  openedSize,
  parseStoredName,
  sealedName,
  type ListedFile,
} from '@/domain/encryption/sealedFiles';
import {isAgreed, wasConverted} from '@/domain/encryption/stage';
import type {FilePath} from '@/services/files/files';
import {withTemporaryFile} from '@/services/files/withTemporaryFile';
import {signDownload, type Download} from '@/services/media/download';
import {OutOfReach, type MediaStore} from '@/services/media/mediaStore';
import type {Services} from '@/services/services';

import type {Keyring} from './keyring';
import type {Keys} from './keys';
import {openFile, sealFile} from './sealFile';

/** One account's media by their plain paths, whatever the server holds. */
export type RemoteMedia = Pick<MediaStore, 'upload' | 'remove' | 'list'> & {
  signDownload(path: string): Promise<Download>;
};

export function sealMedia(
  services: Pick<Services, 'mediaStore' | 'files' | 'newId'>,
  keyring: Keyring,
): RemoteMedia {
  const {mediaStore, files} = services;

  async function signSealed(keys: Keys, path: string): Promise<Download> {
    const download = await signDownload(services, sealedName(path, keys.keyId));
    return (to, signal) =>
      withTemporaryFile(services, async from => {
        await download(from, signal);
        await openFile(files, keys.media, {from, to, path});
      });
  }

  return {
    async upload(from, path, ...sending) {
      const keys = await keyring.readKeys();
      if (!keys) return mediaStore.upload(from, path, ...sending);
      return withTemporaryFile(services, async to => {
        await sealFile(files, keys.media, {from, to, path});
        await mediaStore.upload(to, sealedName(path, keys.keyId), ...sending);
      });
    },

    async signDownload(path) {
      const keys = await keyring.readKeys();
      if (!keys) return signDownload(services, path);
      const isConverted = wasConverted(await keyring.readStatus());
      const signing = signSealed(keys, path);
      if (isConverted) return signing;

      await signing.catch(() => {});
      return (to: FilePath, signal) => {
        const start = (download: Download) => download(to, signal);
        return (
          signing
            .then(start)
            .catch(() => signDownload(services, path).then(start))
            // It may have been converted between the two.
            .catch(() => signSealed(keys, path).then(start))
        );
      };
    },

    async remove(path) {
      const keys = await keyring.readKeys();
      await mediaStore.remove(path);
      if (keys) await mediaStore.remove(sealedName(path, keys.keyId));
    },

    /** Leaves out what this device would not open, so that it is sent again. */
    async list(folder, onPage) {
      const keys = await keyring.readKeys();
      const status = await keyring.readStatus();
      if (!isAgreed(status)) throw new OutOfReach();
      function toOpened(file: ListedFile) {
        const {name, keyId} = parseStoredName(file.name);
        if (!keyId) return wasConverted(status) ? [] : file;
        return keyId === keys?.keyId
          ? {name, bytes: openedSize(file.bytes)}
          : [];
      }
      await mediaStore.list(folder, page => onPage(page.flatMap(toOpened)));
    },
  };
}
