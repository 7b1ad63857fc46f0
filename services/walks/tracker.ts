/** Why the device cannot follow a walk. */
export type TrackerObstacle = 'denied' | 'approximate' | 'switchedOff';

/** Follows the device, and hands each position to the recorder's `addFixes`. */
export type Tracker = {
  /** Asks for permission if need be. Null if nothing is in the way. */
  prepare(): Promise<TrackerObstacle | null>;
  /** Either may be called twice in a row. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** The device may sleep as soon as it has handed over a position. */
  sleepsBetweenFixes?: boolean;
};
