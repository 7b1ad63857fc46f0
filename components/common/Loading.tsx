import {ActivityIndicator, Text, View} from 'react-native';

import {usePalette} from '@/hooks/common/useTheme';

export default function Loading({label = 'Opening your diary…'}) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-label={label} color={usePalette().accent} />
      <Text className="text-center text-label text-soft">{label}</Text>
    </View>
  );
}
