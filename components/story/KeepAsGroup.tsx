import {useNavigation} from 'expo-router';
import {useState} from 'react';

import ToggleRow from '@/components/common/ToggleRow';
import GroupForm from '@/components/groups/GroupForm';
import {setFields} from '@/domain/bulkEdits';
import type {EntrySet} from '@/domain/entrySet';
import {LIMITS} from '@/domain/limits';
import type {Story} from '@/domain/story/story';
import {formats} from '@/services/formats';
import {currentAccount} from '@/store/accountStore';
import {useDiaryStore} from '@/store/diaryStore';
import {notify, reportFailure} from '@/store/noticeStore';

type Props = {trip: EntrySet; story: Story; onDone(): void};

/** Makes a group of a trip's entries, and goes on as that group's story. */
export default function KeepAsGroup({trip, story, onDone}: Props) {
  // The story's own, since Undo may be pressed on another screen.
  const screen = useNavigation<{setParams(params: {of: EntrySet}): void}>();
  const groups = useDiaryStore(state => state.groups);
  const [takesAll, setTakesAll] = useState(true);
  const ungrouped = story.entries.filter(
    ({groupId}) => !groups.some(({id}) => id === groupId),
  );
  const elsewhere = story.entries.length - ungrouped.length;

  async function fill(groupId: string) {
    const {diary} = currentAccount();
    const taken = takesAll ? story.entries : ungrouped;
    const moved = await diary.editSeveral(
      taken.map(({id}) => id),
      setFields({groupId}),
    );
    async function undo() {
      // Or the story would close along with its group.
      screen.setParams({of: trip});
      await moved.undo?.();
      await diary.deleteGroups([groupId]);
    }

    screen.setParams({of: `group:${groupId}`});
    notify({
      message: 'Kept as a group.',
      action: {
        label: 'Undo',
        onPress: () => undo().catch(reportFailure('That was not undone.')),
      },
    });
  }

  return (
    <>
      {elsewhere > 0 && (
        <ToggleRow
          label={`Move ${formats.entries(elsewhere)} from other groups`}
          detail="An entry is in one group at a time."
          value={takesAll}
          onChange={setTakesAll}
        />
      )}
      <GroupForm
        suggestedName={story.title.slice(0, LIMITS.groupName)}
        onSaved={id => {
          onDone();
          fill(id).catch(
            reportFailure('The entries were not put in the group.'),
          );
        }}
      />
    </>
  );
}
