import {randomUUID} from 'node:crypto';

import {PORTS} from '@/dev/addresses';

/** A Google account in the Auth emulator that no other test uses. */
export async function createAccount(
  email = `${randomUUID().slice(0, 8)}@example.com`,
) {
  const claims = JSON.stringify({sub: email, email, email_verified: true});
  const response = await fetch(
    `http://127.0.0.1:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=emulator`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({
        requestUri: 'http://localhost',
        postBody: String(
          new URLSearchParams({providerId: 'google.com', id_token: claims}),
        ),
      }),
    },
  );
  const {localId} = await response.json();
  return {uid: localId as string, email};
}
