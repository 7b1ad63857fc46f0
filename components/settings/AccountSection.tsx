import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {reportFailure} from '@/store/noticeStore';
import {signOut} from '@/store/session';
import {useSessionStore} from '@/store/sessionStore';

export default function AccountSection() {
  const email = useSessionStore(state => state.account?.email);
  return (
    <Section label={`Account · ${email}`}>
      <Row
        icon="logout"
        label="Sign out"
        onPress={() => signOut().catch(reportFailure('Signing out failed.'))}
      />
    </Section>
  );
}
