import type {ComponentProps} from 'react';
import {ScrollView} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import ThemeScope from '@/components/common/ThemeScope';
import {useClearance} from '@/store/clearanceStore';

/** Stands in for the whole app, so it counts on none of the app's providers. */
export default function Breakdown(props: ComponentProps<typeof EmptyState>) {
  return (
    <ThemeScope>
      <ScrollView
        className="bg-paper"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: useClearance('notice'),
        }}
      >
        <EmptyState {...props} />
      </ScrollView>
    </ThemeScope>
  );
}
