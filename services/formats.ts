import {getCalendars, getLocales} from 'expo-localization';

import {createFormats} from '@/domain/formats';

const [{languageTag, measurementSystem}] = getLocales();

/** In the device's locale, as it was at launch. */
export const formats = createFormats({
  locale: languageTag,
  uses24HourClock: getCalendars()[0].uses24hourClock,
  miles: measurementSystem === 'us' || measurementSystem === 'uk',
});
