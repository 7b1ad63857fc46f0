// Expo builds a variable in only where it is written out in full.
const read = () => ({
  FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
  FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
  FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION ?? '',
  GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
  GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
  APP_LINK_HOST: process.env.EXPO_PUBLIC_APP_LINK_HOST ?? '',
  MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '',
  PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
});

/** What .env held when the app was built, and the names that it lacked. */
export function readReleaseSettings() {
  const settings = read();
  const missing = Object.entries(settings)
    .filter(([, value]) => !value.trim())
    .map(([name]) => `EXPO_PUBLIC_${name}`);
  return {settings, missing};
}
