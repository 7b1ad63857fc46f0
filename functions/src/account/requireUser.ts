import {getAuth, type FirebaseAuthError} from 'firebase-admin/auth';
import {HttpsError} from 'firebase-functions/https';

export function allowMissingUser(error: FirebaseAuthError) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** A token outlives its user by up to an hour, so Auth itself is asked. */
export async function requireUser(uid: string | undefined) {
  const user = uid && (await getAuth().getUser(uid).catch(allowMissingUser));
  if (!user || user.disabled)
    throw new HttpsError('unauthenticated', 'Sign in again.');
  return user;
}
