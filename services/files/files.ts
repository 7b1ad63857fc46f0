/**
 * A file or folder of the app's own. The system may empty `cache/`, but never
 * `documents/`. It is relative because iOS moves the app's folder on an update.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** A FilePath, or the URI of a file that a picker or another library made. */
export type FileRef = string;

/** Emptied at each launch, and at sign-out. */
export const TEMPORARY_FOLDER = 'cache/temporary';

export const isFilePath = (file: FileRef): file is FilePath =>
  /^(documents|cache)\//.test(file);

/** The diarist's own file, which Android's document picker only lends. */
export const isLent = (file: FileRef) => file.startsWith('content:');

export type FileReader = {
  size: number;
  /** Fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
};

type FileWriter = {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

type Sending = {
  type: string;
  onProgress(fraction: number): void;
  signal?: AbortSignal;
};

/**
 * The device's files. Whatever makes a file makes its folders and replaces. A
 * lent file is never changed: moving it copies it, and removing it does nothing.
 */
export type Files = {
  /** For an image, a player or the share sheet. Good for this launch only. */
  uri(path: FilePath): Promise<string>;
  /** Null if there is no such file. */
  size(file: FileRef): Promise<number | null>;
  read(file: FileRef): Promise<FileReader>;
  write(path: FilePath): Promise<FileWriter>;
  /** Changes bytes in place. */
  overwrite(file: FileRef, offset: number, bytes: Uint8Array): Promise<void>;
  copy(file: FileRef, to: FilePath): Promise<void>;
  move(file: FileRef, to: FilePath): Promise<void>;
  /** A file, or a folder with all in it. One that is not there is no error. */
  remove(file: FileRef): Promise<void>;
  /** The names in a folder; none if there is no such folder. */
  list(folder: FilePath): Promise<string[]>;
  /** A PUT straight from the disk. Resolves to the HTTP status, even a bad one. */
  send(file: FileRef, url: string, sending: Sending): Promise<number>;
  /** A GET straight to the disk. If it rejects, part of a file may be left. */
  fetch(url: string, to: FilePath, signal?: AbortSignal): Promise<void>;
  /** Removes the copies that pickers, images and printing have made. */
  clearLibraryCaches(): Promise<void>;
};
