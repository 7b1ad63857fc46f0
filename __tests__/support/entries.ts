import {randomUUID} from 'node:crypto';

import {inZone} from '@/domain/dates';
import {createEntry} from '@/domain/entry';

import {loadDiary} from './loadDiary';
import {createMemoryStorage} from './memoryStorage';

export const UID = 'diarist';

/** `at` is an ISO instant, seen in `zone`. */
export const anEntry = ({
  at = '2024-05-04T09:30:00Z',
  zone = 'UTC',
  ...fields
} = {}) =>
  createEntry({
    id: randomUUID(),
    userId: UID,
    createdAt: Date.parse(at),
    ...inZone(Date.parse(at), zone),
    lat: 41.1406,
    lng: -8.611,
    body: 'A quiet morning.',
    ...fields,
  });

export const aDiary = ({
  storage = createMemoryStorage(),
  now = Date.now,
  uid = UID,
} = {}) => loadDiary(uid, {storage, now, newId: randomUUID});
