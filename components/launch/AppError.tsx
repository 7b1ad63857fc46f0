import type {ErrorBoundaryProps} from 'expo-router';
import {View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import ThemeScope from '@/components/common/ThemeScope';

/** For a fault outside every screen. The lock is gone too, so it shows nothing of the diary. */
export default function AppError({retry}: ErrorBoundaryProps) {
  return (
    <ThemeScope>
      <View className="flex-1 bg-paper">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="Your diary is safe, and so is anything that you were writing."
          action={{label: 'Try again', onPress: retry}}
        />
      </View>
    </ThemeScope>
  );
}
