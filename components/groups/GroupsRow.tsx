import {router} from 'expo-router';

import Row from '@/components/common/Row';
import {formats} from '@/services/formats';
import {useDiaryStore} from '@/store/diaryStore';

import {GROUP_ICON} from './groupLook';

export default function GroupsRow() {
  const count = useDiaryStore(state => state.groups.length);
  return (
    <Row
      icon={GROUP_ICON}
      label="Groups"
      value={count ? formats.number(count) : undefined}
      onPress={() => router.push('/settings/groups')}
    />
  );
}
