import {PRIVACY_FACTS} from '@/components/account/accountTexts';
import Explanation from '@/components/account/Explanation';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import LockSection from '@/components/lock/LockSection';

export default function PrivacyRoute() {
  return (
    <StackScreen title="Privacy and lock">
      <ScrollBody>
        <LockSection />
        {Object.entries(PRIVACY_FACTS).map(([label, points]) => (
          <Explanation key={label} label={label} points={points} />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
