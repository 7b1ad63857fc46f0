import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import ExportFirstButton from '@/components/transfer/ExportFirstButton';
import {useSignOut} from '@/hooks/account/useSignOut';
import {goBack} from '@/services/navigation';

import AccountBanner from './AccountBanner';
import BackupVerdict from './BackupVerdict';

export default function SignOutChoices() {
  const {onlyHere, backUp, leaving, leave} = useSignOut();
  return (
    <>
      <BackupVerdict onlyHere={onlyHere} />
      {onlyHere === null && (
        <PageActions>
          <Button label="Sign out" busy={leaving} onPress={leave} />
        </PageActions>
      )}
      {onlyHere && (
        <>
          <AccountBanner />
          <PageActions>
            <Button
              look="plain"
              icon="cloud-upload-outline"
              label="Try backing up again"
              onPress={backUp}
            />
            <ExportFirstButton />
            <Button
              look="danger"
              label="Sign out anyway"
              busy={leaving}
              onPress={leave}
            />
            <Button label="Stay signed in" onPress={goBack} />
          </PageActions>
        </>
      )}
    </>
  );
}
