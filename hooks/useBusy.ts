import {useState} from 'react';

/** Whether the work is under way, and a way to start it unless it is. */
export function useBusy(work: () => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  function start() {
    if (busy) return;
    setBusy(true);
    void work().finally(() => setBusy(false));
  }
  return [busy, start] as const;
}
