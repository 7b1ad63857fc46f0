import {expoServices} from '@/services/expoServices';
import DateTimeInput from '@/services/phone/DateTimeInput';

import {createFakeMap} from './fakeMap';
import {createFakeServices} from './fakeServices';

/** For screens under jest-expo, which mocks the Expo modules beneath. */
export const createTestServices = (overrides = {}) =>
  createFakeServices({
    ...expoServices,
    map: createFakeMap(),
    DateTimeInput,
    ...overrides,
  });
