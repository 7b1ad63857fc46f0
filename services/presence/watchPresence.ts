import * as Network from 'expo-network';
import {AppState} from 'react-native';

import type {WatchPresence} from './presence';

export const watchPresence: WatchPresence = report => {
  const reportNetwork = ({isConnected, type}: Network.NetworkState) =>
    report({
      online: isConnected !== false,
      cellular: type === Network.NetworkStateType.CELLULAR,
    });
  function reportApp(state: string) {
    report({foreground: state !== 'background', active: state === 'active'});
    // A suspended app misses changes. Without the hint, requests are just tried.
    Network.getNetworkStateAsync().then(reportNetwork, () => {});
  }

  reportApp(AppState.currentState);
  const subscriptions = [
    Network.addNetworkStateListener(reportNetwork),
    AppState.addEventListener('change', reportApp),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};
