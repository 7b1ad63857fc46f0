import {Text, View} from 'react-native';

import Badge from '@/components/common/Badge';
import Row from '@/components/common/Row';
import type {Group} from '@/domain/records/schemas';
import {useDiaryStore} from '@/store/diaryStore';

import {mergeGroup} from './groupActions';
import {groupLook} from './groupLook';

type Props = {group: Group; onChosen(): void};

/** The groups that this one can be merged into. */
export default function MergeChoices({group, onChosen}: Props) {
  const groups = useDiaryStore(state => state.groups);
  return (
    <View>
      <Text className="pb-2 text-label text-soft">
        Its entries move to the group that you choose, and “{group.name}” is
        deleted.
      </Text>
      {groups
        .filter(({id}) => id !== group.id)
        .map(other => (
          <Row
            key={other.id}
            leading={<Badge {...groupLook(other)} />}
            label={other.name}
            onPress={() => {
              onChosen();
              void mergeGroup(group, other);
            }}
          />
        ))}
    </View>
  );
}
