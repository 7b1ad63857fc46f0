import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * A layout event can arrive after its cell was recycled or removed. FlashList
 * throws on one if the list has since become shorter, so it never hears of it.
 */
export default function ListCell({onLayout, ...props}: ViewProps) {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => listener.current?.(event)} />;
}
