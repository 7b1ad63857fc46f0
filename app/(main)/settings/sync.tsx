import AccountBanner from '@/components/account/AccountBanner';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import MediaSyncSection from '@/components/media/MediaSyncSection';
import ConflictBanner from '@/components/sync/ConflictBanner';
import DamageBanner from '@/components/sync/DamageBanner';
import StuckSection from '@/components/sync/StuckSection';
import SyncSummary from '@/components/sync/SyncSummary';

export default function SyncRoute() {
  return (
    <StackScreen title="Sync">
      <ScrollBody>
        <AccountBanner />
        <DamageBanner />
        <ConflictBanner />
        <SyncSummary />
        <StuckSection />
        <MediaSyncSection />
      </ScrollBody>
    </StackScreen>
  );
}
