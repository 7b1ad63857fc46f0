import type {Omission} from '@/domain/import/found';
import type {DocumentKind} from '@/services/files/documents';
import type {FilePath} from '@/services/files/files';
import type {StartStage} from '@/services/transfer/transfer';

export type Exported = {
  kind: DocumentKind;
  folder: FilePath;
  /** An archive, or each of a book's volumes. */
  files: {name: string; bytes: number}[];
  entries: number;
  omissions: Omission[];
};

/** A book waits here, before anything is printed, if pictures cannot be had. */
export type MissingStage = {
  step: 'missing';
  omissions: Omission[];
  tryAgain(): void;
  goWithout(): void;
};

export type ExportStage =
  | StartStage
  | {step: 'working'}
  | MissingStage
  /** `shared` names the files that have been to the share sheet. */
  | {step: 'ready'; exported: Exported; shared: string[]};
