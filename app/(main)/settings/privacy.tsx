import {listPrivacyFacts} from '@/components/account/accountTexts';
import Explanation from '@/components/account/Explanation';
import PolicyLink from '@/components/account/PolicyLink';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import EncryptionSection from '@/components/encryption/EncryptionSection';
import LockSection from '@/components/lock/LockSection';
import {useKeyringStore} from '@/store/encryptionStore';

export default function PrivacyRoute() {
  const secrecy = useKeyringStore(state => state.secrecy);
  return (
    <StackScreen title="Privacy and lock">
      <ScrollBody>
        <LockSection />
        <EncryptionSection />
        {Object.entries(listPrivacyFacts(secrecy)).map(([label, points]) => (
          <Explanation key={label} label={label} points={points} />
        ))}
        <PolicyLink />
      </ScrollBody>
    </StackScreen>
  );
}
