import {useEffect, useState} from 'react';

import type {Place} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';
import {useAccount} from '@/hooks/account/useAccount';

/** Nothing waits for the answer, so a slow one is still welcome. */
const TIMEOUT_MS = 30_000;

/** What the point is called, once the lookup has answered. */
export function usePlaceAt(point: Point | undefined) {
  const {naming} = useAccount();
  const [answer, setAnswer] = useState<{point: Point; place?: Place | null}>();

  useEffect(() => {
    let current = true;
    if (point)
      void naming
        .lookUp([point], TIMEOUT_MS)
        .then(([place]) => current && setAnswer({point, place}));
    return () => void (current = false);
  }, [naming, point]);

  return answer?.point === point ? answer?.place : undefined;
}
