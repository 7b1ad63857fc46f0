import {router} from 'expo-router';

import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {DORMANCY_GUIDANCE} from '@/constants/accountTexts';
import {useSessionStore} from '@/store/sessionStore';

export default function AccountSection() {
  const email = useSessionStore(state => state.account?.email);
  return (
    <Section label={`Account · ${email}`} note={DORMANCY_GUIDANCE}>
      <Row
        icon="logout"
        label="Sign out"
        onPress={() => router.navigate('/settings/sign-out')}
      />
      <Row
        danger
        icon="account-remove-outline"
        label="Delete account"
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </Section>
  );
}
