import {use, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {usePalette, useScheme} from '@/hooks/common/useTheme';

import {MaxTextScale} from './Bar';

export type InputProps = TextInputProps & {label: string; ref?: Ref<TextInput>};

/** A bare text input in the theme's colours. */
export default function Input({label, className = '', ...props}: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={use(MaxTextScale)}
      placeholder={label}
      placeholderTextColor={palette.soft}
      cursorColor={palette.accent}
      keyboardAppearance={useScheme()}
      className={`min-h-11 text-ink ${className}`}
      {...props}
    />
  );
}
