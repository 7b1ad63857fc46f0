import {router} from 'expo-router';

import Button from '@/components/common/Button';

export default function ExportFirstButton() {
  return (
    <Button
      look="plain"
      icon="export-variant"
      label="Export my diary first"
      onPress={() => router.navigate('/settings/export')}
    />
  );
}
