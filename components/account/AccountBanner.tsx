import Banner from '@/components/common/Banner';
import {useSignIn} from '@/hooks/useSignIn';
import {uploadAllMediaAgain} from '@/store/media/mediaSession';
import {reportFailure} from '@/store/noticeStore';
import {backUpAgain} from '@/store/sync';
import {useSyncStore} from '@/store/syncStore';

const backUpWithMedia = () =>
  backUpAgain()
    .then(uploadAllMediaAgain)
    .catch(reportFailure('Some photos or videos were not backed up.'));

/** Says what the diarist must do before the diary can be backed up again. */
export default function AccountBanner() {
  const halt = useSyncStore(state => state.halt);
  const {busy, failure, start} = useSignIn();

  if (halt === 'session-invalid')
    return (
      <Banner
        alert
        icon="account-alert-outline"
        message={
          failure ??
          'Your session has ended. Your diary is safe here, but is not being backed up.'
        }
        action={{label: busy ? 'Signing in…' : 'Sign in again', onPress: start}}
      />
    );
  if (halt === 'diary-removed')
    return (
      <Banner
        alert
        icon="cloud-off-outline"
        message="Your diary is no longer on the server. This device still has it."
        action={{label: 'Back it up again', onPress: backUpWithMedia}}
      />
    );
  return null;
}
