import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import IconButton from '@/components/common/IconButton';

const SWIPE_PX = 20;

type Props = {onStep(by: -1 | 1): void};

export function StepButtons({unit, onStep}: Props & {unit: string}) {
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </>
  );
}

/** Days to choose from, which a sideways swipe steps through as the buttons do. */
export function SwipedDays({onStep, children}: Props & {children: ReactNode}) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_PX, SWIPE_PX])
    .failOffsetY([-SWIPE_PX, SWIPE_PX])
    .onEnd(({translationX}, finished) => {
      if (finished && Math.abs(translationX) > SWIPE_PX)
        onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        role="radiogroup"
        aria-label="Day"
        className="px-1.5 pb-1.5"
      >
        {children}
      </View>
    </GestureDetector>
  );
}
