import {useEffect} from 'react';

import type {PastImport} from '@/services/transfer/history';
import {confirmLoss} from '@/store/dialogStore';
import {reportFailure} from '@/store/noticeStore';
import {
  closeImport,
  loadImportHistory,
  undoPastImport,
} from '@/store/transfer/importing';
import {useImportStore} from '@/store/transfer/importStore';

/** An import or an undo carries on after the screen is left, and its receipt waits. */
const OUTLIVE_THE_SCREEN = ['importing', 'undoing', 'receipt'];

async function undo(past: PastImport) {
  const sure = await confirmLoss({
    title: 'Undo this import?',
    message: `This removes what “${past.fileName}” added, on all your devices. Entries that you have edited since stay.`,
    proceed: 'Undo import',
    stay: 'Keep the entries',
  });
  if (sure) await undoPastImport(past);
}

export function useImport() {
  const stage = useImportStore(state => state.stage);
  const history = useImportStore(state => state.history);

  useEffect(() => {
    loadImportHistory().catch(
      reportFailure('Earlier imports cannot be listed.'),
    );
    return () => {
      if (!OUTLIVE_THE_SCREEN.includes(useImportStore.getState().stage.step))
        void closeImport();
    };
  }, []);

  return {stage, history, undo};
}
