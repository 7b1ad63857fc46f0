import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';

import Bar from './Bar';
import SafeArea from './SafeArea';

type Props = {
  /** None where the controls need its room. */
  title?: string;
  /** Beside the title. */
  actions?: ReactNode;
  /** Between the title and the sheet. */
  controls?: ReactNode;
  children: ReactNode;
};

/** A large title on paper, over a pale sheet. */
export default function TabScreen({title, actions, controls, children}: Props) {
  return (
    <SafeArea top className="flex-1 bg-paper">
      {title && (
        <View className="min-h-16 flex-row items-center pl-4 pr-2 pt-2">
          <Text
            role="heading"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="flex-1 text-title font-bold tracking-tight text-ink"
          >
            {title}
          </Text>
          {actions}
        </View>
      )}
      <Bar>{controls}</Bar>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-wash">
        {children}
      </View>
    </SafeArea>
  );
}
