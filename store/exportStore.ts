import type {ExportStage} from '@/services/export/exportStage';
import {initialTransferState} from '@/services/transfer/transfer';

import {createAccountStore, currentAccount} from './accountStore';

export const useExportStore = createAccountStore(
  initialTransferState<ExportStage>,
  ({transfers}) => transfers.export.state,
);

export const closeExport = () => currentAccount().transfers.export.reset();
