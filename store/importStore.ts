import {initialHistoryState} from '@/services/import/history';
import type {ImportStage} from '@/services/import/importStage';
import {initialTransferState} from '@/services/transfer/transfer';

import {createAccountStore, currentAccount} from './accountStore';

export const useImportStore = createAccountStore(
  initialTransferState<ImportStage>,
  ({transfers}) => transfers.import.state,
);

export const useImportHistoryStore = createAccountStore(
  initialHistoryState,
  ({transfers}) => transfers.history.state,
);

export const cancelImport = () => currentAccount().transfers.import.cancel();

export const closeImport = () => currentAccount().transfers.import.reset();
