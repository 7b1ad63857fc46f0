import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import ImportFlow from '@/components/transfer/ImportFlow';
import {useImport} from '@/hooks/transfer/useImport';

export default function TransferRoute() {
  const flow = useImport();
  return (
    <StackScreen title="Import and export">
      {/* Each stage starts at its top. */}
      <ScrollBody
        key={flow.stage.step === 'choosing' ? 'start' : flow.stage.step}
      >
        <ImportFlow {...flow} />
      </ScrollBody>
    </StackScreen>
  );
}
