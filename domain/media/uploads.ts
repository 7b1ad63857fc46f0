import * as v from 'valibot';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

export const UploadFailureSchema = v.object({
  cause: v.string(),
  failures: v.number(),
  /** Null once the retries are used up. */
  retryAt: v.nullable(v.number()),
});

export type UploadFailure = v.InferOutput<typeof UploadFailureSchema>;

/** An attachment whose file is on this device, and not on the media server. */
export type UnsentFile = {lastFailure?: UploadFailure};

export const hasFailed = (file: UnsentFile) =>
  file.lastFailure?.retryAt === null;

export function countFailure(
  last: UploadFailure | undefined,
  cause: string,
  now: number,
): UploadFailure {
  const failures = (last?.failures ?? 0) + 1;
  const delay = RETRY_DELAYS_MS.at(failures - 1);
  return {cause, failures, retryAt: delay ? now + delay : null};
}

/** Capped, in case the clock has been set back since the failure. */
export const timeToRetry = ({lastFailure}: UnsentFile, now: number) =>
  lastFailure?.retryAt &&
  lastFailure.retryAt - now <= Math.max(...RETRY_DELAYS_MS)
    ? lastFailure.retryAt - now
    : 0;
