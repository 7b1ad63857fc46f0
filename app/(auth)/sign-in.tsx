import {Text, View} from 'react-native';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import KeepClear from '@/components/common/KeepClear';
import SafeArea from '@/components/common/SafeArea';
import ScrollBody from '@/components/common/ScrollBody';
import Wordmark from '@/components/common/Wordmark';
import MapDrawing from '@/components/signIn/MapDrawing';
import {useSignIn} from '@/hooks/account/useSignIn';

export default function SignInRoute() {
  const {busy, failure, start} = useSignIn();
  return (
    <SafeArea top className="flex-1 bg-paper">
      <ScrollBody>
        <MapDrawing />
        <KeepClear className="-mb-4 -mt-1 gap-4 pb-4 pt-1">
          <View className="gap-1 py-2">
            <Wordmark />
            <Text className="text-body text-soft">
              A private diary on a map. Write where it happened, and find it
              there years later.
            </Text>
          </View>
          {failure && <Banner alert message={failure} />}
          <Button
            label="Continue with Google"
            icon="google"
            busy={busy}
            onPress={start}
          />
          <Text className="text-center text-caption text-soft">
            Your diary is never shared with other people. Inkmile keeps your
            email address to back it up, and collects no analytics.
          </Text>
        </KeepClear>
      </ScrollBody>
    </SafeArea>
  );
}
