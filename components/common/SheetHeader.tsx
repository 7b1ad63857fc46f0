import {Text, View} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';

import IconButton from './IconButton';

type Props = {title: string; onClose(): void};

export default function SheetHeader({title, onClose}: Props) {
  return (
    <View className="flex-row items-center pl-4 pr-2">
      <Text
        role="heading"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="flex-1 py-2 text-body font-bold text-ink"
      >
        {title}
      </Text>
      <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
    </View>
  );
}
