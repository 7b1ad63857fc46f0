import type {Auth} from 'firebase/auth';

/**
 * The SDK judges its token's age by the device's clock, and goes on sending one
 * that has expired if that was set back. So a 401 gets one more try.
 */
export const withFreshToken = <T>(auth: Auth, send: () => Promise<T>) =>
  send().catch(async (error: {code?: string}) => {
    if (!auth.currentUser || !String(error.code).endsWith('unauthenticated'))
      throw error;
    await auth.currentUser.getIdToken(true).catch((refusal: typeof error) => {
      // With no network nothing is known. Any other failure bears the 401 out.
      throw refusal.code === 'auth/network-request-failed' ? refusal : error;
    });
    return send();
  });
