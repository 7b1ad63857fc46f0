import type {Named} from './names';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** What this device knows of an attachment whose files it made. Never synced. */
export type OwnFile = Named & {
  /** An upload has begun at some time, so the server may hold something. */
  tried?: true;
  /** Gone from the device, and yet to go from the server. */
  discarded?: true;
  lastFailure?: {
    cause: string;
    failures: number;
    /** Null once the retries are used up. */
    retryAt: number | null;
  };
};

export const hasFailed = (file: OwnFile) => file.lastFailure?.retryAt === null;

export const clearFailure = ({lastFailure, ...file}: OwnFile): OwnFile => file;

export function countFailure(
  file: OwnFile,
  cause: string,
  now: number,
): OwnFile {
  const failures = (file.lastFailure?.failures ?? 0) + 1;
  const delay = RETRY_DELAYS_MS.at(failures - 1);
  return {
    ...file,
    lastFailure: {cause, failures, retryAt: delay ? now + delay : null},
  };
}

/** Capped, in case the clock has been set back since the failure. */
export const timeToRetry = ({lastFailure}: OwnFile, now: number) =>
  lastFailure?.retryAt &&
  lastFailure.retryAt - now <= Math.max(...RETRY_DELAYS_MS)
    ? lastFailure.retryAt - now
    : 0;
