import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '@/hooks/common/useAnnouncement';
import {SchemeOverride, useScheme} from '@/hooks/common/useTheme';
import {useClearance} from '@/store/clearanceStore';
import {notify, useNoticeStore, type Notice} from '@/store/noticeStore';

import Banner from './Banner';
import Bar from './Bar';
import KeepClear from './KeepClear';
import ThemeScope from './ThemeScope';

const SHOWN_MS = 8000;
/** Time to hear it, and to find its Undo. */
const SPOKEN_MS = 60_000;

const dismiss = () => notify(null);

function useShownMs() {
  const [isSpoken, setSpoken] = useState(false);
  useEffect(() => {
    // A browser always says yes.
    if (Platform.OS !== 'web')
      void AccessibilityInfo.isScreenReaderEnabled().then(setSpoken);
  }, []);
  return isSpoken ? SPOKEN_MS : SHOWN_MS;
}

function FloatingNotice({notice}: {notice: Notice}) {
  const {alert, message, action} = notice;
  const {top, bottom} = useSafeAreaInsets();
  const bar = useClearance('bar');
  const controls = useClearance('controls');
  const shownMs = useShownMs();
  // An alert announces itself.
  useAnnouncement(alert ? null : message);

  useEffect(() => {
    // A failure stays until it has been read.
    if (alert) return;
    const timer = setTimeout(dismiss, shownMs);
    return () => clearTimeout(timer);
  }, [alert, shownMs]);

  const act = () => {
    dismiss();
    action?.onPress();
  };
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      // A bar may ride on the keyboard, which covers the other controls.
      offset={{opened: bottom + controls}}
      style={{position: 'absolute', top, bottom, left: 0, right: 0}}
    >
      <Bar
        pointerEvents="box-none"
        className="flex-1 justify-end"
        style={{paddingBottom: bar}}
      >
        <KeepClear layer="notice" className="shrink px-4 py-3">
          <Animated.View testID="notice" entering={FadeInDown.duration(180)}>
            <ThemeScope className="">
              <Banner
                {...{alert, message}}
                action={action && {label: action.label, onPress: act}}
                onDismiss={dismiss}
              />
            </ThemeScope>
          </Animated.View>
          <View
            className="pointer-events-none shrink"
            style={{height: controls}}
          />
        </KeepClear>
      </Bar>
    </KeyboardStickyView>
  );
}

/** Shows the notice above whatever stands at the foot of the open screen. */
export default function NoticeHost() {
  const {notice, count} = useNoticeStore();
  // So that it is not taken for one of the cards beneath it.
  const opposite = useScheme() === 'dark' ? 'light' : 'dark';
  return (
    notice && (
      <SchemeOverride value={opposite}>
        <FloatingNotice key={count} notice={notice} />
      </SchemeOverride>
    )
  );
}
