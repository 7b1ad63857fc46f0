import * as Network from 'expo-network';
import {AppState} from 'react-native';

export type Presence = {
  /** A hint, never a gate: a phone can be connected and reach nothing. */
  online: boolean;
  /** On a mobile network. */
  cellular: boolean;
  foreground: boolean;
};

/** Reports the present state and every change, until the result is called. */
export function watchPresence(report: (change: Partial<Presence>) => void) {
  const reportNetwork = ({isConnected, type}: Network.NetworkState) =>
    report({
      online: isConnected !== false,
      cellular: type === Network.NetworkStateType.CELLULAR,
    });
  function reportApp(state: string) {
    // Face ID and the notification shade make the app "inactive" while in view.
    report({foreground: state !== 'background'});
    // A suspended app misses changes. Without the hint, requests are just tried.
    Network.getNetworkStateAsync().then(reportNetwork, () => {});
  }

  reportApp(AppState.currentState);
  const subscriptions = [
    Network.addNetworkStateListener(reportNetwork),
    AppState.addEventListener('change', reportApp),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
