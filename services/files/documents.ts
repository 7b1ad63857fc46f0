import type {Paper} from '@/domain/export/book/paper';
import type {Job} from '@/domain/transfer/job';

import type {FilePath, FileRef, Files} from './files';

export type DocumentKind = 'zip' | 'pdf';

/** The system's ways of taking a file in, making a PDF and handing a file out. */
export type Documents = {
  /** The chosen file, for the caller to move or remove. Null if none was. */
  pick(): Promise<{uri: FileRef; name: string} | null>;
  /** A PDF in the cache, for the caller to move or remove. */
  print(html: string, paper: Paper): Promise<FileRef>;
  /** Makes one file of several that `print` made. */
  join(
    parts: FileRef[],
    to: FilePath,
    options: {title: string; files: Files; job: Job},
  ): Promise<void>;
  share(file: {
    uri: string;
    name: string;
    kind: DocumentKind | 'jpg' | 'mp4';
  }): Promise<void>;
};
