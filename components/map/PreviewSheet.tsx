import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import {type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import KeepClear from '@/components/common/KeepClear';
import SheetHeader from '@/components/common/SheetHeader';
import Tap from '@/components/common/Tap';
import EntryCard from '@/components/entry/EntryCard';
import EntryList from '@/components/timeline/EntryList';
import {SHADOWS} from '@/constants/theme';
import type {Timeline} from '@/domain/timeline';
import {useAndroidBack} from '@/hooks/common/useAndroidBack';
import {formats} from '@/services/formats';

const HANDLE_HEIGHT = 24;
/** Of the screen's height, which leaves the middle of the map in view. */
const LIST_SHARE = 0.4;

// The library's own ground and handle announce themselves as sliders.
function Ground() {
  return (
    <View
      className="absolute inset-0 rounded-t-sheet bg-wash"
      style={SHADOWS.floating}
    />
  );
}

function Handle() {
  const {close} = useBottomSheet();
  return (
    <Tap
      aria-label="Close preview"
      onPress={() => close()}
      className="-mb-5 w-1/2 items-center self-center pt-2.5"
    >
      <View className="h-1 w-10 rounded-full bg-soft opacity-50" />
    </Tap>
  );
}

// The sheet has no height until it opens, and a list without one draws every row.
function ClusterList({entries, height}: {entries: Timeline; height: number}) {
  const {close} = useBottomSheet();
  return (
    <KeepClear className="shrink" style={{height}}>
      <SheetHeader
        title={`${formats.entries(entries.length)} here`}
        onClose={() => close()}
      />
      <EntryList
        aboveBar
        entries={entries}
        subject={entries[0].id}
        renderScrollComponent={useBottomSheetScrollableCreator()}
      />
    </KeepClear>
  );
}

type Props = {
  entries: Timeline;
  /** For a lone entry. A list's entries keep to that list. */
  onOpen(id: string): void;
  onClose(): void;
  /** Laid over what the sheet leaves of the map. */
  children?: ReactNode;
};

/** One entry's card, or a list of those that share a spot. */
export default function PreviewSheet({
  entries,
  onOpen,
  onClose,
  children,
}: Props) {
  const top = useSharedValue(0);
  const above = useAnimatedStyle(() => ({height: top.value}));
  const listHeight = useWindowDimensions().height * LIST_SHARE;
  const isOne = entries.length === 1;

  useAndroidBack(onClose);

  return (
    <>
      <View className="absolute inset-0" pointerEvents="box-none">
        <Animated.View style={above} pointerEvents="box-none">
          {children}
        </Animated.View>
      </View>
      <BottomSheet
        key={String(isOne)}
        accessible={false}
        accessibilityRole="summary"
        accessibilityLabel="Preview"
        enablePanDownToClose
        enableDynamicSizing={isOne}
        snapPoints={isOne ? undefined : [listHeight + HANDLE_HEIGHT]}
        animatedPosition={top}
        backgroundComponent={Ground}
        handleComponent={Handle}
        onClose={onClose}
      >
        {isOne ? (
          <BottomSheetScrollView>
            <KeepClear className="px-4 pb-4">
              <EntryCard entry={entries[0]} onPress={onOpen} />
            </KeepClear>
          </BottomSheetScrollView>
        ) : (
          <ClusterList entries={entries} height={listHeight} />
        )}
      </BottomSheet>
    </>
  );
}
