import {router} from 'expo-router';

import Row from '@/components/common/Row';
import {useImportStore} from '@/store/importStore';

export default function TransferRow() {
  const value = useImportStore(({stage: {step}}) =>
    step === 'importing'
      ? 'Importing…'
      : step === 'receipt'
        ? 'See receipt'
        : '',
  );
  return (
    <Row
      icon="swap-vertical"
      label="Import and export"
      value={value}
      onPress={() => router.navigate('/settings/transfer')}
    />
  );
}
