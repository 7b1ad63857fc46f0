import type {FileReader, FileRef, Files} from './files';

export async function withReader<T>(
  files: Files,
  file: FileRef,
  work: (reader: FileReader) => Promise<T>,
) {
  const reader = await files.read(file);
  try {
    return await work(reader);
  } finally {
    reader.close();
  }
}

export const readPart = (
  files: Files,
  file: FileRef,
  offset: number,
  length: number,
) => withReader(files, file, reader => reader.read(offset, length));
