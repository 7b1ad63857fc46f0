import '@/tasks/walkTask';

import {createDeviceServices} from '@/services/phone/device';

/** A development build runs on a phone, which needs no stand-ins. */
export const device = createDeviceServices({
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '',
});
