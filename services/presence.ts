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
  // Face ID and the notification shade make the app "inactive" while in view.
  const reportApp = (state: string) =>
    report({foreground: state !== 'background'});

  reportApp(AppState.currentState);
  // Without the hint, requests are tried and speak for themselves.
  Network.getNetworkStateAsync().then(reportNetwork, () => {});
  const subscriptions = [
    Network.addNetworkStateListener(reportNetwork),
    AppState.addEventListener('change', reportApp),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
