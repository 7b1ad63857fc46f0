import {Pressable, type PressableProps} from 'react-native';

/** Anything that can be tapped: big enough for a thumb, and dimmed when pressed. */
export default function Tap({className = '', ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
