import SafeArea from '@/components/common/SafeArea';
import ScrollBody from '@/components/common/ScrollBody';
import Wordmark from '@/components/common/Wordmark';
import AccountSection from '@/components/settings/AccountSection';
import ThemeSection from '@/components/settings/ThemeSection';

export default function SettingsRoute() {
  return (
    <SafeArea top className="flex-1 bg-wash">
      <ScrollBody aboveBar>
        <Wordmark />
        <ThemeSection />
        <AccountSection />
      </ScrollBody>
    </SafeArea>
  );
}
