import {useState} from 'react';

import IconButton from '@/components/common/IconButton';
import GroupSheet from '@/components/groups/GroupSheet';
import type {EntrySet} from '@/domain/entrySet';
import {useDiaryStore} from '@/store/diaryStore';

/** Nothing, unless the story is a group's. */
export default function EditGroupButton({set}: {set: EntrySet}) {
  const [editing, setEditing] = useState(false);
  const group = useDiaryStore(({groups}) =>
    groups.find(({id}) => set === `group:${id}`),
  );
  if (!group) return null;
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit group"
        onPress={() => setEditing(true)}
      />
      {editing && (
        <GroupSheet group={group} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
