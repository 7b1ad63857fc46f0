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
