import {memo, useState} from 'react';
import {Keyboard, View} from 'react-native';

import Badge from '@/components/common/Badge';
import Row from '@/components/common/Row';
import {selectGroup, useDiaryStore} from '@/store/diaryStore';
import {changeEntry} from '@/store/draftStore';

import {GROUP_ICON, groupLook} from './groupLook';
import GroupPicker from './GroupPicker';

type Props = {id: string; groupId: string | null};

/** The editor's choice of one group or none. */
export default memo(function GroupField({id, groupId}: Props) {
  const group = useDiaryStore(selectGroup(groupId));
  const [open, setOpen] = useState(false);
  return (
    <View className="rounded-xl bg-field px-3">
      <Row
        {...(group
          ? {leading: <Badge {...groupLook(group)} />}
          : {icon: GROUP_ICON})}
        label="Group"
        value={group?.name ?? 'None'}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <GroupPicker
          chosenId={group?.id}
          onChoose={chosen => {
            changeEntry(id, {groupId: chosen});
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
});
