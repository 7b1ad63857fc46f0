import {describeSelection} from '@/components/atlas/describeAtlas';
import SelectedEntries from '@/components/atlas/SelectedEntries';
import Loading from '@/components/common/Loading';
import StackScreen from '@/components/common/StackScreen';
import {useAtlas, useSelection} from '@/hooks/atlas/useAtlas';

export default function AtlasEntriesRoute() {
  const atlas = useAtlas();
  const selection = useSelection();
  return (
    <StackScreen title={atlas ? describeSelection(atlas, selection) : 'Atlas'}>
      {atlas ? (
        <SelectedEntries atlas={atlas} selection={selection} />
      ) : (
        <Loading />
      )}
    </StackScreen>
  );
}
