import type {Paper} from '@/domain/export/book/styles';

import type {FileRef} from './files';

export type DocumentKind = 'zip' | 'pdf';

/** The system's ways of taking a file in, making a PDF and handing a file out. */
export type Documents = {
  /** The chosen file, for the caller to move or remove. Null if none was. */
  pick(): Promise<{uri: FileRef; name: string} | null>;
  /** A PDF in the cache, for the caller to move or remove. */
  print(html: string, paper: Paper): Promise<FileRef>;
  share(file: {
    uri: string;
    name: string;
    kind: DocumentKind | 'jpg' | 'mp4';
  }): Promise<void>;
};
