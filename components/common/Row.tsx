import {use, type ReactNode} from 'react';
import {Text, useWindowDimensions, View} from 'react-native';

import {MaxTextScale} from './Bar';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';

export type RowProps = {
  label: string;
  icon?: IconName;
  /** In the icon's place. */
  leading?: ReactNode;
  /** A second line. */
  detail?: string;
  /** Shown at the right. */
  value?: string;
  danger?: boolean;
  onPress?(): void;
  /** Controls at the right, in the chevron's place. */
  children?: ReactNode;
};

/** A control that would leave the words less than this goes below them. */
const MIN_WORDS_WIDTH = 64;

export default function Row({
  label,
  icon,
  leading,
  detail,
  value,
  danger,
  onPress,
  children,
}: RowProps) {
  const maxTextScale = use(MaxTextScale);
  const minWidth =
    MIN_WORDS_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  const className =
    'min-h-[52px] flex-row flex-wrap content-center items-center justify-end gap-x-3';
  const content = (
    <>
      {icon ? <Icon name={icon} tone={danger ? 'alert' : 'ink'} /> : leading}
      <View className="flex-1 py-2.5" style={{minWidth}}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            maxFontSizeMultiplier={maxTextScale}
            className={`shrink text-base ${danger ? 'text-alert' : 'text-ink'}`}
          >
            {label}
          </Text>
          {value ? (
            <Text
              maxFontSizeMultiplier={maxTextScale}
              className="shrink text-label text-soft"
            >
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text
            maxFontSizeMultiplier={maxTextScale}
            className="text-caption text-soft"
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {children ??
        (onPress && !danger && (
          <Icon name="chevron-right" size={20} tone="soft" />
        ))}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()}>
      <View className={className}>{content}</View>
    </Tap>
  ) : (
    <View className={className}>{content}</View>
  );
}
