import type {PastImport} from '@/services/transfer/history';
import type {Preview} from '@/services/transfer/preview';
import type {Receipt} from '@/services/transfer/runImport';

import {createAccountStore} from '../createAccountStore';

export type ImportStage =
  | {step: 'start'; failure?: string}
  | {step: 'choosing'}
  | {step: 'reading' | 'importing' | 'undoing'; fileName: string}
  | {step: 'preview'; fileName: string; preview: Preview}
  | {step: 'receipt'; past: PastImport; receipt: Receipt};

export const useImportStore = createAccountStore<{
  stage: ImportStage;
  progress: number;
  history: PastImport[];
}>(() => ({stage: {step: 'start'}, progress: 0, history: []}));
