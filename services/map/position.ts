import * as Location from 'expo-location';
import {Platform} from 'react-native';

import type {Point} from '@/domain/records/schemas';
import {withTimeout} from '@/services/backend/timeout';
import {askIfOpen} from '@/services/permission';

export type LocationAccess = `${Location.PermissionStatus}`;

const RECENT = {maxAge: 30_000, requiredAccuracy: 100};

/**
 * Android reports a lapsed "Only this time" just as it does a first refusal, so
 * there it takes the diarist's last answer to tell them apart.
 */
export async function readLocationAccess(
  wasRefused: boolean,
): Promise<LocationAccess> {
  const {status, canAskAgain} = await Location.getForegroundPermissionsAsync();
  const hasLapsed =
    Platform.OS === 'android' &&
    status === 'denied' &&
    canAskAgain &&
    !wasRefused;
  return hasLapsed ? 'undetermined' : status;
}

export const askLocationAccess = async (): Promise<LocationAccess> =>
  (
    await askIfOpen(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    )
  ).status;

async function takeFix(): Promise<Point> {
  const {coords} =
    (await Location.getLastKnownPositionAsync(RECENT)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }));
  return {lat: coords.latitude, lng: coords.longitude};
}

/** Null if location is switched off, or no fix comes in time. */
export const findPosition = (withinMs: number) =>
  withTimeout(takeFix(), withinMs).catch(() => null);

const WATCHED_STEP_M = 5;

export function watchPosition(onMove: (here: Point) => void) {
  const watching = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: WATCHED_STEP_M,
      mayShowUserSettingsDialog: false,
    },
    ({coords}) => onMove({lat: coords.latitude, lng: coords.longitude}),
    // With location switched off there is no dot, and My location says why.
  ).catch(() => null);
  return () => void watching.then(watch => watch?.remove());
}
