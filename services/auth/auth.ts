import {
  GoogleAuthProvider,
  signInWithCredential,
  signOut,
  type Auth,
} from 'firebase/auth';

export type Account = {uid: string; email: string};

export type AuthService = {
  /** Rejects if sign-in fails, is cancelled or is refused. */
  signIn(): Promise<Account>;
  signOut(): Promise<void>;
};

export const createAuthService = (
  auth: Auth,
  askGoogleForIdToken: () => Promise<string>,
): AuthService => ({
  async signIn() {
    const credential = GoogleAuthProvider.credential(
      await askGoogleForIdToken(),
    );
    const {user} = await signInWithCredential(auth, credential);
    return {uid: user.uid, email: user.email ?? ''};
  },
  signOut: () => signOut(auth),
});
