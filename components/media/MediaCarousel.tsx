import {useIsFocused} from 'expo-router';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
  type CarouselRenderItemInfo,
} from 'react-native-reanimated-carousel';

import Tap from '@/components/common/Tap';
import type {Attachment} from '@/domain/records/schemas';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {showMedia} from '@/services/navigation';

import {DiscButton} from './Disc';
import {describeAttachment, FILL, frameFor} from './looks';
import Pager from './Pager';
import Slide from './Slide';

/** As a share of a slide's width. */
const AT_REST = 0.03;

/** Leaves an upward swipe to the page. */
const sidewaysOnly = (pan: CarouselPanGesture) =>
  void pan.activeOffsetX([-10, 10]);

type Props = {attachments: readonly Attachment[]};

export default function MediaCarousel({attachments}: Props) {
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(0);
  const [playing, setPlaying] = useState(false);
  const set = useLinkedSet();
  const isFocused = useIsFocused();
  if (playing && !isFocused) setPlaying(false);

  function show(index: number) {
    if (index !== current) setPlaying(false);
    setCurrent(index);
  }

  function renderSlide({
    index,
    relativeProgress,
  }: CarouselRenderItemInfo<string>) {
    const item = attachments[index];
    const isCurrent = index === current;
    const isVideo = item.kind === 'video';
    function enlarge() {
      // The end of a swipe is not a tap.
      if (Math.abs(relativeProgress.get()) > AT_REST) return;
      showMedia(item, set);
    }
    return (
      <Slide
        attachment={item}
        fit="cover"
        whole={isCurrent && (playing || !isVideo)}
      >
        {isCurrent && !playing && (
          <Tap
            aria-label={`View ${describeAttachment(attachments, index)}`}
            className="absolute inset-0 active:bg-black/30"
            onPress={enlarge}
          />
        )}
        {isCurrent && !playing && isVideo && (
          <DiscButton
            icon="play"
            size={60}
            label="Play video"
            onPress={() => setPlaying(true)}
          />
        )}
      </Slide>
    );
  }

  return (
    <View
      className="max-h-[480px] w-full overflow-hidden rounded-card bg-rail"
      style={{aspectRatio: frameFor(attachments[0])}}
    >
      <Carousel
        ref={carousel}
        // Not the records: if one changed during a swipe, it would slide back.
        data={attachments.map(({id}) => id)}
        renderItem={renderSlide}
        renderWindowSize={3}
        loop={false}
        // 'page' slides back if the finger rests before it lifts.
        snapMode="nearest"
        snapMomentum={0.2}
        onConfigurePanGesture={sidewaysOnly}
        onProgressChange={progress => show(Math.round(progress))}
        style={FILL}
      />
      <View className="absolute right-1 top-1">
        <Pager
          index={current}
          count={attachments.length}
          // With 'nearest', an animation that starts at either end may be cancelled.
          onChange={index =>
            carousel.current?.scrollTo({index, animated: false})
          }
        />
      </View>
    </View>
  );
}
