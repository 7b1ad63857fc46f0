import {router} from 'expo-router';

import Row from '@/components/common/Row';

export default function PrivacyRow() {
  return (
    <Row
      icon="lock-outline"
      label="Privacy and lock"
      onPress={() => router.navigate('/settings/privacy')}
    />
  );
}
