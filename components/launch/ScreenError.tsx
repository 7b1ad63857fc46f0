import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeArea from '@/components/common/SafeArea';
import ScrollBody from '@/components/common/ScrollBody';

import UnsavedWords from './UnsavedWords';

function ScreenError({resetErrorBoundary}: FallbackProps) {
  return (
    <SafeArea top className="flex-1 bg-wash">
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          hint="Your diary is safe, and so is anything that you were writing."
          action={{label: 'Try again', onPress: resetErrorBoundary}}
        />
        <UnsavedWords />
        {router.canDismiss() && (
          <Button look="plain" label="Go back" onPress={() => router.back()} />
        )}
      </ScrollBody>
    </SafeArea>
  );
}

/** A navigator's `screenLayout`: a fault in one screen leaves the others working. */
export const withErrorBoundary = ({children}: {children: ReactNode}) => (
  <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>
);
