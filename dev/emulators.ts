import Constants from 'expo-constants';
import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';

import {PORTS, PROJECT_ID} from './addresses';
import {persistence} from './persistence';

export function connectEmulators() {
  // A phone finds the emulators where it found Metro.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  const app = initializeApp({projectId: PROJECT_ID, apiKey: 'emulator'});
  const auth = initializeAuth(app, {persistence});
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), host, PORTS.firestore);
  connectFunctionsEmulator(getFunctions(app), host, PORTS.functions);
  return auth;
}
