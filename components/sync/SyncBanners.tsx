import Card from '@/components/common/Card';
import {useSyncStore} from '@/store/syncStore';

import ConflictBanner from './ConflictBanner';
import DamageBanner from './DamageBanner';
import FillingProgress from './FillingProgress';

/** What the Map has to say about sync. Nothing, most of the time. */
export default function SyncBanners() {
  const filling = useSyncStore(state => Boolean(state.filling?.total));
  return (
    <>
      <DamageBanner />
      <ConflictBanner />
      {filling && (
        <Card className="border border-divider px-4 py-3">
          <FillingProgress />
        </Card>
      )}
    </>
  );
}
