import {useLocalSearchParams} from 'expo-router';

import EmptyState from '@/components/common/EmptyState';
import IconButton from '@/components/common/IconButton';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import EntryPage from '@/components/entry/EntryPage';
import EntrySteps from '@/components/timeline/EntrySteps';
import {useEntryDetail} from '@/hooks/entry/useEntryDetail';
import {showPostcard} from '@/services/navigation';
import {toggleEntryFlag} from '@/store/diaryStore';

export default function EntryRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const {entry, loading, edit, remove} = useEntryDetail(id);

  if (!entry)
    return (
      <StackScreen paper title="Entry">
        {loading ? (
          <Loading />
        ) : (
          <ScrollBody>
            <EmptyState
              icon="text-box-remove-outline"
              title="This entry is not in your diary"
              hint="If it was deleted, look under Recently deleted in Settings."
            />
          </ScrollBody>
        )}
      </StackScreen>
    );

  const actions = (
    <>
      <IconButton
        icon={entry.starred ? 'star' : 'star-outline'}
        tone={entry.starred ? 'accent' : 'ink'}
        label={entry.starred ? 'Remove star' : 'Star'}
        onPress={() => toggleEntryFlag(id, 'starred')}
      />
      <IconButton
        icon="export-variant"
        label="Share"
        onPress={() => showPostcard({entry: id})}
      />
      <IconButton icon="pencil-outline" label="Edit" onPress={edit} />
    </>
  );
  return (
    <StackScreen paper title="Entry" actions={actions}>
      <EntryPage key={id} entry={entry} onDelete={remove} />
      <EntrySteps entry={entry} />
    </StackScreen>
  );
}
