import {useEffect, type ReactNode} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISTANCE = 32;
const TIMING = {duration: 200, easing: Easing.out(Easing.cubic)};

/** Lifts its content into place as it appears, unless motion is reduced. */
export default function Rise({children}: {children: ReactNode}) {
  const below = useSharedValue(useReducedMotion() ? 0 : DISTANCE);
  useEffect(() => below.set(withTiming(0, TIMING)), [below]);
  const lifted = useAnimatedStyle(() => ({
    transform: [{translateY: below.get()}],
  }));
  return (
    <Animated.View style={[{flexShrink: 1}, lifted]}>{children}</Animated.View>
  );
}
