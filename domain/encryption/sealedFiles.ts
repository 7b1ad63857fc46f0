import {idOfFile} from '../media/names';

export const CHUNK_BYTES = 1024 * 1024;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

export type ListedFile = {name: string; bytes: number};

/** An empty file has one too, so that a file cut to nothing does not open. */
export const countChunks = (bytes: number, chunkBytes: number) =>
  Math.max(1, Math.ceil(bytes / chunkBytes));

export const sealedSize = (bytes: number) =>
  bytes + SEAL_BYTES * countChunks(bytes, CHUNK_BYTES);

export const openedSize = (bytes: number) =>
  Math.max(
    0,
    bytes - SEAL_BYTES * countChunks(bytes, CHUNK_BYTES + SEAL_BYTES),
  );

/**
 * The name says which key sealed it. A file from before Start over can land
 * late, and must neither replace a good one nor pass for a backup.
 */
export const sealedName = (name: string, keyId: string) =>
  `${name}.${keyId}.sealed`;

/** `keyId` is undefined for a file that is not sealed. */
export function parseStoredName(stored: string) {
  const match = /^(.+)\.([\da-f]{16})\.sealed$/.exec(stored);
  return {name: match?.[1] ?? stored, keyId: match?.[2]};
}

/** Parts a folder's plain files into those that have a whole sealed twin, and the rest. */
export function sortPlainFiles(listing: ListedFile[], keyId: string) {
  const sizes = new Map(listing.map(({name, bytes}) => [name, bytes]));
  const hasTwin = ({name, bytes}: ListedFile) =>
    sizes.get(sealedName(name, keyId)) === sealedSize(bytes);
  const plain = listing.filter(({name}) => idOfFile(name));
  return {
    replaced: plain.filter(hasTwin),
    left: plain.filter(file => !hasTwin(file)),
    sealed: listing.length - plain.length,
  };
}
