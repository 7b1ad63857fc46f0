import type {useImport} from '@/hooks/transfer/useImport';
import {cancelImport, useImportStore} from '@/store/importStore';

import ImportPreview from './ImportPreview';
import ImportReceipt from './ImportReceipt';
import ImportStart from './ImportStart';
import Working from './Working';

const WORK = {
  reading: {
    icon: 'file-search-outline',
    title: 'Reading the file',
    onCancel: cancelImport,
  },
  importing: {
    icon: 'tray-arrow-down',
    title: 'Importing',
    onCancel: cancelImport,
  },
  undoing: {icon: 'undo', title: 'Undoing the import'},
} as const;

export default function ImportFlow({
  stage,
  history,
  undo,
}: ReturnType<typeof useImport>) {
  switch (stage.step) {
    case 'start':
    case 'choosing':
      return (
        <ImportStart
          {...stage}
          choosing={stage.step === 'choosing'}
          history={history}
          onUndo={undo}
        />
      );
    case 'preview':
      return <ImportPreview {...stage} />;
    case 'receipt':
      return (
        <ImportReceipt
          fileName={stage.past.fileName}
          receipt={stage.receipt}
          onUndo={() => undo(stage.past)}
        />
      );
    default:
      return (
        <Working
          {...WORK[stage.step]}
          detail={stage.fileName}
          useProgress={useImportStore}
        />
      );
  }
}
