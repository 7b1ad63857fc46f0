import {useEffect} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Emblem from '@/components/common/Emblem';
import SafeArea from '@/components/common/SafeArea';
import ThemeScope from '@/components/common/ThemeScope';
import Wordmark from '@/components/common/Wordmark';
import {announce} from '@/hooks/common/useAnnouncement';
import {unlock, useLockStore} from '@/store/lockStore';

const REFUSAL = 'Still locked. Try again.';

export default function LockScreen() {
  const locked = useLockStore(state => state.locked);
  const refused = useLockStore(state => state.refused);
  useEffect(() => {
    if (refused) announce(REFUSAL);
  }, [refused]);
  return (
    <ThemeScope>
      <SafeArea top bottom className="flex-1 bg-paper">
        <View className="flex-1 items-center justify-end gap-3">
          <Emblem icon="lock-outline" />
          <Wordmark />
        </View>
        <View className="flex-1 justify-between px-4 pb-4 pt-1">
          {locked && (
            <>
              <Text role="status" className="text-center text-body text-soft">
                {refused ? REFUSAL : 'Your diary is locked.'}
              </Text>
              <Button
                label="Unlock"
                icon="lock-open-variant-outline"
                onPress={unlock}
              />
            </>
          )}
        </View>
      </SafeArea>
    </ThemeScope>
  );
}
