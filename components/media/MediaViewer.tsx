import {StatusBar} from 'expo-status-bar';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {FadeIn} from 'react-native-reanimated';
import {
  fitContainer,
  ResumableZoom,
  type PanGestureEvent,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import SafeArea from '@/components/common/SafeArea';
import type {EntrySet} from '@/domain/entrySet';
import type {Attachment} from '@/domain/records/schemas';
import {goBack} from '@/services/navigation';

import {DiscButton} from './Disc';
import {describeAttachment, FILL} from './looks';
import Pager from './Pager';
import SharePhotoButton from './SharePhotoButton';
import Slide from './Slide';
import ViewerCaption from './ViewerCaption';

const MAX_SCALE = 4;
const ZOOM_STEP = 2;
const SWIPE_DISTANCE = 60;
/** A drag that starts this near the foot of a video is for its own scrubber. */
const VIDEO_CONTROLS_HEIGHT = 96;

type Props = {
  attachments: readonly Attachment[];
  firstId?: string;
  /** Given if the attachments are those of a list of entries. */
  set?: EntrySet;
};

export default function MediaViewer({attachments, firstId, set}: Props) {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState({width: 0, height: 0});
  const [shownId, setShownId] = useState(firstId);
  const index = Math.max(
    0,
    attachments.findIndex(({id}) => id === shownId),
  );
  const shown = attachments[index];
  const isPhoto = shown.kind === 'photo';

  const show = (to: number) => setShownId((attachments[to] ?? shown).id);
  const zoomBy = (factor: number) =>
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  function followSwipe({translationX: x, translationY: y}: PanGestureEvent) {
    // Zoomed in, a drag moves the photo instead.
    if ((zoom.current?.getState().scale ?? 1) > 1) return;
    if (Math.hypot(x, y) < SWIPE_DISTANCE) return;
    if (Math.abs(x) > Math.abs(y)) show(index - Math.sign(x));
    else if (y > 0) goBack();
  }

  const videoSwipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({bottom: -VIDEO_CONTROLS_HEIGHT})
    .onEnd(followSwipe);

  const slide = (
    <Slide whole attachment={shown} fit="contain">
      <View
        accessible
        role="img"
        aria-label={describeAttachment(attachments, index)}
        className="absolute inset-0"
      />
    </Slide>
  );
  return (
    <SafeArea top bottom className="flex-1 bg-black">
      <StatusBar style="light" />
      <View className="flex-row items-center px-2 py-1">
        <DiscButton icon="close" label="Close" onPress={goBack} />
        <View className="flex-1" />
        {isPhoto && (
          <>
            <DiscButton
              icon="magnify-minus-outline"
              label="Zoom out"
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <DiscButton
              icon="magnify-plus-outline"
              label="Zoom in"
              onPress={() => zoomBy(ZOOM_STEP)}
            />
            <SharePhotoButton photo={shown} />
          </>
        )}
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({nativeEvent}) => setStage(nativeEvent.layout)}
      >
        <Animated.View
          key={shown.id}
          entering={FadeIn.duration(180)}
          style={FILL}
        >
          {isPhoto ? (
            <ResumableZoom
              ref={zoom}
              extendGestures
              maxScale={MAX_SCALE}
              panMode="friction"
              onPanEnd={followSwipe}
            >
              <View
                style={fitContainer(shown.width / shown.height || 1, stage)}
              >
                {slide}
              </View>
            </ResumableZoom>
          ) : (
            <GestureDetector gesture={videoSwipe}>
              <View collapsable={false} className="flex-1">
                {slide}
              </View>
            </GestureDetector>
          )}
        </Animated.View>
      </View>
      {set && <ViewerCaption entryId={shown.entryId} set={set} />}
      <View className="min-h-[52px] items-center justify-center">
        <Pager index={index} count={attachments.length} onChange={show} />
      </View>
    </SafeArea>
  );
}
