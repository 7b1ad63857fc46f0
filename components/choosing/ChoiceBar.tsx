import {useState} from 'react';
import {Text} from 'react-native';

import BottomBar from '@/components/common/BottomBar';
import Icon, {type IconName} from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {GROUP_ICON} from '@/components/groups/groupLook';
import GroupPicker from '@/components/groups/GroupPicker';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {setFields} from '@/domain/bulkEdits';
import {useAllChosen} from '@/hooks/choosing/useAllChosen';
import {useChoiceStore, useChosenCount} from '@/store/choiceStore';
import {selectGroup, useDiaryStore} from '@/store/diaryStore';

import {askToDeleteChosen, editChosen, showPlacing} from './bulkActions';
import MoreActions from './MoreActions';

type ActionProps = {icon: IconName; label: string; onPress(): void};

function Action({icon, label, onPress}: ActionProps) {
  const idle = useChoiceStore(({chosen, saving}) => saving || !chosen?.size);
  return (
    <Tap
      aria-label={label}
      disabled={idle}
      className="flex-1 items-center gap-1.5 pb-2 pt-3"
      onPress={() => onPress()}
    >
      <Icon name={icon} size={24} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-xs text-soft"
      >
        {label}
      </Text>
    </Tap>
  );
}

function moveTo(groupId: string | null) {
  const group = selectGroup(groupId)(useDiaryStore.getState());
  return editChosen(setFields({groupId}), entries =>
    group ? `Moved ${entries} to “${group.name}”.` : `Ungrouped ${entries}.`,
  );
}

/** What can be done to the chosen entries. It takes the tab bar's place. */
export default function ChoiceBar() {
  const count = useChosenCount();
  const starred = useAllChosen(entry => entry.starred);
  const [open, setOpen] = useState<'group' | 'more'>();
  const close = () => setOpen(undefined);

  return (
    <BottomBar ruled className="flex-row">
      <Action
        icon={GROUP_ICON}
        label="Group"
        onPress={() => setOpen('group')}
      />
      <Action icon="map-marker-outline" label="Place" onPress={showPlacing} />
      <Action
        icon={starred ? 'star' : 'star-outline'}
        label={starred ? 'Unstar' : 'Star'}
        onPress={() =>
          editChosen(
            setFields({starred: !starred}),
            entries => `${starred ? 'Unstarred' : 'Starred'} ${entries}.`,
          )
        }
      />
      <Action
        icon="trash-can-outline"
        label="Delete"
        onPress={() => askToDeleteChosen(count)}
      />
      <Action
        icon="dots-horizontal"
        label="More"
        onPress={() => setOpen('more')}
      />
      {open === 'group' && (
        <GroupPicker
          unmarked
          onChoose={groupId => {
            close();
            void moveTo(groupId);
          }}
          onClose={close}
        />
      )}
      {open === 'more' && <MoreActions onClose={close} />}
    </BottomBar>
  );
}
