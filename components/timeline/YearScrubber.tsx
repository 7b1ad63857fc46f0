import {useRef, useState} from 'react';
import {Text, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import Chip from '@/components/common/Chip';
import Icon from '@/components/common/Icon';
import Sheet from '@/components/common/Sheet';
import Tap from '@/components/common/Tap';
import {SHADOWS} from '@/constants/theme';
import {haptics} from '@/services/haptics';

export const SCRUBBER_SIZE = {width: 76, height: 44};

/** As far as the year can grow within the handle. */
const TEXT_SCALE = 1.2;
const DRAG_FROM = 4;
const GLIDE = {duration: 120};

type Props = {
  /** Newest first. */
  years: string[];
  year?: string;
  /** The list has been still for a while, so the handle steps aside. */
  resting: boolean;
  onChoose(year: string): void;
};

/** A handle at a list's edge. Drag it through the years, or tap it to pick one. */
export default function YearScrubber({
  years,
  year = '',
  resting,
  onChoose,
}: Props) {
  const [track, setTrack] = useState(0);
  const [drag, setDrag] = useState<{from: number; to: number}>();
  const [picking, setPicking] = useState(false);
  // A browser also takes the end of a drag for a click.
  const dragged = useRef(false);
  const last = years.length - 1;
  const step = Math.min(SCRUBBER_SIZE.height, track / last);
  const rank = drag?.to ?? Math.max(0, years.indexOf(year));
  const from = drag?.from ?? rank;
  const rankAfter = (distance: number) =>
    Math.min(last, Math.max(0, from + Math.round(distance / step)));

  const top = rank * step;
  const position = useAnimatedStyle(
    () => ({transform: [{translateY: withTiming(top, GLIDE)}]}),
    [top],
  );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_FROM, DRAG_FROM])
    .onBegin(() => (dragged.current = false))
    .onStart(() => (dragged.current = true))
    .onUpdate(({translationY}) => {
      const to = rankAfter(translationY);
      if (to === drag?.to) return;
      haptics.select();
      setDrag({from, to});
    })
    .onEnd(({translationY}) => onChoose(years[rankAfter(translationY)]))
    .onFinalize(() => setDrag(undefined));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-y-1 right-1"
      onLayout={({nativeEvent: {layout}}) =>
        setTrack(Math.max(1, layout.height - SCRUBBER_SIZE.height))
      }
    >
      <GestureDetector gesture={pan}>
        <Animated.View
          style={[
            SCRUBBER_SIZE,
            position,
            resting && !drag && {display: 'none'},
          ]}
        >
          <Tap
            aria-label={`${years[rank]} · Go to another year`}
            className="items-end justify-center"
            onPress={() => setPicking(!dragged.current)}
          >
            <View
              className="h-8 flex-row items-center gap-0.5 rounded-full border border-rail bg-raised pl-3 pr-1.5"
              style={SHADOWS.floating}
            >
              <Text
                maxFontSizeMultiplier={TEXT_SCALE}
                className="text-caption font-bold text-ink"
              >
                {years[rank]}
              </Text>
              <Icon name="unfold-more-horizontal" size={17} tone="soft" />
            </View>
          </Tap>
          {/* The finger hides the handle. */}
          {drag && (
            <View
              className="absolute right-24 h-11 w-24 items-center justify-center rounded-full bg-action"
              style={SHADOWS.floating}
            >
              <Text
                maxFontSizeMultiplier={TEXT_SCALE}
                className="text-heading font-bold text-onAction"
              >
                {years[rank]}
              </Text>
            </View>
          )}
        </Animated.View>
      </GestureDetector>
      {picking && (
        <Sheet title="Go to a year" onClose={() => setPicking(false)}>
          <View className="flex-row flex-wrap gap-x-1.5">
            {years.map(each => (
              <Chip
                key={each}
                label={each}
                selected={each === years[rank]}
                onPress={() => {
                  setPicking(false);
                  onChoose(each);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
