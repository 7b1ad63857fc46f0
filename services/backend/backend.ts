import type {Auth} from 'firebase/auth';
import {getFunctions, httpsCallable, type Functions} from 'firebase/functions';

import {createAuthService} from '@/services/auth/auth';
import {createFirestoreServer} from '@/services/sync/firestoreServer';

import {withFreshToken} from './freshToken';
import {createFunctionsApi, type SendCall} from './functionsApi';
import {withTimeout} from './timeout';

export const createCallSender =
  (auth: Auth, functions: Functions): SendCall =>
  async (name, request, timeout = 30_000) => {
    const callable = httpsCallable(functions, name, {timeout});
    const answer = withFreshToken(auth, () => callable(request));
    // The SDK's timeout starts only once it has a token, which can take a minute.
    return (await withTimeout(answer, timeout)).data;
  };

/** The services that speak to the Firebase project that `auth` belongs to. */
export const createBackend = (
  auth: Auth,
  askGoogleForIdToken: () => Promise<string>,
  region?: string,
) => ({
  auth: createAuthService(auth, askGoogleForIdToken),
  syncServer: (uid: string) => createFirestoreServer(auth, uid),
  api: createFunctionsApi(
    createCallSender(auth, getFunctions(auth.app, region)),
  ),
});
