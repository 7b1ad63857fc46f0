import Loading from '@/components/common/Loading';
import StackScreen from '@/components/common/StackScreen';
import DeletedList from '@/components/versions/DeletedList';
import {useRecentlyDeleted} from '@/hooks/versions/useRecentlyDeleted';
import {useSyncStore} from '@/store/syncStore';

export default function RecentlyDeletedRoute() {
  const items = useRecentlyDeleted();
  // Versions arrive first, so an entry still on its way would look deleted.
  const partial = useSyncStore(state => state.firstPull === 'running');

  return (
    <StackScreen title="Recently deleted">
      {items && !partial ? (
        <DeletedList items={items} />
      ) : (
        <Loading label={items && 'Waiting for the rest of your diary…'} />
      )}
    </StackScreen>
  );
}
