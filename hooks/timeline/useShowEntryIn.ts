import {useCallback, useLayoutEffect, useRef} from 'react';

import type {Timeline} from '@/domain/timeline';
import {showEntry} from '@/services/navigation';
import {holdEntries} from '@/store/entrySetStore';

/** Opens an entry whose Previous and Next keep to this list. The function never changes. */
export function useShowEntryIn(entries: Timeline) {
  const list = useRef(entries);
  useLayoutEffect(() => void (list.current = entries));
  return useCallback(
    (id: string) => showEntry(id, holdEntries('Entries', list.current)),
    [],
  );
}
