import {router} from 'expo-router';

import {DORMANCY_GUIDANCE} from '@/components/account/accountTexts';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {useAccountStore} from '@/store/accountStore';

export default function AccountSection() {
  const email = useAccountStore(state => state.account?.email);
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
