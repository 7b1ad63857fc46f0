import AccountBanner from '@/components/account/AccountBanner';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import MediaSyncSection from '@/components/media/MediaSyncSection';
import BackedUpSection from '@/components/sync/BackedUpSection';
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
        <BackedUpSection />
        <MediaSyncSection />
      </ScrollBody>
    </StackScreen>
  );
}
