import {useEffect} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '@/hooks/common/useAnnouncement';
import {useAccountStore} from '@/store/accountStore';
import {notify, useNoticeStore} from '@/store/noticeStore';

import Banner from './Banner';

const SHOWN_MS = 8000;
const ABOVE_TAB_BAR = 76;
const MARGIN = 16;

const dismiss = () => notify(null);

export default function NoticeHost() {
  const notice = useNoticeStore(state => state.notice);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + ABOVE_TAB_BAR;
  // Sign-in has its one button where the tab bar's notices go.
  const signedIn = useAccountStore(state => state.account !== null);
  const edge = signedIn ? {bottom} : {top: insets.top + MARGIN};
  // An alert announces itself.
  useAnnouncement(notice?.alert ? null : notice?.message);

  useEffect(() => {
    // A failure stays until it has been read.
    if (!notice || notice.alert) return;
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
    <KeyboardStickyView
      offset={{opened: bottom - MARGIN}}
      style={{position: 'absolute', left: MARGIN, right: MARGIN, ...edge}}
    >
      <Animated.View entering={FadeInDown.duration(180)}>
        <Banner
          {...notice}
          action={action && {label: action.label, onPress: act}}
          onDismiss={dismiss}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}
