import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import Encrypted from '@/components/encryption/Encrypted';
import TurnOn from '@/components/encryption/TurnOn';
import Unlock from '@/components/encryption/Unlock';
import {COMPLETIONS_HEIGHT} from '@/components/encryption/WordsForm';
import {holdsKey} from '@/domain/encryption/stage';
import {useEncryptionStatus} from '@/store/encryptionStore';

export default function EncryptionRoute() {
  const status = useEncryptionStatus();
  return (
    <StackScreen title="Backup encryption">
      <ScrollBody keyboardBar={COMPLETIONS_HEIGHT}>
        {status === 'unknown' && <Loading label="Opening your diary…" />}
        {status === 'off' && <TurnOn />}
        {status === 'locked' && <Unlock />}
        {holdsKey(status) && <Encrypted />}
      </ScrollBody>
    </StackScreen>
  );
}
