import {Pressable, type PressableProps} from 'react-native';

import {useTapGuard} from '@/hooks/common/useTapGuard';

/** Anything that can be tapped: big enough for a thumb, and dimmed when pressed. */
export default function Tap({
  className = '',
  onPress,
  ...props
}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={useTapGuard(onPress)}
      {...props}
    />
  );
}
