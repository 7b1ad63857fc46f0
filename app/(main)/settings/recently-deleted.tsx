import Button from '@/components/common/Button';
import Loading from '@/components/common/Loading';
import StackScreen from '@/components/common/StackScreen';
import DeletedList from '@/components/versions/DeletedList';
import {askToDeleteForGood} from '@/components/versions/versionActions';
import {useRecentlyDeleted} from '@/hooks/versions/useRecentlyDeleted';
import {useSyncStore} from '@/store/syncStore';

export default function RecentlyDeletedRoute() {
  const items = useRecentlyDeleted();
  // Versions arrive first, so an entry still on its way would look deleted.
  const partial = useSyncStore(state => state.firstPull === 'running');

  return (
    <StackScreen
      title="Recently deleted"
      actions={
        items?.length && !partial ? (
          <Button
            look="link"
            label="Empty"
            className="mr-2"
            onPress={() => askToDeleteForGood(items)}
          />
        ) : null
      }
    >
      {items && !partial ? (
        <DeletedList items={items} />
      ) : (
        <Loading label={items && 'Waiting for the rest of your diary…'} />
      )}
    </StackScreen>
  );
}
