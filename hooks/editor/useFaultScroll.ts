import {useRef} from 'react';
import {Dimensions, type LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {checkDraft} from '@/domain/draft';
import {getDraft} from '@/store/draftStore';

/** The share of the screen that stays between the header and the foot. */
const IN_VIEW = 0.65;

/** Scrolls the editor to why a save was refused. */
export function useFaultScroll(id: string) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const wordsEnd = useRef(0);

  function measureWords({nativeEvent: {layout}}: LayoutChangeEvent) {
    wordsEnd.current = layout.y + layout.height;
  }

  function showFault() {
    const draft = getDraft(id);
    // Only the body's error stands below the words, however long they are.
    const end =
      draft && checkDraft(draft, Date.now()).body ? wordsEnd.current : 0;
    scroller.current?.scrollTo({
      y: Math.max(0, end - Dimensions.get('window').height * IN_VIEW),
    });
  }

  return {scroller, measureWords, showFault};
}
