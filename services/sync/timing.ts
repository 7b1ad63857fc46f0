const LOOK_EVERY_MS = 15_000;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 60_000;
const RACE_JITTER_MS = 200;

export const nextSyncIn = (failures: number) =>
  failures
    ? Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1))
    : LOOK_EVERY_MS;

export const pauseAfterRace = (lostRaces: number) =>
  new Promise<void>(resolve =>
    setTimeout(resolve, Math.random() * RACE_JITTER_MS * lostRaces),
  );
