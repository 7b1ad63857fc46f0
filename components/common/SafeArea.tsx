import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = ViewProps & {top?: boolean; bottom?: boolean};

/** Keeps its content clear of the status bar, the home bar, or both. */
export default function SafeArea({top, bottom, ...props}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={{
        paddingTop: top ? insets.top : 0,
        paddingBottom: bottom ? insets.bottom : 0,
      }}
    />
  );
}
