import {
  beforeAuthStateChanged,
  GoogleAuthProvider,
  signInWithCredential,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

export type Identity = {uid: string; email: string};

export type AuthService = {
  /**
   * Rejects if sign-in fails, is cancelled or is refused. `admit` runs before
   * any request can go out as the account, and turns it away by rejecting.
   */
  signIn(admit?: (account: Identity) => Promise<void>): Promise<Identity>;
  signOut(): Promise<void>;
};

const identityOf = ({uid, email}: User) => ({uid, email: email ?? ''});

export const createAuthService = (
  auth: Auth,
  askGoogleForIdToken: () => Promise<string>,
): AuthService => ({
  async signIn(admit) {
    const credential = GoogleAuthProvider.credential(
      await askGoogleForIdToken(),
    );
    // Or `admit` would hear of the stored user too.
    await auth.authStateReady();
    const stopAdmitting = beforeAuthStateChanged(auth, async user => {
      if (user) await admit?.(identityOf(user));
    });
    const {user} = await signInWithCredential(auth, credential).finally(
      stopAdmitting,
    );
    return identityOf(user);
  },
  signOut: () => signOut(auth),
});
