import Banner from '@/components/common/Banner';
import {showEncryption} from '@/components/encryption/showEncryption';
import {useSignIn} from '@/hooks/account/useSignIn';
import {useBusy} from '@/hooks/common/useBusy';
import {backUpAgain} from '@/services/account/backup';
import {currentAccount} from '@/store/accountStore';
import {encryptAgain, useEncryptionStatus} from '@/store/encryptionStore';
import {useSyncStore} from '@/store/syncStore';

/** Says what the diarist must do before the diary can be backed up again. */
export default function AccountBanner() {
  const halt = useSyncStore(state => state.halt);
  const encryption = useEncryptionStatus();
  const signIn = useSignIn();
  const [backingUp, backUp] = useBusy(() => backUpAgain(currentAccount()));

  if (halt === 'session-invalid')
    return (
      <Banner
        alert
        icon="account-alert-outline"
        message={
          signIn.failure ??
          'Your session has ended. Your diary is safe here, but is not being backed up.'
        }
        action={{
          label: signIn.busy ? 'Signing in…' : 'Sign in again',
          onPress: signIn.start,
        }}
      />
    );
  if (encryption === 'locked')
    return (
      <Banner
        icon="key-outline"
        message="Your backup is encrypted. This device needs your twelve words to sync."
        action={{label: 'Enter my words', onPress: showEncryption}}
      />
    );
  if (encryption === 'undone')
    return (
      <Banner
        alert
        icon="shield-alert-outline"
        message="The server has gone back to a backup from before encryption. Your diary is safe here."
        action={{label: 'Encrypt it again', onPress: encryptAgain}}
      />
    );
  if (halt === 'diary-removed')
    return (
      <Banner
        alert
        icon="cloud-off-outline"
        message="Your diary is no longer on the server. This device still has it."
        action={{
          label: backingUp ? 'Backing up…' : 'Back it up again',
          onPress: backUp,
        }}
      />
    );
  return null;
}
