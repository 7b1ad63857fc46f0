import {useEffect} from 'react';

import {useAccount} from '@/hooks/account/useAccount';
import {formats} from '@/services/formats';
import type {PastImport} from '@/services/import/history';
import {undoPastImport} from '@/services/import/importFlow';
import {currentAccount} from '@/store/accountStore';
import {confirmLoss} from '@/store/dialogStore';
import {useImportHistoryStore, useImportStore} from '@/store/importStore';
import {notify} from '@/store/noticeStore';

/** An import or an undo carries on after the screen is left, and its receipt waits. */
const OUTLIVE_THE_SCREEN = ['importing', 'undoing', 'receipt'];

export async function confirmUndo(past: PastImport) {
  const sure = await confirmLoss({
    title: 'Undo this import?',
    message: `This removes what “${past.fileName}” added, on all your devices. Entries that you have edited since stay.${past.isTyped ? ' Any with a line of yours waits in Recently deleted.' : ''}`,
    proceed: 'Undo import',
    stay: 'Keep the entries',
  });
  if (sure)
    await undoPastImport(currentAccount(), past, removed =>
      notify({
        message: removed
          ? `${formats.entries(removed)} removed.`
          : 'Import undone.',
      }),
    );
}

export function useImport() {
  const transfer = useAccount().transfers.import;
  const stage = useImportStore(state => state.stage);
  const history = useImportHistoryStore(state => state.history);

  useEffect(
    () => () => {
      if (!OUTLIVE_THE_SCREEN.includes(transfer.state.getState().stage.step))
        void transfer.reset();
    },
    [transfer],
  );

  return {stage, history, undo: confirmUndo};
}
