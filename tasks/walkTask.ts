import type {LocationObject} from 'expo-location';
import {defineTask} from 'expo-task-manager';

import {WALK_TASK} from '@/services/phone/tracker';
import {services} from '@/services/services';

// An entry point imports this file, since the system may run it with no screen.
defineTask<{locations: LocationObject[]}>(WALK_TASK, async ({data, error}) => {
  // iOS reports a lost signal as an error, and goes on looking by itself.
  if (error) return;
  await services().recorder.addFixes(
    data.locations.map(({coords, timestamp}) => ({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy ?? 0,
      at: timestamp,
    })),
  );
});
