/** Whatever starts something says here, in the same place, how to stop it. */
export function createLifetime() {
  const stops: (() => unknown)[] = [];
  let ending: Promise<void> | undefined;
  let alive = true;

  async function stopAll() {
    alive = false;
    while (stops.length) {
      try {
        await stops.pop()?.();
      } catch {
        // One that cannot stop must not keep the others running.
      }
    }
  }

  return {
    isAlive: () => alive,
    onEnd: (stop: () => unknown) => void stops.push(stop),
    /** Stops the latest first, and waits for each. It never rejects. */
    end: () => (ending ??= stopAll()),
  };
}

export type Lifetime = ReturnType<typeof createLifetime>;
