import {isSoundRow} from '@/domain/records/damage';
import {toChange, type RowChange} from '@/domain/records/rows';
import {COLLECTIONS} from '@/domain/records/schemas';
import {inSlices} from '@/services/slices';

import type {LocalStore} from './localStore';

/**
 * Loading trusts a page that parses, so that a launch waits for no check. This
 * goes over the rows afterwards. True if it took any out.
 */
export async function checkRows(store: LocalStore, isWanted: () => boolean) {
  const damaged: RowChange[] = [];
  for (const collection of COLLECTIONS)
    await inSlices(
      store.rows(collection),
      row => {
        if (!isSoundRow(collection, row))
          damaged.push(toChange(collection, row));
      },
      isWanted,
    );
  if (damaged.length) await store.removeDamagedRows(damaged);
  return damaged.length > 0;
}
