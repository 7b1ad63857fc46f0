import {useId} from 'react';
import type {GestureResponderEvent} from 'react-native';

const DOUBLE_TAP_MS = 350;
const FINGER_RADIUS = 24;

let lastTap = {control: '', x: NaN, y: NaN, at: NaN};

type OnPress = (event: GestureResponderEvent) => void;

/**
 * The first half of a double tap often opens a screen or removes a row. This
 * drops the second half if it lands on a control that has slid under the finger.
 */
export function useTapGuard(onPress: OnPress | null | undefined): OnPress {
  const control = useId();
  return event => {
    // A press by a keyboard or a screen reader has no position.
    const {
      pageX: x = NaN,
      pageY: y = NaN,
      timestamp,
    } = event?.nativeEvent ?? {};
    // The touch's own time, since opening a screen can hold up its delivery.
    const at = timestamp ?? event?.timeStamp;
    const isSecondHalf =
      Math.abs(at - lastTap.at) < DOUBLE_TAP_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) < FINGER_RADIUS;
    if (isSecondHalf && control !== lastTap.control) return;
    lastTap = {control, x, y, at};
    onPress?.(event);
  };
}
