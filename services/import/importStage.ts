import type {FilePath} from '@/services/files/files';
import type {StartStage} from '@/services/transfer/transfer';

import type {PastImport} from './history';
import type {Preview} from './preview';
import type {Receipt} from './runImport';

export type ImportStage =
  | StartStage
  | {step: 'choosing'}
  | {step: 'reading' | 'importing' | 'undoing'; fileName: string}
  | {step: 'preview'; fileName: string; preview: Preview; folder: FilePath}
  | {step: 'receipt'; past: PastImport; receipt: Receipt};
