import {router} from 'expo-router';

import Row from '@/components/common/Row';
import {joinWithDots} from '@/domain/text';
import {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {formats} from '@/services/formats';
import {useUploadStore} from '@/store/uploadStore';

import {describeSync, SYNC_LOOKS} from './describeSync';

export default function SyncRow() {
  const sync = useSyncStatus();
  const files = useUploadStore(state => state.waiting + state.failed);
  const {icon, label} = SYNC_LOOKS[sync.status];
  return (
    <Row
      icon={icon}
      label="Sync"
      value={label}
      detail={joinWithDots(
        describeSync(sync),
        files > 0 && `${formats.count(files, 'file')} to upload`,
      )}
      onPress={() => router.push('/settings/sync')}
    />
  );
}
