import {TEMPORARY_FOLDER, type FilePath, type Files} from './files';

/** Lends the work a path, and removes what it leaves there. */
export async function withTemporaryFile(
  {files, newId}: {files: Files; newId(): string},
  work: (path: FilePath) => Promise<void>,
) {
  const path: FilePath = `${TEMPORARY_FOLDER}/${newId()}`;
  try {
    await work(path);
  } finally {
    await files.remove(path);
  }
}
