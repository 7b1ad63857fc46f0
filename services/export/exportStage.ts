import type {Omission} from '@/domain/import/found';
import type {DocumentKind} from '@/services/files/documents';
import type {FilePath} from '@/services/files/files';
import type {StartStage} from '@/services/transfer/transfer';

export type Exported = {
  kind: DocumentKind;
  folder: FilePath;
  name: string;
  bytes: number;
  entries: number;
  omissions: Omission[];
};

export type ExportStage =
  | StartStage
  | {step: 'working'}
  | {step: 'ready'; exported: Exported; shared: boolean};
