export class Cancelled extends Error {
  constructor() {
    super('Not reached before you cancelled.');
  }
}

/** Long work on the screen's own thread, which lets the screen in as it goes. */
export type Job = {
  /** For a wait that Cancel must not have to sit out, such as a download. */
  wait<T>(waiting: Promise<T>): Promise<T>;
  begin(amount: number): void;
  /** Throws Cancelled once the job has been. */
  advance(amount: number): Promise<void>;
};
