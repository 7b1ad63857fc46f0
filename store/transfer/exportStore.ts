import type {Omission} from '@/domain/transfer/found';
import type {FilePath} from '@/services/files/files';
import type {DocumentKind} from '@/services/transfer/documents';

import {createAccountStore} from '../createAccountStore';

export type Exported = {
  kind: DocumentKind;
  folder: FilePath;
  name: string;
  bytes: number;
  entries: number;
  omissions: Omission[];
};

export type ExportStage =
  | {step: 'start'; failure?: string}
  | {step: 'working'}
  | {step: 'ready'; exported: Exported; shared: boolean};

export const useExportStore = createAccountStore<{
  stage: ExportStage;
  progress: number;
}>(() => ({stage: {step: 'start'}, progress: 0}));
