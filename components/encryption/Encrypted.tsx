import AccountBanner from '@/components/account/AccountBanner';
import Explanation from '@/components/account/Explanation';
import Panel from '@/components/common/Panel';
import {useEncryptionStatus} from '@/store/encryptionStore';

import ConversionPanel from './ConversionPanel';
import {STILL_VISIBLE} from './encryptionTexts';
import OwnWords from './OwnWords';

/** For a device that holds the words. */
export default function Encrypted() {
  const status = useEncryptionStatus();
  return (
    <>
      <AccountBanner />
      {status === 'on' && (
        <Panel
          icon="shield-check-outline"
          title="Your backup is encrypted"
          detail="The server has confirmed that nothing readable is left. It opens only with your twelve words."
        />
      )}
      {(status === 'starting' || status === 'converting') && (
        <ConversionPanel />
      )}
      <OwnWords />
      <Explanation label="What the servers still see" points={STILL_VISIBLE} />
    </>
  );
}
