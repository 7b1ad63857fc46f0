import {setGlobalOptions} from 'firebase-functions/options';

setGlobalOptions({
  // Written in by the build, from the setting that the app is built with too.
  region: process.env.EXPO_PUBLIC_FUNCTIONS_REGION || undefined,
  // For each function, at 80 requests at once each. It bounds what a flood can cost.
  maxInstances: 10,
});
