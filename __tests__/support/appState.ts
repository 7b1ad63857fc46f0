import {act} from '@testing-library/react-native';
import * as Network from 'expo-network';
import {AppState} from 'react-native';

const listeners = new Set();

// React Native's own mock forgets its listeners.
AppState.addEventListener = (_event, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

export function changeAppState(state) {
  AppState.currentState = state;
  listeners.forEach(listener => listener(state));
}

export const setConnected = isConnected =>
  act(() => Network.addNetworkStateListener.mock.lastCall[0]({isConnected}));
