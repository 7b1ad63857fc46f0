import type {Box} from '@/domain/places/cell';

export type Downloading = {
  onProgress(fraction: number): void;
  signal: AbortSignal;
};

/** The map engine's tiles for use with no connection, by the id of their area. */
export type TileStore = {
  /** In both themes. Resolves to their size. If it rejects, some may be left to remove. */
  download(id: string, boxes: Box[], downloading: Downloading): Promise<number>;
  /** An area that is not there is no error. */
  remove(id: string): Promise<void>;
  list(): Promise<string[]>;
};
