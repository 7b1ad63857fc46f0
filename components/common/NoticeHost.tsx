import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {notify, useNoticeStore} from '@/store/noticeStore';

import Banner from './Banner';

const SHOWN_MS = 8000;
const ABOVE_TAB_BAR = 76;

const dismiss = () => notify(null);

export default function NoticeHost() {
  const notice = useNoticeStore(state => state.notice);
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    // A failure stays until it has been read.
    if (notice.alert) return;
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const {action} = notice;
  const act = () => {
    dismiss();
    action?.onPress();
  };
  return (
    <View
      className="absolute inset-x-4"
      style={{bottom: bottom + ABOVE_TAB_BAR}}
    >
      <Animated.View entering={FadeInDown.duration(180)}>
        <Banner
          {...notice}
          action={action && {label: action.label, onPress: act}}
          onDismiss={dismiss}
        />
      </Animated.View>
    </View>
  );
}
