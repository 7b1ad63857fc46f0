// Defined at load, since the system may start the app for this task alone.
import '@/tasks/walkTask';

import {registerRootComponent} from 'expo';
import {openURL} from 'expo-linking';
import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {createElement} from 'react';

import MissingSettings from '@/components/launch/MissingSettings';
import {createApp} from '@/createApp';
import {createBackend} from '@/services/backend/backend';
import {expoServices} from '@/services/expoServices';
import {createSignedMediaStore} from '@/services/media/signedMediaStore';
import {persistence} from '@/services/phone/authPersistence';
import {createDeviceServices} from '@/services/phone/device';
import {createGoogleSignIn} from '@/services/phone/googleSignIn';
import {readReleaseSettings} from '@/services/releaseSettings';

const {settings, missing} = readReleaseSettings();

function createReleaseApp() {
  const app = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
  });
  const askGoogleForIdToken = createGoogleSignIn({
    iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    appLinkHost: settings.APP_LINK_HOST,
  });
  const backend = createBackend(
    initializeAuth(app, {persistence}),
    askGoogleForIdToken,
    settings.FUNCTIONS_REGION,
  );
  const device = createDeviceServices({mapboxToken: settings.MAPBOX_TOKEN});
  return createApp({
    ...expoServices,
    ...device,
    ...backend,
    mediaStore: createSignedMediaStore(backend.api, device.files),
    openPrivacyPolicy: () => openURL(settings.PRIVACY_POLICY_URL),
  });
}

registerRootComponent(
  missing.length
    ? () => createElement(MissingSettings, {names: missing})
    : createReleaseApp(),
);
