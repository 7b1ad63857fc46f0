import type {ErrorBoundaryProps} from 'expo-router';

import Breakdown from './Breakdown';

/** For a fault outside every screen. The lock is gone too, so it shows nothing of the diary. */
export default function AppError({retry}: ErrorBoundaryProps) {
  return (
    <Breakdown
      icon="alert-circle-outline"
      title="Something went wrong"
      hint="Your diary is safe, and so is anything that you were writing."
      action={{label: 'Try again', onPress: retry}}
    />
  );
}
