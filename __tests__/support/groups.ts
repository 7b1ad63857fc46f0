import {GROUP_COLORS} from '@/domain/records/schemas';

import {UID} from './entries';

/** In this order. Each one's id is its name in lower case. */
export const groupsNamed = (...names: string[]) =>
  names.map((name, order) => ({
    id: name.toLowerCase(),
    userId: UID,
    name,
    color: GROUP_COLORS.Red,
    order,
    updatedAt: Date.parse('2024-05-04T09:30:00Z'),
    deleted: false,
  }));
