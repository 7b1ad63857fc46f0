import {KIND_LOOKS} from '@/constants/looks';

import type {Entry} from './records/schemas';
import {isRide} from './walks/describeLength';

export const kindLabel = (entry: Entry) =>
  isRide(entry) ? 'Ride' : KIND_LOOKS[entry.kind].label;
