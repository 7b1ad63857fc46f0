import {View} from 'react-native';

import AccountBanner from '@/components/account/AccountBanner';
import BackupVerdict from '@/components/account/BackupVerdict';
import Button from '@/components/common/Button';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import ExportFirstButton from '@/components/transfer/ExportFirstButton';
import {useSignOut} from '@/hooks/account/useSignOut';
import {goBack} from '@/services/navigation';

export default function SignOutRoute() {
  const {onlyHere, backUp, leaving, leave} = useSignOut();
  return (
    <StackScreen title="Sign out">
      <ScrollBody>
        <BackupVerdict onlyHere={onlyHere} />
        {onlyHere === null && (
          <Button label="Sign out" busy={leaving} onPress={leave} />
        )}
        {onlyHere && (
          <>
            <AccountBanner />
            <View className="grow justify-end gap-3">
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
            </View>
          </>
        )}
      </ScrollBody>
    </StackScreen>
  );
}
