import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

import {useTapGuard} from '@/hooks/common/useTapGuard';
import {useOnceUnlocked} from '@/hooks/lock/useOnceUnlocked';

import Bar, {MaxTextScale} from './Bar';
import Overlay from './Overlay';
import Rise from './Rise';
import SafeArea from './SafeArea';
import SheetHeader from './SheetHeader';
import ThemeScope from './ThemeScope';

type Props = {
  title: string;
  onClose(): void;
  /** It may open while another sheet is still closing. */
  topmost?: boolean;
  /** Buttons in a row, which stay in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A modal question or choice at the foot of the screen. Mount it to open it. */
export default function Sheet({
  title,
  onClose,
  topmost,
  footer,
  children,
}: Props) {
  return (
    <Overlay
      topmost={topmost}
      visible={useOnceUnlocked()}
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
          <SafeArea
            top
            onAccessibilityEscape={onClose}
            className="flex-1 bg-black/50"
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="min-h-11 grow"
              onPress={useTapGuard(onClose)}
            />
            <Rise>
              <SafeArea bottom className="shrink rounded-t-sheet bg-raised">
                <View className="pt-2">
                  <SheetHeader title={title} onClose={onClose} />
                </View>
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                >
                  <View className={`gap-3 px-4 pt-1 ${footer ? '' : 'pb-5'}`}>
                    {/* It may have been opened from a bar. */}
                    <MaxTextScale value={undefined}>{children}</MaxTextScale>
                  </View>
                </ScrollView>
                {footer && (
                  <Bar className="flex-row gap-3 px-4 pb-5 pt-3">{footer}</Bar>
                )}
              </SafeArea>
            </Rise>
          </SafeArea>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Overlay>
  );
}
