import AccountBanner from '@/components/account/AccountBanner';
import PrivacyRow from '@/components/account/PrivacyRow';
import AreasRow from '@/components/areas/AreasRow';
import TotalsCard from '@/components/atlas/TotalsCard';
import SafeArea from '@/components/common/SafeArea';
import ScrollBody from '@/components/common/ScrollBody';
import Section from '@/components/common/Section';
import Wordmark from '@/components/common/Wordmark';
import GroupsRow from '@/components/groups/GroupsRow';
import PlaceCredit from '@/components/places/PlaceCredit';
import ReminderRow from '@/components/reminder/ReminderRow';
import AccountSection from '@/components/settings/AccountSection';
import ThemeSection from '@/components/settings/ThemeSection';
import SyncRow from '@/components/sync/SyncRow';
import TransferRow from '@/components/transfer/TransferRow';
import RecentlyDeletedRow from '@/components/versions/RecentlyDeletedRow';

export default function SettingsRoute() {
  return (
    <SafeArea top className="flex-1 bg-wash">
      <ScrollBody aboveBar>
        <Wordmark />
        <AccountBanner />
        <TotalsCard />
        <Section label="Diary">
          <ReminderRow />
          <GroupsRow />
          <AreasRow />
          <RecentlyDeletedRow />
        </Section>
        <Section label="Backup and privacy">
          <SyncRow />
          <TransferRow />
          <PrivacyRow />
        </Section>
        <ThemeSection />
        <AccountSection />
        <PlaceCredit />
      </ScrollBody>
    </SafeArea>
  );
}
