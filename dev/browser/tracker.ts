import {services} from '@/services/services';
import type {Tracker} from '@/services/walks/tracker';

let watch: number | undefined;

/** A page has no background task, so it follows only while it is open. */
export const tracker: Tracker = {
  async prepare() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'denied' ? 'denied' : null;
  },
  async start() {
    watch ??= navigator.geolocation.watchPosition(
      ({coords: {latitude, longitude, accuracy}, timestamp}) =>
        services().recorder.addFixes([
          {lat: latitude, lng: longitude, accuracyM: accuracy, at: timestamp},
        ]),
      null,
      {enableHighAccuracy: true},
    );
  },
  async stop() {
    if (watch !== undefined) navigator.geolocation.clearWatch(watch);
    watch = undefined;
  },
};
