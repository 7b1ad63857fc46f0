import type {Roll} from '@/domain/photos/roll';

/** While it is `adding`, the import's own stage says how far that has come. */
export type PhotosStage = {
  step: 'choosing' | 'reading' | 'review' | 'adding';
  roll: Roll;
  failure?: string;
};
