import Card from '@/components/common/Card';
import {useSyncStore} from '@/store/syncStore';

import ConflictBanner from './ConflictBanner';
import DamageBanner from './DamageBanner';
import FirstPullProgress from './FirstPullProgress';

/** What the Map has to say about sync. Nothing, most of the time. */
export default function SyncBanners() {
  const fetching = useSyncStore(state =>
    Boolean(state.firstPullProgress?.total),
  );
  return (
    <>
      <DamageBanner />
      <ConflictBanner />
      {fetching && (
        <Card className="border border-divider px-4 py-3">
          <FirstPullProgress />
        </Card>
      )}
    </>
  );
}
