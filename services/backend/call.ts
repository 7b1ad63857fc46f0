import {httpsCallable, type Functions} from 'firebase/functions';

import {withTimeout} from './timeout';

/** Calls one of our Cloud Functions. */
export type CallFunction = <Result>(
  name: string,
  data?: unknown,
  timeoutMs?: number,
) => Promise<Result>;

export const createCall =
  (functions: Functions): CallFunction =>
  async <Result>(name: string, data?: unknown, timeout = 30_000) => {
    const callable = httpsCallable<unknown, Result>(functions, name, {timeout});
    // The SDK's timeout starts only once it has a token, which can take a minute.
    return (await withTimeout(callable(data), timeout)).data;
  };
