import {useEffect, useEffectEvent} from 'react';
import {Text, View} from 'react-native';

import Tap from '@/components/common/Tap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {useAccount} from '@/hooks/account/useAccount';

type Props = {still: boolean; onRetry(): void};

/** Says why the pins stand on bare ground, clear of the map's credits. */
export default function MapNotLoaded({still, onRetry}: Props) {
  const {presence} = useAccount();
  // Not while offline, since the pins are hidden for as long as a try lasts.
  const retryIfOnline = useEffectEvent(() => {
    if (presence.state.getState().online) onRetry();
  });
  useEffect(() => presence.onWake(() => retryIfOnline()), [presence]);

  const words = (
    <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} className="text-xs text-soft">
      {still ? 'No map' : 'Map not loaded\n'}
      {!still && <Text className="font-semibold text-accent">Retry</Text>}
    </Text>
  );
  return still ? (
    <View className="absolute left-2 right-7 top-1.5">{words}</View>
  ) : (
    <Tap
      className="absolute bottom-20 left-16 min-h-11 justify-center px-2"
      onPress={onRetry}
    >
      {words}
    </Tap>
  );
}
