import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {PALETTES} from '@/constants/theme';
import {askIfOpen} from '@/services/permission';
import type {Tracker} from '@/services/walks/tracker';

export const WALK_TASK = 'inkmile-walk';

/**
 * Started while the app is open, updates go on with the screen off under the
 * "while using" permission alone.
 */
export const tracker: Tracker = {
  // The library's foreground service holds no wake lock.
  sleepsBetweenFixes: Platform.OS === 'android',
  async prepare() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    const {granted, ios, android} = await askIfOpen(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    );
    if (!granted) return 'denied';
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse')
      return 'approximate';
    // Refused, the walk is still recorded, but nothing shows that it is.
    if (Platform.OS === 'android')
      await askIfOpen(
        Notifications.getPermissionsAsync,
        Notifications.requestPermissionsAsync,
      );
    return null;
  },
  start: () =>
    Location.startLocationUpdatesAsync(WALK_TASK, {
      accuracy: Location.Accuracy.Highest,
      activityType: Location.ActivityType.Fitness,
      distanceInterval: 5,
      timeInterval: 3000,
      // Left out, it is true, and iOS would end the walk at the first bench.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your walk',
        notificationBody: 'Open Inkmile to pause or stop.',
        notificationColor: PALETTES.light.accent,
      },
    }),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(WALK_TASK))
      await Location.stopLocationUpdatesAsync(WALK_TASK);
  },
};
