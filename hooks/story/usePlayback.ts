import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';

import {durationOf, type Scene} from '@/domain/story/scenes';
import {useLockStore} from '@/store/lockStore';
import {usePresenceStore} from '@/store/presenceStore';

/** Goes through the scenes, of which there is one at least, while anyone can see them. */
export function usePlayback(scenes: readonly Scene[]) {
  const [{at, state}, setPlace] = useState({
    at: 0,
    state: 'playing' as 'playing' | 'paused' | 'ended',
  });
  const isFocused = useIsFocused();
  const foreground = usePresenceStore(now => now.foreground);
  const locked = useLockStore(now => now.locked);
  const last = scenes.length - 1;
  const index = Math.min(at, last);
  const running = state === 'playing' && isFocused && foreground && !locked;
  const ms = durationOf(scenes[index]);

  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(
      () =>
        setPlace({at: index + 1, state: index < last ? 'playing' : 'ended'}),
      ms,
    );
    return () => clearTimeout(timer);
  }, [running, index, last, ms]);

  return {
    index,
    state,
    step: (by: number) =>
      setPlace({at: index + by, state: state === 'ended' ? 'paused' : state}),
    toggle: () =>
      setPlace({
        at: state === 'ended' ? 0 : index,
        state: state === 'playing' ? 'paused' : 'playing',
      }),
  };
}
