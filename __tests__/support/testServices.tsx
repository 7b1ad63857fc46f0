import {expoServices} from '@/services/expoServices';
import DateTimeInput from '@/services/phone/DateTimeInput';

import {createFakeMap} from './fakeMap';
import {createFakeServices} from './fakeServices';
import {nodeCipher} from './nodeCipher';

/** For screens under jest-expo, which mocks the Expo modules beneath. */
export const createTestServices = (overrides = {}) =>
  createFakeServices({
    ...expoServices,
    // Its mock of AES returns nothing.
    cipher: nodeCipher,
    map: createFakeMap(),
    DateTimeInput,
    ...overrides,
  });
