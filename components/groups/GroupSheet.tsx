import {useState} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import type {Group} from '@/domain/records/schemas';
import {useDiaryStore} from '@/store/diaryStore';

import {askToDeleteGroup, moveGroup} from './groupActions';
import GroupForm from './GroupForm';
import MergeChoices from './MergeChoices';

type Props = {
  /** None for a new group. */
  group?: Group;
  onClose(): void;
};

export default function GroupSheet({group, onClose}: Props) {
  const groups = useDiaryStore(state => state.groups);
  const position = groups.findIndex(({id}) => id === group?.id);
  const [merging, setMerging] = useState(false);
  if (group && merging)
    return (
      <Sheet title="Merge into" onClose={onClose}>
        <MergeChoices group={group} onChosen={onClose} />
      </Sheet>
    );
  return (
    <Sheet title={group ? 'Edit group' : 'New group'} onClose={onClose}>
      <GroupForm group={group} onSaved={onClose} />
      {group && (
        <View className="mt-1 border-t border-divider pt-1">
          <Row
            icon="swap-vertical"
            label={`Position ${position + 1} of ${groups.length}`}
          >
            <IconButton
              icon="arrow-up"
              label="Move up"
              disabled={position === 0}
              onPress={() => moveGroup(group.id, position - 1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              disabled={position === groups.length - 1}
              onPress={() => moveGroup(group.id, position + 1)}
            />
          </Row>
          {groups.length > 1 && (
            <Row
              icon="call-merge"
              label="Merge into another group"
              onPress={() => setMerging(true)}
            />
          )}
          <Row
            danger
            icon="trash-can-outline"
            label="Delete group"
            onPress={() => {
              onClose();
              void askToDeleteGroup(group);
            }}
          />
        </View>
      )}
    </Sheet>
  );
}
