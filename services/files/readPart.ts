import type {FileRef, Files} from './files';

export async function readPart(
  files: Files,
  file: FileRef,
  offset: number,
  length: number,
) {
  const reader = await files.read(file);
  try {
    return await reader.read(offset, length);
  } finally {
    reader.close();
  }
}
