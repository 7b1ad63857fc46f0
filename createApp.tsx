import {ExpoRoot} from 'expo-router';

import {provideServices, type Services} from '@/services/services';

/** The root component, for an entry point to register. */
export function createApp(services: Services) {
  provideServices(services);
  const routes = require.context('./app');
  return function Inkmile() {
    return <ExpoRoot context={routes} />;
  };
}
