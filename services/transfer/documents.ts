import type {FileRef} from '@/services/files/files';

export type DocumentKind = 'zip' | 'pdf';

/** In points, 72 to the inch. */
export type Paper = {width: number; height: number; margin: number};

/** The system's ways of taking a file in, making a PDF and handing a file out. */
export type Documents = {
  /** A copy of the chosen file, for the caller to remove. Null if none was. */
  pick(): Promise<{uri: FileRef; name: string} | null>;
  /** A PDF in the cache, for the caller to move or remove. */
  print(html: string, paper: Paper): Promise<FileRef>;
  share(file: {
    uri: string;
    name: string;
    kind: DocumentKind | 'mp4';
  }): Promise<void>;
};
