import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';

import {reserveClearance, type Layer} from '@/store/clearanceStore';

type Props = ViewProps & {layer?: Layer};

/** Controls at the foot of a screen, with the gap below them. Notices stay above. */
export default function KeepClear({layer = 'controls', ...props}: Props) {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && height) return reserveClearance({layer, height});
  }, [isFocused, layer, height]);

  return (
    <View
      pointerEvents="box-none"
      {...props}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
    />
  );
}
