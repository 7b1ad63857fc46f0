import {applicationId} from 'expo-application';
import {
  Directory,
  File,
  FileMode,
  Paths,
  type FileHandle,
} from 'expo-file-system';
import {Image} from 'expo-image';
import {Platform} from 'react-native';

import {newId} from '@/services/device';
import {
  isFilePath,
  isLent,
  TEMPORARY_FOLDER,
  type FileReader,
  type FileRef,
  type Files,
} from '@/services/files/files';
import {createPacer} from '@/services/slices';

/** Where Expo's modules leave their results. */
const LIBRARY_FOLDERS = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
  // Here iOS keeps requests with their answers, and fetch cannot tell it not to.
  applicationId,
];

const ROOTS = {cache: Paths.cache.uri, documents: Paths.document.uri};

/** Not Paths.join, whose URL parser would double the cost of each look at a file. */
function uriOf(file: FileRef) {
  if (!isFilePath(file)) return file;
  const [root, ...names] = file.split('/');
  return (
    ROOTS[root as keyof typeof ROOTS] + names.map(encodeURIComponent).join('/')
  );
}

const fileAt = (file: FileRef) => new File(uriOf(file));

function withFolder(file: File) {
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
}

function withHandle<T>(
  file: FileRef,
  mode: FileMode,
  work: (handle: FileHandle) => T,
) {
  const handle = fileAt(file).open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function readFrom(handle: FileHandle, offset: number, length: number) {
  if (length <= 0) return new Uint8Array();
  handle.offset = offset;
  return handle.readBytes(length);
}

function readOwn(file: FileRef): FileReader {
  const handle = fileAt(file).open(FileMode.ReadOnly);
  const size = handle.size ?? 0;
  return {
    size,
    read: async (offset, length) =>
      readFrom(handle, offset, Math.min(length, size - offset)),
    close: () => handle.close(),
  };
}

/**
 * Null unless it can be read in place. A cloud drive may lend a stream, and the
 * library opens no handle on what a phone maker's own file manager lends.
 */
function measureLent(file: FileRef) {
  try {
    return withHandle(file, FileMode.ReadOnly, handle => handle.size);
  } catch {
    return null;
  }
}

/**
 * Opened anew for each read, since the library keeps no hold on a lent file's
 * descriptor and the next garbage collection closes it.
 */
async function readLent(file: FileRef): Promise<FileReader> {
  const size = measureLent(file);
  if (size)
    return {
      size,
      read: async (offset, length) =>
        withHandle(file, FileMode.ReadOnly, handle =>
          readFrom(handle, offset, Math.min(length, size - offset)),
        ),
      close() {},
    };

  const copy = `${TEMPORARY_FOLDER}/${newId()}` as const;
  await files.copy(file, copy);
  const reader = readOwn(copy);
  return {
    ...reader,
    close() {
      reader.close();
      fileAt(copy).delete();
    },
  };
}

/** iOS's pickers leave chosen files and filmed videos there, beside the system's own. */
function emptyIosTmp() {
  const folder = new Directory(Paths.document.parentDirectory, 'tmp');
  for (const item of folder.exists ? folder.list() : [])
    if (!/^(com\.apple\.|TemporaryItems)/.test(item.name)) item.delete();
}

// The library's calls block, so a loop over thousands of files would freeze the app.
const pace = createPacer();

/** Nothing here calls bytes() or slice(), which read a whole file into memory. */
export const files: Files = {
  uri: async path => uriOf(path),

  size: ref =>
    pace(() => {
      const file = fileAt(ref);
      return file.exists ? file.size : null;
    }),

  read: async ref => (isLent(ref) ? readLent(ref) : readOwn(ref)),

  async write(path) {
    const file = withFolder(fileAt(path));
    file.create({overwrite: true});
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async bytes => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  overwrite: async (ref, offset, bytes) =>
    withHandle(ref, FileMode.ReadWrite, handle => {
      handle.offset = offset;
      handle.writeBytes(bytes);
    }),

  copy: async (ref, to) =>
    fileAt(ref).copy(withFolder(fileAt(to)), {overwrite: true}),

  move: async (ref, to) =>
    isLent(ref)
      ? files.copy(ref, to)
      : fileAt(ref).move(withFolder(fileAt(to)), {overwrite: true}),

  remove: ref =>
    pace(() => {
      if (isLent(ref)) return;
      const uri = uriOf(ref);
      const target = Paths.info(uri).isDirectory
        ? new Directory(uri)
        : new File(uri);
      if (target.exists) target.delete();
    }),

  // Not list(), which takes about a millisecond to make an object of each name.
  list: async path => new Directory(uriOf(path)).info().files ?? [],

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
    if (Platform.OS === 'ios') emptyIosTmp();
  },
};
