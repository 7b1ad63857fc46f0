import {useEffect, useEffectEvent} from 'react';
import {Text} from 'react-native';

import FloatingBar from '@/components/common/FloatingBar';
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

  if (still)
    return (
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="absolute left-2 right-7 top-1.5 text-xs text-soft"
      >
        No map
      </Text>
    );
  return (
    <Tap
      className="absolute bottom-20 max-w-[58%] self-center justify-center"
      onPress={onRetry}
    >
      <FloatingBar className="px-3.5 py-2">
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-center text-caption text-soft"
        >
          Map not loaded ·{' '}
          <Text className="font-semibold text-accent">Retry</Text>
        </Text>
      </FloatingBar>
    </Tap>
  );
}
