import {useEffect} from 'react';

import ScrollBody from '@/components/common/ScrollBody';
import ImportFlow from '@/components/transfer/ImportFlow';
import ImportReceipt from '@/components/transfer/ImportReceipt';
import {useAccount} from '@/hooks/account/useAccount';
import {confirmUndo} from '@/hooks/transfer/useImport';
import {reviewAgain} from '@/services/photos/addRoll';
import {useImportStore} from '@/store/importStore';

/** The import's own progress and receipt. Cancel and Undo lead back to the proposals. */
export default function PhotosAdding({onDone}: {onDone(): void}) {
  const account = useAccount();
  const stage = useImportStore(state => state.stage);
  const isOver = stage.step === 'start';
  useEffect(() => {
    if (isOver) void reviewAgain(account);
  }, [account, isOver]);

  return (
    <ScrollBody>
      {stage.step === 'receipt' ? (
        <ImportReceipt
          fileName={stage.past.fileName}
          receipt={stage.receipt}
          howToResume="The rest are still proposed."
          onUndo={() => confirmUndo(stage.past)}
          onDone={stage.receipt.stopped ? () => reviewAgain(account) : onDone}
        />
      ) : (
        !isOver && <ImportFlow stage={stage} history={[]} undo={confirmUndo} />
      )}
    </ScrollBody>
  );
}
