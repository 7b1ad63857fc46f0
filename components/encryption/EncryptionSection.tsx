import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {useEncryptionStatus} from '@/store/encryptionStore';

import {showEncryption} from './showEncryption';

const STATUS_LABELS = {
  unknown: undefined,
  off: undefined,
  starting: 'Encrypting…',
  converting: 'Encrypting…',
  on: 'On',
  undone: 'Needs attention',
  locked: 'Needs your words',
};

export default function EncryptionSection() {
  const statusLabel = STATUS_LABELS[useEncryptionStatus()];
  return (
    <Section note="Seals your backup with twelve words that only you hold.">
      <Row
        icon="shield-lock-outline"
        label={statusLabel ? 'Backup encryption' : 'Encrypt my backup'}
        value={statusLabel}
        onPress={showEncryption}
      />
    </Section>
  );
}
