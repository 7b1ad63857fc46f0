import {ExpoRoot} from 'expo-router';
import {useEffect} from 'react';

import {provideServices, type Services} from '@/services/services';
import {launch} from '@/store/sessionStore';

/** The root component, for an entry point to register. */
export function createApp(services: Services) {
  provideServices(services);
  const routes = require.context('./app');
  return function Inkmile() {
    // Not before: the system may start the app with no screen, only to record a walk.
    useEffect(() => void launch(services), []);
    return <ExpoRoot context={routes} />;
  };
}
