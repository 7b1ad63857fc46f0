import {applicationId} from 'expo-application';
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {Image} from 'expo-image';

import {isFilePath, type FileRef, type Files} from '@/services/files/files';

/** Where Expo's modules leave their results. */
const LIBRARY_FOLDERS = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
  // Here iOS keeps requests with their answers, and fetch cannot tell it not to.
  applicationId,
];

function uriOf(file: FileRef) {
  if (!isFilePath(file)) return file;
  const [root, ...names] = file.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...names);
}

const fileAt = (file: FileRef) => new File(uriOf(file));

function withFolder(file: File) {
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
}

/** Nothing here calls bytes() or slice(), which read a whole file into memory. */
export const files: Files = {
  uri: async path => uriOf(path),

  async size(ref) {
    const file = fileAt(ref);
    return file.exists ? file.size : null;
  },

  async read(ref) {
    const handle = fileAt(ref).open(FileMode.ReadOnly);
    const size = handle.size ?? 0;
    return {
      size,
      async read(offset, length) {
        if (offset >= size) return new Uint8Array();
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      },
      close: () => handle.close(),
    };
  },

  async write(path) {
    const file = withFolder(fileAt(path));
    file.create({overwrite: true});
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async bytes => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  copy: async (ref, to) =>
    fileAt(ref).copy(withFolder(fileAt(to)), {overwrite: true}),

  move: async (ref, to) =>
    fileAt(ref).move(withFolder(fileAt(to)), {overwrite: true}),

  async remove(ref) {
    const uri = uriOf(ref);
    const target = Paths.info(uri).isDirectory
      ? new Directory(uri)
      : new File(uri);
    if (target.exists) target.delete();
  },

  async list(path) {
    const folder = new Directory(uriOf(path));
    return folder.exists ? folder.list().map(item => item.name) : [];
  },

  async send(ref, url, {type, onProgress, signal}) {
    const {status} = await fileAt(ref).upload(url, {
      httpMethod: 'PUT',
      headers: {'Content-Type': type},
      // iOS's background session waits days for a server that is down, and
      // would carry on over mobile data while the app cannot stop it.
      sessionType: 'foreground',
      onProgress: ({bytesSent, totalBytes}) =>
        onProgress(bytesSent / totalBytes),
      signal,
    });
    return status;
  },

  async fetch(url, to, signal) {
    await File.downloadFileAsync(url, withFolder(fileAt(to)), {
      idempotent: true,
      signal,
    });
  },

  async clearLibraryCaches() {
    for (const folder of LIBRARY_FOLDERS) await files.remove(`cache/${folder}`);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
