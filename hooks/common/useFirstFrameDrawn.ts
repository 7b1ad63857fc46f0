import {useEffect, useState} from 'react';

/**
 * FlashList fills its whole window before a frame is drawn. So that a tap is
 * answered at once, a list opens on one entry, and gets the rest once this is true.
 * Not useDeferredValue: FlashList breaks if a render of it is interrupted.
 */
export function useFirstFrameDrawn() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
