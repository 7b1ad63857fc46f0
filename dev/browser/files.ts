import {
  isFilePath,
  type FilePath,
  type FileRef,
  type Files,
} from '@/services/files/files';

const urls = new Map<string, string>();

function forgetUrls(under: string) {
  for (const [path, url] of urls)
    if (`${path}/`.startsWith(`${under}/`)) {
      URL.revokeObjectURL(url);
      urls.delete(path);
    }
}

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names)
    folder = await folder.getDirectoryHandle(name, {create});
  return folder;
}

async function parentOf(path: FilePath, create = false) {
  const names = path.split('/');
  const name = names.pop()!;
  return {folder: await folderAt(names, create), name};
}

async function blobOf(file: FileRef): Promise<Blob> {
  if (!isFilePath(file)) return (await fetch(file)).blob();
  const {folder, name} = await parentOf(file);
  return (await folder.getFileHandle(name)).getFile();
}

async function openForWriting(path: FilePath, keepExistingData = false) {
  forgetUrls(path);
  const {folder, name} = await parentOf(path, true);
  return (await folder.getFileHandle(name, {create: true})).createWritable({
    keepExistingData,
  });
}

const store = async (blob: Blob, path: FilePath) =>
  blob.stream().pipeTo(await openForWriting(path));

const ifMissing =
  <T>(value: T) =>
  (error: Error) => {
    if (error.name !== 'NotFoundError') throw error;
    return value;
  };

/** expo-file-system has no browser build, so this is the origin's own disk. */
export const files: Files = {
  async uri(path) {
    if (!urls.has(path))
      urls.set(path, URL.createObjectURL(await blobOf(path)));
    return urls.get(path)!;
  },

  size: file => blobOf(file).then(blob => blob.size, ifMissing(null)),

  async read(file) {
    const blob = await blobOf(file);
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close() {},
    };
  },

  async write(path) {
    const stream = await openForWriting(path);
    return {
      write: bytes => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },

  async overwrite(file, position, bytes) {
    const stream = await openForWriting(file as FilePath, true);
    const data = bytes as Uint8Array<ArrayBuffer>;
    await stream.write({type: 'write', position, data});
    await stream.close();
  },

  copy: async (file, to) => store(await blobOf(file), to),

  async move(file, to) {
    await files.copy(file, to);
    await files.remove(file);
  },

  async remove(file) {
    if (!isFilePath(file)) return URL.revokeObjectURL(file);
    forgetUrls(file);
    await parentOf(file)
      .then(({folder, name}) => folder.removeEntry(name, {recursive: true}))
      .catch(ifMissing(undefined));
  },

  list: path =>
    folderAt(path.split('/')).then(
      folder => Array.fromAsync(folder.keys()),
      ifMissing([]),
    ),

  // fetch cannot report an upload's progress.
  async send(file, url, {type, onProgress, signal}) {
    const body = await blobOf(file);
    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      request.setRequestHeader('Content-Type', type);
      request.upload.onprogress = sent => onProgress(sent.loaded / sent.total);
      request.onloadend = () =>
        request.status
          ? resolve(request.status)
          : reject(new Error('Network request failed'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },

  async fetch(url, to, signal) {
    const response = await fetch(url, {signal, cache: 'no-store'});
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    await store(await response.blob(), to);
  },

  // The libraries' browser builds keep their results in memory only.
  async clearLibraryCaches() {},
};
