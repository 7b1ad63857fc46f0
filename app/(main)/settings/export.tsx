import {useLocalSearchParams} from 'expo-router';

import MissingPictures from '@/components/book/MissingPictures';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import ExportForm from '@/components/transfer/ExportForm';
import {EXPORT_LOOKS} from '@/components/transfer/exportLooks';
import ExportReady from '@/components/transfer/ExportReady';
import Working from '@/components/transfer/Working';
import {parseEntrySet} from '@/domain/entrySet';
import {useExportChoice, useExportStage} from '@/hooks/transfer/useExport';
import {closeExport, useExportStore} from '@/store/exportStore';

export default function ExportRoute() {
  const {as, of} = useLocalSearchParams();
  const stage = useExportStage();
  const choice = useExportChoice(as === 'pdf' ? as : 'zip', parseEntrySet(of));
  const {icon, working} = EXPORT_LOOKS[choice.kind];
  return (
    <StackScreen title={as === 'pdf' ? 'Make a book' : 'Export'}>
      {/* Each stage starts at its top. */}
      <ScrollBody key={stage.step}>
        {stage.step === 'start' && (
          <ExportForm choice={choice} onlyBook={as === 'pdf'} {...stage} />
        )}
        {stage.step === 'working' && (
          <Working
            icon={icon}
            title={working}
            detail={choice.label}
            useProgress={useExportStore}
            onCancel={closeExport}
          />
        )}
        {stage.step === 'missing' && <MissingPictures {...stage} />}
        {stage.step === 'ready' && <ExportReady {...stage} />}
      </ScrollBody>
    </StackScreen>
  );
}
