import {use} from 'react';
import {ActivityIndicator, Text} from 'react-native';

import {usePalette} from '@/hooks/common/useTheme';

import {MaxTextScale} from './Bar';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';

const LOOKS = {
  main: {
    box: 'bg-action px-6',
    text: 'font-semibold text-onAction',
    tone: 'onAction',
  },
  plain: {
    box: 'border border-rail bg-field px-5',
    text: 'font-semibold text-ink',
    tone: 'ink',
  },
  danger: {
    box: 'border border-rail bg-field px-5',
    text: 'font-semibold text-alert',
    tone: 'alert',
  },
  link: {box: '', text: 'font-semibold text-accent', tone: 'accent'},
  bare: {box: '', text: 'font-semibold text-ink', tone: 'ink'},
  quiet: {box: '', text: 'text-soft', tone: 'soft'},
} as const;

type ButtonLook = keyof typeof LOOKS;

type Props = {
  label: string;
  onPress(): void;
  look?: ButtonLook;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
};

export default function Button({
  label,
  onPress,
  look = 'main',
  icon,
  busy = false,
  disabled = false,
  className = '',
}: Props) {
  const {box, text, tone} = LOOKS[look];
  const palette = usePalette();
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text
        maxFontSizeMultiplier={use(MaxTextScale)}
        className={`shrink text-center text-label ${text}`}
      >
        {label}
      </Text>
    </Tap>
  );
}
