import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import ImportFlow from '@/components/transfer/ImportFlow';
import {useImport} from '@/hooks/useImport';

export default function TransferRoute() {
  const flow = useImport();
  return (
    <StackScreen title="Import and export">
      <ScrollBody>
        <ImportFlow {...flow} />
      </ScrollBody>
    </StackScreen>
  );
}
