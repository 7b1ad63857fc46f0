import {Text, View} from 'react-native';

import {usePalette} from '@/hooks/common/useTheme';

import Spinner from './Spinner';

export default function Loading({label = 'Opening your diary…'}) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <Spinner label={label} color={usePalette().accent} />
      <Text aria-hidden className="text-center text-label text-soft">
        {label}
      </Text>
    </View>
  );
}
