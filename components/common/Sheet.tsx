import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, Text, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

import {useOnceUnlocked} from '@/hooks/useOnceUnlocked';

import IconButton from './IconButton';
import SafeArea from './SafeArea';
import ThemeScope from './ThemeScope';

type Props = {title: string; onClose(): void; children: ReactNode};

/** A modal question or choice at the foot of the screen. Mount it to open it. */
export default function Sheet({title, onClose, children}: Props) {
  return (
    <Modal
      visible={useOnceUnlocked()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
          <SafeArea top className="flex-1 bg-black/50">
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="min-h-11 grow"
              onPress={onClose}
            />
            <SafeArea bottom className="shrink rounded-t-sheet bg-raised">
              <View className="flex-row items-center pl-4 pr-2 pt-2">
                <Text
                  role="heading"
                  className="flex-1 py-2 text-body font-bold text-ink"
                >
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label="Close"
                  tone="soft"
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                <View className="gap-3 px-4 pb-5 pt-1">{children}</View>
              </ScrollView>
            </SafeArea>
          </SafeArea>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
