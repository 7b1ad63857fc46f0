import {deleteApp, initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {randomUUID} from 'node:crypto';

import {PORTS, PROJECT_ID} from '@/dev/addresses';
import type {CallName} from '@/domain/calls';
import {createBackend, createCallSender} from '@/services/backend/backend';

/** The app's own back-end services, signed in on the emulators, from Node. */
export async function signedInClient(email = `${randomUUID()}@example.com`) {
  const app = initializeApp(
    {projectId: PROJECT_ID, apiKey: 'emulator'},
    randomUUID(),
  );
  const auth = initializeAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, '127.0.0.1', PORTS.firestore);
  connectFunctionsEmulator(getFunctions(app), '127.0.0.1', PORTS.functions);

  const backend = createBackend(auth, async () =>
    JSON.stringify({sub: email, email, email_verified: true}),
  );
  return {
    ...backend,
    ...(await backend.auth.signIn()),
    /** Sends any request, also one that the app never would. */
    call: (name: CallName, request?: unknown) =>
      createCallSender(auth, getFunctions(app))(name, request),
    firestore,
    close: () => deleteApp(app),
  };
}
