import {KIND_LOOKS} from '@/constants/looks';

import type {Entry} from './records/schemas';
import {isTrip} from './walks/describeLength';

export const kindLabel = (entry: Entry) =>
  isTrip(entry) ? 'Trip' : KIND_LOOKS[entry.kind].label;
