import {useState} from 'react';

import BottomBar from '@/components/common/BottomBar';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import GroupList from '@/components/groups/GroupList';
import {GROUP_ICON} from '@/components/groups/groupLook';
import GroupSheet from '@/components/groups/GroupSheet';
import NothingInDiary from '@/components/sync/NothingInDiary';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {useDiaryStore} from '@/store/diaryStore';

export default function GroupsRoute() {
  const groups = useDiaryStore(state => state.groups);
  const loading = useDiaryIsLoading();
  const [creating, setCreating] = useState(false);

  return (
    <StackScreen title="Groups">
      {groups.length ? (
        <GroupList groups={groups} />
      ) : (
        <ScrollBody aboveBar>
          {loading ? (
            <Loading />
          ) : (
            <NothingInDiary>
              <EmptyState
                icon={GROUP_ICON}
                title="No groups yet"
                hint="Gather the entries of a trip, a person or a pastime under one name."
              />
            </NothingInDiary>
          )}
        </ScrollBody>
      )}
      <BottomBar className="p-4">
        <Button
          icon="plus"
          label="New group"

          disabled={loading}
          onPress={() => setCreating(true)}
        />
      </BottomBar>
      {creating && <GroupSheet onClose={() => setCreating(false)} />}
    </StackScreen>
  );
}
