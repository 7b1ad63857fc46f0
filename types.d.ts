/// <reference types="expo/types" />
import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// Firebase exports this from its React Native build only, and types the web's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
