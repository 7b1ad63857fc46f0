import type {Auth} from 'firebase/auth';
import {getFunctions} from 'firebase/functions';

import {createAuthService} from '@/services/auth/auth';
import {createFirestoreServer} from '@/services/sync/firestoreServer';

import {createCall} from './call';

/** The services that speak to the Firebase project that `auth` belongs to. */
export const createBackend = (
  auth: Auth,
  askGoogleForIdToken: () => Promise<string>,
) => ({
  auth: createAuthService(auth, askGoogleForIdToken),
  syncServer: (uid: string) => createFirestoreServer(auth, uid),
  call: createCall(getFunctions(auth.app)),
});
