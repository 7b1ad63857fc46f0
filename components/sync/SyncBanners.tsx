import {router} from 'expo-router';

import Banner from '@/components/common/Banner';
import Card from '@/components/common/Card';
import {useDiaryArrival} from '@/hooks/sync/useDiaryArrival';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {retrySync, useBackupAlarmStore, useSyncStore} from '@/store/syncStore';

import ConflictBanner from './ConflictBanner';
import DamageBanner from './DamageBanner';
import FirstPullProgress from './FirstPullProgress';

function ArrivalBanner() {
  const arrival = useDiaryArrival();
  const counted = useSyncStore(state =>
    Boolean(state.firstPullProgress?.total),
  );
  if (useDiaryIsLoading() || !arrival) return null;
  const {icon, title, hint, cause} = arrival;
  // The account's own banner asks for the words.
  if (cause === 'locked') return null;
  return (
    <>
      {counted && (
        <Card className="border border-divider px-4 py-3">
          <FirstPullProgress />
        </Card>
      )}
      {cause === 'failed' ? (
        <Banner
          icon={icon}
          message={`${title}. ${hint}`}
          action={{label: 'Try again', onPress: retrySync}}
        />
      ) : (
        !counted && <Banner icon={icon} message={`${title}…`} />
      )}
    </>
  );
}

function OverdueBanner() {
  const overdue = useBackupAlarmStore(state => state.overdue);
  // The account's own banner then says what to do.
  const halted = useSyncStore(state => state.halt !== null);
  if (!overdue || halted) return null;
  return (
    <Banner
      alert
      icon="cloud-alert-outline"
      message="Your backup has been failing for over a day."
      action={{label: 'See why', onPress: () => router.push('/settings/sync')}}
    />
  );
}

/** What the Map has to say about sync. Nothing, most of the time. */
export default function SyncBanners() {
  return (
    <>
      <DamageBanner />
      <ConflictBanner />
      <OverdueBanner />
      <ArrivalBanner />
    </>
  );
}
