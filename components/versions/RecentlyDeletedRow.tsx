import {router} from 'expo-router';

import Row from '@/components/common/Row';

export default function RecentlyDeletedRow() {
  return (
    <Row
      icon="trash-can-outline"
      label="Recently deleted"
      onPress={() => router.push('/settings/recently-deleted')}
    />
  );
}
