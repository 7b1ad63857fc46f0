import {Tabs} from 'expo-router/js-tabs';

import {withErrorBoundary} from '@/components/launch/ScreenError';
import TabBar from '@/components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={props => <TabBar {...props} />}
      screenLayout={withErrorBoundary}
      screenOptions={{headerShown: false}}
    />
  );
}
