import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/https';
import * as v from 'valibot';

import {
  CALLS,
  type CallAnswer,
  type CallName,
  type CallRequest,
} from '@/domain/calls';

/** `caller` and `email` are from the request's token, if it has one. */
type Handler<N extends CallName> = (
  request: CallRequest<N>,
  caller: string | undefined,
  email: string | undefined,
) => Promise<CallAnswer<N>>;

/** A callable function whose request has passed the schema that the app shares. */
export const defineCall = <N extends CallName>(
  name: N,
  options: CallableOptions,
  handle: Handler<N>,
) =>
  onCall(options, async ({auth, data}) => {
    const result = v.safeParse(CALLS[name].request, data, {abortEarly: true});
    if (result.success)
      return handle(result.output, auth?.uid, auth?.token?.email);
    throw new HttpsError('invalid-argument', result.issues[0].message);
  });

export function requireSignIn(caller: string | undefined) {
  if (!caller) throw new HttpsError('unauthenticated', 'Sign in first.');
  return caller;
}
