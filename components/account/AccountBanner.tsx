import Banner from '@/components/common/Banner';
import {useSignIn} from '@/hooks/account/useSignIn';
import {useBusy} from '@/hooks/common/useBusy';
import {backUpAgain} from '@/services/account/backup';
import {currentAccount} from '@/store/accountStore';
import {useSyncStore} from '@/store/syncStore';

/** Says what the diarist must do before the diary can be backed up again. */
export default function AccountBanner() {
  const halt = useSyncStore(state => state.halt);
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
