import {getCalendars} from 'expo-localization';

import {inZone} from '@/domain/dates';

export {randomUUID as newId} from 'expo-crypto';

/** Asked anew each time: after a flight, Date still has the old zone. */
export const deviceZone = () => getCalendars()[0].timeZone ?? 'UTC';

export const hereAndNow = () => inZone(Date.now(), deviceZone());
