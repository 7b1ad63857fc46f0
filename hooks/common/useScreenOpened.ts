import {useEffect, useState} from 'react';

const SCREEN_OPEN_MS = 450;

/** True once the screen has slid in. Starting a map is slow, so it waits for this. */
export function useScreenOpened() {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOpened(true), SCREEN_OPEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return opened;
}
