import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import SafeArea from './SafeArea';

type Props = Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'ref'> & {
  children: ReactNode;
  /** A bar below it already clears the home bar. */
  aboveBar?: boolean;
  /** The height of a bar that rides on the keyboard. */
  keyboardBar?: number;
};

/** A screen's scrolling content, which keeps the focused field in view. */
export default function ScrollBody({
  ref,
  children,
  aboveBar,
  keyboardBar = 0,
}: Props) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={32 + keyboardBar}
      // An iPhone's keyboard has no key that puts it away.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1}}
    >
      <SafeArea bottom={!aboveBar} className="grow">
        <View className="grow gap-4 p-4">{children}</View>
      </SafeArea>
    </KeyboardAwareScrollView>
  );
}
