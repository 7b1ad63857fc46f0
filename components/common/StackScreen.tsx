import type {ReactNode} from 'react';
import {Text} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';
import {goBack} from '@/services/navigation';

import Bar from './Bar';
import IconButton from './IconButton';
import SafeArea from './SafeArea';

type Props = {
  title: string;
  /** At the right of the header. */
  actions?: ReactNode;
  /** On paper, for reading, and not on the wash. */
  paper?: boolean;
  children: ReactNode;
};

/** A screen that is opened from another, with the way back. */
export default function StackScreen({title, actions, paper, children}: Props) {
  return (
    <SafeArea top className={`flex-1 ${paper ? 'bg-paper' : 'bg-wash'}`}>
      <Bar className="min-h-14 flex-row items-center gap-1 px-2">
        <IconButton icon="arrow-left" label="Back" onPress={goBack} />
        <Text
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="flex-1 text-body font-bold text-ink"
        >
          {title}
        </Text>
        {actions}
      </Bar>
      {children}
    </SafeArea>
  );
}
