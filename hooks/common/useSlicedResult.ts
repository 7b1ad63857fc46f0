import {useEffect, useState} from 'react';

import {inSlices} from '@/services/slices';

type Work<Result> = () => Iterable<Result | undefined>;

/**
 * Takes the work's steps between frames, and gives what its last one does.
 * Undefined until then. Another function starts afresh, so memoise it.
 */
export function useSlicedResult<Result>(work: Work<Result>) {
  const [done, setDone] = useState<{work: Work<Result>; result: Result}>();
  useEffect(() => {
    let wanted = true;
    void inSlices(
      work(),
      result => result && setDone({work, result}),
      () => wanted,
    );
    return () => void (wanted = false);
  }, [work]);
  return done?.work === work ? done.result : undefined;
}
