import {useState, type ComponentProps, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useClearance} from '@/store/clearanceStore';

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
  // While a notice shows, the page keeps its height and can scroll out from under it.
  const notice = useClearance('notice');
  const [height, setHeight] = useState(0);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={32 + keyboardBar}
      // An iPhone's keyboard has no key that puts it away.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        minHeight: notice && height + notice,
        paddingBottom: notice,
      }}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
    >
      <SafeArea bottom={!aboveBar} className="grow">
        <View className="grow gap-4 p-4">{children}</View>
      </SafeArea>
    </KeyboardAwareScrollView>
  );
}
