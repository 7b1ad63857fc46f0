import {router} from 'expo-router';
import {useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import Loading from '@/components/common/Loading';
import Sheet from '@/components/common/Sheet';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {useDiaryStore} from '@/store/diaryStore';

import GroupForm from './GroupForm';
import {groupLook} from './groupLook';

type Props = {
  chosenId?: string;
  /** It is for several entries, so no choice is marked. */
  unmarked?: boolean;
  /** A group that is not made unless it stays chosen. */
  suggestion?: {label: string; selected: boolean; onPress(): void};
  onChoose(id: string | null): void;
  onClose(): void;
};

export default function GroupPicker({
  chosenId,
  unmarked,
  suggestion,
  onChoose,
  onClose,
}: Props) {
  const groups = useDiaryStore(state => state.groups);
  const loading = useDiaryIsLoading();
  const [creating, setCreating] = useState(false);

  const choices = (
    <>
      <View
        role="group"
        aria-label="Groups"
        className="flex-row flex-wrap gap-x-1.5"
      >
        <Chip
          label="No group"
          selected={!chosenId && !unmarked && !suggestion?.selected}
          onPress={() => onChoose(null)}
        />
        {suggestion && (
          <Chip
            {...suggestion}
            onPress={() => {
              suggestion.onPress();
              onClose();
            }}
          />
        )}
        {groups.map(group => (
          <Chip
            key={group.id}
            {...groupLook(group)}
            selected={group.id === chosenId}
            onPress={() => onChoose(group.id)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-3">
        <Button
          look="plain"
          icon="plus"
          label="New group"
          onPress={() => setCreating(true)}
        />
        <Button
          look="link"
          label="Manage groups"
          onPress={() => {
            onClose();
            router.push('/settings/groups');
          }}
        />
      </View>
    </>
  );
  return (
    <Sheet title={creating ? 'New group' : 'Group'} onClose={onClose}>
      {creating ? (
        <GroupForm onSaved={onChoose} />
      ) : loading ? (
        <Loading />
      ) : (
        choices
      )}
    </Sheet>
  );
}
