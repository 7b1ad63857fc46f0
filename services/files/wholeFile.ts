import type {FilePath, FileRef, Files} from './files';
import {withReader} from './readPart';

export const readWhole = (files: Files, file: FileRef) =>
  withReader(files, file, reader => reader.read(0, reader.size));

export async function writeWhole(
  files: Files,
  path: FilePath,
  bytes: Uint8Array,
) {
  const writer = await files.write(path);
  await writer.write(bytes).finally(writer.close);
}
