import type {Auth} from 'firebase/auth';
import {getFunctions, httpsCallable, type Functions} from 'firebase/functions';

import {createAuthService} from '@/services/auth/auth';
import {createFirestoreServer} from '@/services/sync/firestoreServer';

import {createFunctionsApi, type SendCall} from './functionsApi';
import {withTimeout} from './timeout';

export const createCallSender =
  (functions: Functions): SendCall =>
  async (name, request, timeout = 30_000) => {
    const callable = httpsCallable(functions, name, {timeout});
    // The SDK's timeout starts only once it has a token, which can take a minute.
    return (await withTimeout(callable(request), timeout)).data;
  };

/** The services that speak to the Firebase project that `auth` belongs to. */
export const createBackend = (
  auth: Auth,
  askGoogleForIdToken: () => Promise<string>,
  region?: string,
) => ({
  auth: createAuthService(auth, askGoogleForIdToken),
  syncServer: (uid: string) => createFirestoreServer(auth, uid),
  api: createFunctionsApi(createCallSender(getFunctions(auth.app, region))),
});
