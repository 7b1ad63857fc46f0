import {useEffect, type ReactNode} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {FILL} from '@/components/media/looks';

const FADE = {duration: 500};
const DRIFT = {duration: 7000, easing: Easing.out(Easing.quad)};
const FIRST_SCALE = 1.08;

type Props = {shown: boolean; children: ReactNode};

/** Fades a picture in, and draws slowly back from it. With reduced motion, it cuts. */
export default function Dissolve({shown, children}: Props) {
  const opacity = useSharedValue(0);
  const scale = useSharedValue(FIRST_SCALE);
  useEffect(() => {
    opacity.set(withTiming(shown ? 1 : 0, FADE));
    if (shown) scale.set(withTiming(1, DRIFT));
  }, [shown, opacity, scale]);
  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{scale: scale.get()}],
  }));
  return <Animated.View style={[FILL, style]}>{children}</Animated.View>;
}
