import type {Choices} from '@/domain/import/choices';
import type {Plan} from '@/domain/import/plan';
import type {Job} from '@/domain/transfer/job';
import type {StartStage} from '@/services/transfer/transfer';

import type {PastImport} from './history';
import type {Preview} from './preview';
import type {Receipt} from './runImport';

export type PreviewStage = {
  step: 'preview';
  fileName: string;
  plan: Plan;
  choices: Choices;
  /** Of the plan as the choices leave it. */
  preview: Preview;
  previewWith(choices: Choices, job: Job): Promise<Preview>;
};

export type ImportStage =
  | StartStage
  | {step: 'choosing'}
  | {step: 'reading' | 'importing' | 'undoing'; fileName: string}
  | PreviewStage
  | {step: 'receipt'; past: PastImport; receipt: Receipt};
