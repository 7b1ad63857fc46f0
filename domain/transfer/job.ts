// Short enough for a tap to be answered at once, and long enough that waiting
// for the next frame does not double the time.
const SLICE_MS = 40;

export class Cancelled extends Error {
  constructor() {
    super('Not reached before you cancelled.');
  }
}

/** Long work on the screen's own thread, which lets the screen in as it goes. */
export function createJob(onProgress: (fraction: number) => void = () => {}) {
  let cancelled = false;
  let restedAt = Date.now();
  let total = 1;
  let done = 0;
  let interrupt = () => {};

  return {
    cancel() {
      cancelled = true;
      interrupt();
    },
    /** For a wait that Cancel must not have to sit out, such as a download. */
    wait: <T>(waiting: Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        interrupt = () => reject(new Cancelled());
        if (cancelled) interrupt();
        waiting.then(resolve, reject);
      }),
    begin(amount: number) {
      total = amount || 1;
      done = 0;
    },
    /** Throws Cancelled once the job has been. */
    async advance(amount: number) {
      done += amount;
      if (Math.abs(Date.now() - restedAt) >= SLICE_MS) {
        onProgress(done / total);
        await new Promise(resolve => setTimeout(resolve));
        restedAt = Date.now();
      }
      if (cancelled) throw new Cancelled();
    },
  };
}

export type Job = ReturnType<typeof createJob>;
