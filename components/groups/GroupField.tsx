import {useState, type ComponentProps} from 'react';
import {Keyboard, View} from 'react-native';

import Badge from '@/components/common/Badge';
import Row from '@/components/common/Row';
import {selectGroup, useDiaryStore} from '@/store/diaryStore';

import {GROUP_ICON, groupLook} from './groupLook';
import GroupPicker from './GroupPicker';

type Props = Pick<
  ComponentProps<typeof GroupPicker>,
  'suggestion' | 'onChoose'
> & {groupId: string | null};

/** A choice of one group or none. */
export default function GroupField({groupId, suggestion, onChoose}: Props) {
  const group = useDiaryStore(selectGroup(groupId));
  const [open, setOpen] = useState(false);
  return (
    <View className="rounded-xl bg-field px-3">
      <Row
        {...(group
          ? {leading: <Badge {...groupLook(group)} />}
          : {icon: GROUP_ICON})}
        label="Group"
        value={
          suggestion?.selected ? suggestion.label : (group?.name ?? 'None')
        }
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <GroupPicker
          chosenId={group?.id}
          suggestion={suggestion}
          onChoose={chosen => {
            onChoose(chosen);
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
