import {useRef, useState} from 'react';

/** Whether the work is under way, and a way to start it unless it is. */
export function useBusy<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  // A second tap can come before the first has been drawn.
  const underWay = useRef(false);

  async function start(...args: Args) {
    if (underWay.current) return;
    setBusy((underWay.current = true));
    try {
      await work(...args);
    } finally {
      setBusy((underWay.current = false));
    }
  }
  return [busy, start] as const;
}
